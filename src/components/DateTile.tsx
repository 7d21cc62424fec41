import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../domain/dates';
import { useFormatters } from '../hooks/useFormatters';
import { useColors } from '../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, radii } from '../theme/tokens';
import { tones } from '../theme/tones';
import { AppText } from './AppText';

interface DateTileProps {
  date: LocalDate;
}

export function DateTile({ date }: DateTileProps): ReactNode {
  const { today, formatDatePart } = useFormatters();
  const { foreground, background } = tones[date === today ? 'primary' : 'neutral'];
  const backgroundColor = useColors()[background];
  const textProps = { color: foreground, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppText variant="label" {...textProps}>
        {formatDatePart(date, 'shortWeekday')}
      </AppText>
      <AppText variant="heading" {...textProps}>
        {formatDatePart(date, 'day')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 52,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
