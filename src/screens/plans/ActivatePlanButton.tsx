import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { canActivatePlan, type Plan } from '../../domain/plan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCalendar } from '../../hooks/useCalendar';
import { usePlanActivation } from '../../hooks/usePlanActivation';
import { useSuccessToast } from '../../hooks/useSuccessToast';

interface ActivatePlanButtonProps {
  plan: Plan;
  onActivated?: () => void;
}

/** Renders nothing for a plan that cannot be activated. */
export function ActivatePlanButton({ plan, onActivated }: ActivatePlanButtonProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { runAction } = useAsyncAction();
  const offerActivation = usePlanActivation();
  const showSuccess = useSuccessToast();

  async function activatePlan(): Promise<void> {
    if (!(await offerActivation(plan))) return;
    showSuccess(t('plans.activated'));
    onActivated?.();
  }

  if (!canActivatePlan(plan, today)) return null;
  return <Button icon="play" label={t('plans.activate')} onPress={() => runAction(activatePlan)} />;
}
