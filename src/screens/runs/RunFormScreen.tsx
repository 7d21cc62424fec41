import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/form/FormLoader';
import type { ScreenProps } from '../../navigation/routes';
import { useGetRunFormDataQuery } from '../../store/runsApi';
import { RunEditor } from './RunEditor';

export function RunFormScreen({ route }: ScreenProps<'RunForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetRunFormDataQuery(route.params);
  const title = t(route.params.runId ? 'run.edit' : 'run.add');
  return (
    <FormLoader title={title} query={query}>
      {(data) => <RunEditor title={title} data={data} />}
    </FormLoader>
  );
}
