import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useColors } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

interface WeekDayMarkerProps {
  date: LocalDate;
  /** Undefined on a day without runs. */
  distanceM: number | undefined;
}

export function WeekDayMarker({ date, distanceM }: WeekDayMarkerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { today, formatDatePart, formatDistance } = useFormatters();
  const weekday = formatDatePart(date, 'weekday');
  const hasRun = distanceM !== undefined;

  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}: ${hasRun ? formatDistance(distanceM) : t('today.noRun')}`}
    >
      <View
        style={[styles.ring, { borderColor: date === today ? colors.secondary : colors.surface }]}
      >
        <View
          style={[styles.dot, { backgroundColor: hasRun ? colors.secondary : colors.surfaceMuted }]}
        >
          {hasRun && <Icon name="checkmark" size={18} color="surface" />}
        </View>
      </View>
      <AppText
        variant="label"
        weight="bold"
        color={date === today ? 'text' : 'textSecondary'}
        align="center"
      >
        {weekday.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.pill, borderWidth: 2, padding: 1.5, marginBottom: 2 },
  dot: {
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
