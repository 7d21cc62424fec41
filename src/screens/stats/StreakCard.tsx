import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../components/layoutStyles';
import { Metric } from '../../components/Metric';
import { useFormatters } from '../../hooks/useFormatters';
import type { Stats } from '../../store/statsApi';
import { spacing } from '../../theme/tokens';
import { StreakGrid } from './StreakGrid';

interface StreakCardProps {
  stats: Stats;
}

export function StreakCard({ stats: { streaks, range, dailyTotals } }: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function renderStreak(label: string, count: number): ReactNode {
    return <Metric label={label} value={formatNumber(count)} unit={t('units.day', { count })} />;
  }

  return (
    <Card>
      <View style={[layout.wrappingRow, styles.row]}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('metrics.streak')}
        </AppText>
        <View style={[layout.wrappingRow, styles.row]}>
          {renderStreak(t('stats.currentStreak'), streaks.currentDayCount)}
          {renderStreak(t('stats.longestStreak'), streaks.longestDayCount)}
        </View>
      </View>
      <StreakGrid range={range} dailyTotals={dailyTotals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', columnGap: spacing.xl },
  title: { flexGrow: 1 },
});
