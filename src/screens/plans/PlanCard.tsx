import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge, type BadgeAppearance } from '../../components/Badge';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { layout } from '../../components/layoutStyles';
import { getPlanRange, type PlanStatus, type PlanSummary } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import { PlanCompletion } from './PlanCompletion';

interface PlanCardProps {
  plan: PlanSummary;
  showsName?: boolean;
}

const STATUS_APPEARANCE: Record<PlanStatus, BadgeAppearance> = {
  draft: { tone: 'neutral' },
  active: { tone: 'primary' },
  completed: { tone: 'secondary', icon: 'checkmark' },
  archived: { tone: 'neutral', icon: 'archive' },
};

export function PlanCard({ plan, showsName = true }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return (
    <Card>
      <View style={[layout.row, showsName && styles.namedHeader]}>
        <View style={layout.fill}>
          {showsName && <AppText variant="heading">{plan.name}</AppText>}
          <Caption>{formatDateRange(getPlanRange(plan), 'always')}</Caption>
        </View>
        <Badge {...STATUS_APPEARANCE[plan.status]} label={t(`plans.statuses.${plan.status}`)} />
      </View>
      <PlanCompletion plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  namedHeader: { alignItems: 'flex-start' },
});
