import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../AppText';
import { Caption } from '../Caption';
import { layout } from '../layoutStyles';
import { FieldError } from './FieldError';

interface LabeledFieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Places the label beside the input where there is room, rather than above it. */
  isInline?: boolean;
  children: ReactNode;
}

export function LabeledField({
  label,
  error,
  hint,
  isInline,
  children,
}: LabeledFieldProps): ReactNode {
  const isHorizontal = !useIsCompact() && isInline;
  return (
    <View style={layout.tightStack}>
      <View style={isHorizontal ? layout.tightRow : layout.tightStack}>
        <AppText
          variant="overline"
          color="textSecondary"
          style={isHorizontal && styles.inlineLabel}
        >
          {label}
        </AppText>
        <View style={isHorizontal && layout.fill}>{children}</View>
      </View>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineLabel: { width: 78 },
});
