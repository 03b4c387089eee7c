type QueryResult = { isError: boolean; refetch: () => unknown };

/** Combines the error state of `queries`. The returned `refetch` repeats only the failed ones. */
export function combineQueries(...queries: QueryResult[]): QueryResult {
  const failedQueries = queries.filter(query => query.isError);
  return {
    isError: failedQueries.length > 0,
    refetch: () => failedQueries.forEach(query => query.refetch()),
  };
}
