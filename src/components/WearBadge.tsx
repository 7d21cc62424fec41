import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WearWarning } from '../domain/gear';
import { Badge } from './Badge';
import type { IconAppearance } from './IconTile';

interface WearBadgeProps {
  warning: WearWarning;
}

export const WEAR_APPEARANCE: Record<WearWarning, IconAppearance> = {
  nearLimit: { tone: 'accent', icon: 'warning' },
  overLimit: { tone: 'danger', icon: 'alert-circle' },
};

export function WearBadge({ warning }: WearBadgeProps): ReactNode {
  const { t } = useTranslation();
  return <Badge {...WEAR_APPEARANCE[warning]} label={t(`gear.warnings.${warning}`)} />;
}
