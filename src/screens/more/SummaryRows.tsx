import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GEAR_APPEARANCE } from '../../components/iconAppearances';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { WearBadge } from '../../components/WearBadge';
import { getWearWarning, isActiveShoe } from '../../domain/gear';
import { GOAL_STATUSES } from '../../domain/goal';
import { useFormatters } from '../../hooks/useFormatters';
import type { MoreSummary } from '../../store/moreApi';

interface SummaryRowsProps {
  summary: MoreSummary;
}

export function SummaryRows({ summary }: SummaryRowsProps): ReactNode {
  const { gear, latestWeightEntry, goals } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWeight } = useFormatters();
  const warnings = gear.flatMap((item) => getWearWarning(item) ?? []);
  const worstWarning = warnings.includes('overLimit') ? 'overLimit' : warnings[0];

  function describeGear(): string {
    if (gear.length === 0) return t('more.noGear');
    return t('more.shoesInUse', { count: gear.filter(isActiveShoe).length });
  }

  function describeWeight(): string {
    if (latestWeightEntry === null) return t('more.noWeight');
    const { weightG, date } = latestWeightEntry;
    return t('more.latestWeight', {
      weight: formatWeight(weightG),
      date: formatDate(date, 'long'),
    });
  }

  function describeGoals(): string {
    if (goals.length === 0) return t('more.noGoals');
    return GOAL_STATUSES.flatMap((status) => {
      const count = goals.filter((progress) => progress.status === status).length;
      return count > 0 ? t(`more.goalCounts.${status}`, { count }) : [];
    }).join(' · ');
  }

  return (
    <RowGroup>
      <ListRow
        {...GEAR_APPEARANCE.shoe}
        title={t('gear.title')}
        subtitle={describeGear()}
        badge={worstWarning && <WearBadge warning={worstWarning} />}
        onPress={() => navigation.navigate('Gear')}
      />
      <ListRow
        icon="scale"
        tone="purple"
        title={t('weight.title')}
        subtitle={describeWeight()}
        onPress={() => navigation.navigate('Weight')}
      />
      <ListRow
        icon="flag"
        tone="secondary"
        title={t('goals.title')}
        subtitle={describeGoals()}
        onPress={() => navigation.navigate('Goals')}
      />
    </RowGroup>
  );
}
