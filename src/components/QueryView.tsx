import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface QueryResult<Data> {
  data?: Data;
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error with retry, or `children` with its data. */
export function QueryView<Data>({ query, errorTitle, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState title={errorTitle} onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}
