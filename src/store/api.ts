import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Connection } from '../database/connection';
import type { Database } from '../database/Database';

export interface StoreDependencies {
  connection: Connection;
}

interface QueryError {
  message: string;
}

type Operation<Argument, Result> = (database: Database, argument: Argument) => Promise<Result>;

type QueryFunction<Argument, Result> = (
  argument: Argument,
  context: { extra: unknown },
) => Promise<{ data: Result } | { error: QueryError }>;

/** Nearly every view derives from the runs, so a write invalidates every query. */
export const JOURNAL_TAGS = ['Journal' as const];

export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: JOURNAL_TAGS,
  endpoints: () => ({}),
});

function createQueryFunction<Argument, Result>(
  access: keyof Connection,
  operation: Operation<Argument, Result>,
): QueryFunction<Argument, Result> {
  return async (argument, { extra }) => {
    const { connection } = extra as StoreDependencies;
    try {
      const result = await connection[access]((database) => operation(database, argument));
      // RTK Query rejects undefined data, which an operation without a result returns.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: { message: String(error) } };
    }
  };
}

/** Defines a query that is refetched after every write. */
export function defineRead<Result, Argument = void>(
  operation: Operation<Argument, Result>,
): { queryFn: QueryFunction<Argument, Result>; providesTags: typeof JOURNAL_TAGS } {
  return { queryFn: createQueryFunction('read', operation), providesTags: JOURNAL_TAGS };
}

/** Defines a mutation that runs in one transaction. */
export function defineWrite<Result, Argument = void>(
  operation: Operation<Argument, Result>,
): { queryFn: QueryFunction<Argument, Result>; invalidatesTags: typeof JOURNAL_TAGS } {
  return { queryFn: createQueryFunction('write', operation), invalidatesTags: JOURNAL_TAGS };
}
