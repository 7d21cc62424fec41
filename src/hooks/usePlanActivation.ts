import { useTranslation } from 'react-i18next';

import type { Plan } from '../domain/plan';
import { useActivatePlanMutation, useLazyFindActivePlanQuery } from '../store/plansApi';
import { useConfirmation } from './useConfirmation';

/** Returns a function that offers to activate a plan. It resolves to false if declined. */
export function usePlanActivation(): (plan: Plan) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [findActivePlan] = useLazyFindActivePlanQuery();
  const [activatePlan] = useActivatePlanMutation();

  return async (plan) => {
    const activePlan = await findActivePlan().unwrap();
    const isConfirmed = await requestConfirmation({
      title: t('plans.activateTitle', { name: plan.name }),
      message: activePlan
        ? t('plans.activateReplaces', { name: activePlan.name })
        : t('plans.activateMessage'),
      confirmLabel: t('plans.activateConfirm'),
      cancelLabel: t('common.notNow'),
      isDestructive: false,
    });
    if (isConfirmed) await activatePlan(plan.id).unwrap();
    return isConfirmed;
  };
}
