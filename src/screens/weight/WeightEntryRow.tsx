import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Divider } from '../../components/Divider';
import { layout } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { ValueText } from '../../components/ValueText';
import type { WeightEntry } from '../../domain/weight';
import { useFormatters } from '../../hooks/useFormatters';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';

interface WeightEntryRowProps {
  entry: WeightEntry;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

/** One item of a virtualized list whose items together form one card. */
export function WeightEntryRow({
  entry,
  isFirst,
  isLast,
  onPress,
}: WeightEntryRowProps): ReactNode {
  const { weightUnit, formatDate, formatWeightValue } = useFormatters();
  const backgroundColor = useColors().surface;
  return (
    <View
      style={[styles.item, isFirst && styles.first, isLast && styles.last, { backgroundColor }]}
    >
      {!isFirst && <Divider />}
      <Touchable onPress={onPress} style={[layout.row, styles.row]}>
        <View style={layout.fill}>
          <AppText weight="semibold">{formatDate(entry.date, 'shortWithWeekday')}</AppText>
          {entry.note !== '' && <Caption numberOfLines={1}>{entry.note}</Caption>}
        </View>
        <ValueText value={formatWeightValue(entry.weightG)} unit={weightUnit} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { minHeight: 56, paddingVertical: spacing.sm },
});
