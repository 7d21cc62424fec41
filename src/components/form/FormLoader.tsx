import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, type QueryResult } from '../QueryView';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Gives a form the first result of `query`, so a later refetch or error cannot reset the form. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const [initialData, setInitialData] = useState<Data>();

  if (initialData !== undefined) return children(initialData);
  if (query.data !== undefined && !query.isFetching && !query.isError) setInitialData(query.data);

  return (
    <Screen header={<StackHeader title={title} isModal />}>
      <QueryView query={query} errorTitle={t('errors.formLoadFailed')}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
