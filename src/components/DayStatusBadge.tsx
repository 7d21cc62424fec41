import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanDayStatus } from '../domain/planDay';
import { Badge } from './Badge';
import type { IconAppearance } from './IconTile';

interface DayStatusBadgeProps {
  status: PlanDayStatus;
}

export const DAY_STATUS_APPEARANCE: Record<PlanDayStatus, IconAppearance> = {
  pending: { tone: 'blue', icon: 'time' },
  done: { tone: 'secondary', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'play-skip-forward' },
  missed: { tone: 'accent', icon: 'close' },
};

export function DayStatusBadge({ status }: DayStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  return <Badge {...DAY_STATUS_APPEARANCE[status]} label={t(`plans.dayStatuses.${status}`)} />;
}
