import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/form/FormLoader';
import type { ScreenProps } from '../../navigation/routes';
import { useGetPlanDetailQuery } from '../../store/plansApi';
import { PlanEditor } from './PlanEditor';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetPlanDetailQuery(route.params.planId);
  const title = t(route.params.planId ? 'plans.edit' : 'plans.new');
  return (
    <FormLoader title={title} query={query}>
      {(detail) => <PlanEditor title={title} detail={detail} />}
    </FormLoader>
  );
}
