class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Rejects with TimeoutError if `runOperation` takes over `timeoutMs`. The operation is not canceled. */
export function runWithTimeout<Value>(timeoutMs: number, runOperation: () => Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const operation = runOperation();
    const timer = setTimeout(
      () => reject(new TimeoutError(`Operation timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
