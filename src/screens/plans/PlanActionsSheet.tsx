import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/form/DeleteButton';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import type { ScreenProps } from '../../navigation/routes';
import { useArchivePlanMutation, useDeletePlanMutation } from '../../store/plansApi';
import { ActivatePlanButton } from './ActivatePlanButton';

export function PlanActionsSheet({ navigation, route }: ScreenProps<'PlanActions'>): ReactNode {
  const { plan } = route.params;
  const { t } = useTranslation();
  const actions = useAsyncAction();
  const showSuccess = useSuccessToast();
  const [archivePlan] = useArchivePlanMutation();
  const [deletePlan] = useDeletePlanMutation();

  async function handleArchive(): Promise<void> {
    await archivePlan(plan.id).unwrap();
    navigation.goBack();
    showSuccess(t('plans.archived'));
  }

  async function handleDelete(): Promise<void> {
    await deletePlan(plan.id).unwrap();
    // The plan's detail screen is below the sheet.
    navigation.pop(2);
    showSuccess(t('plans.deleted'));
  }

  return (
    <Sheet label={t('plans.actions')} onClose={() => navigation.goBack()}>
      <AppText role="heading" variant="value">
        {plan.name}
      </AppText>
      <ActivatePlanButton plan={plan} onActivated={() => navigation.goBack()} />
      <Button
        variant="neutral"
        icon="create-outline"
        label={t('plans.edit')}
        onPress={() => navigation.replace('PlanEditor', { planId: plan.id })}
      />
      {plan.status !== 'archived' && (
        <Button
          variant="neutral"
          icon="archive-outline"
          label={t('plans.archive')}
          onPress={() => actions.runAction(handleArchive)}
        />
      )}
      <DeleteButton subject="plans" actions={actions} onDelete={handleDelete} />
    </Sheet>
  );
}
