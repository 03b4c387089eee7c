import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { PourCursor, PourPage } from '../database/galleryRepository';
import type { SqlDriver } from '../database/sqlDriver';
import type { Services } from '../services/services';
import { runWithServices } from './logbookApi';

type WriteOperation<Data, Argument> = (
  services: Services,
  argument: Argument,
  dispatch: BaseQueryApi['dispatch'],
) => Promise<Data>;

const LOGBOOK_TAGS = ['Logbook'] as const;

/** Returns the options of a query that is refetched after every mutation. */
export function createQueryOptions<Data, Argument>(
  readData: (database: SqlDriver, argument: Argument) => Promise<Data>,
) {
  return {
    queryFn: (argument: Argument, api: BaseQueryApi) =>
      runWithServices(api, ({ database }) => readData(database, argument)),
    providesTags: LOGBOOK_TAGS,
  };
}

/** Returns the options of an infinite query over keyset pages of pours. */
export function createPourPageOptions<Argument>(
  readPage: (database: SqlDriver, argument: Argument, cursor: PourCursor | null) => Promise<PourPage>,
) {
  type PageRequest = { queryArg: Argument; pageParam: PourCursor | null };
  return {
    ...createQueryOptions((database, { queryArg, pageParam }: PageRequest) =>
      readPage(database, queryArg, pageParam),
    ),
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page: PourPage) => page.nextCursor },
  };
}

export function createMutationOptions<Data, Argument>(writeData: WriteOperation<Data, Argument>) {
  return {
    queryFn: (argument: Argument, api: BaseQueryApi) =>
      runWithServices(api, services => writeData(services, argument, api.dispatch)),
    invalidatesTags: LOGBOOK_TAGS,
  };
}

/** Returns the options of a mutation whose result is null, because RTK Query rejects undefined data. */
export function createVoidMutationOptions<Argument>(writeData: WriteOperation<void, Argument>) {
  return createMutationOptions(async (services, argument: Argument, dispatch) => {
    await writeData(services, argument, dispatch);
    return null;
  });
}
