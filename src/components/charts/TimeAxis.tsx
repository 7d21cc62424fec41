import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AxisLabel, useLabelWidth } from './AxisLabel';

interface TimeAxisProps {
  labels: string[];
  slotWidth: number;
}

/** Shows evenly spaced labels, as many as fit without overlap, each centred under its slot. */
export function TimeAxis({ labels, slotWidth }: TimeAxisProps): ReactNode {
  const labelWidth = useLabelWidth(labels);
  const stride = Math.ceil(labelWidth / slotWidth);
  const lastLabelIndex = labels.length - 1 - Math.floor((stride - 1) / 2);

  return (
    <View style={styles.axis}>
      {labels.map((label, index) => {
        if (index > lastLabelIndex || (lastLabelIndex - index) % stride !== 0) return null;
        const left = (index + 0.5) * slotWidth - labelWidth / 2;
        return (
          <AxisLabel key={index} align="center" style={[styles.label, { left, width: labelWidth }]}>
            {label}
          </AxisLabel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: spacing.xl },
  label: { position: 'absolute', top: spacing.sm },
});
