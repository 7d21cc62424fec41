import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinValueAndUnit, type ValueWithUnit } from '../i18n/descriptions';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { ValueText } from './ValueText';

export interface MetricProps extends ValueWithUnit {
  label: string;
  icon?: IconName;
  color?: ColorName;
  labelColor?: ColorName;
  /** Centres the metric in an equal share of its row. */
  isCentered?: boolean;
}

/** A large number over a small label. */
export function Metric({
  label,
  value,
  unit,
  icon,
  color,
  labelColor = 'textSecondary',
  isCentered,
}: MetricProps): ReactNode {
  const align = isCentered ? 'center' : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${joinValueAndUnit({ value, unit })}`}
      style={isCentered && styles.centered}
    >
      <View style={styles.valueRow}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <ValueText value={value} unit={unit} color={color} align={align} />
      </View>
      <Caption color={labelColor} align={align}>
        {label}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
