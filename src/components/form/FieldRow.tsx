import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Caption } from '../Caption';
import { Icon, type IconName } from '../Icon';
import { layout } from '../layoutStyles';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A row of a `RowGroup`, with a label at the leading edge and a control at the trailing edge. */
export function FieldRow({ label, icon, hint, error, children }: FieldRowProps): ReactNode {
  const hasFooter = hint !== undefined || error !== undefined;
  return (
    <View style={[styles.container, hasFooter && styles.withFooter]}>
      <View style={[layout.row, styles.row]}>
        <View style={[layout.row, layout.shrink]}>
          {icon && <Icon name={icon} />}
          <AppText weight="semibold" style={layout.shrink}>
            {label}
          </AppText>
        </View>
        {children}
      </View>
      {hint !== undefined && <Caption>{hint}</Caption>}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  withFooter: { paddingBottom: spacing.lg },
  row: { justifyContent: 'space-between', minHeight: MIN_TOUCH_SIZE },
});
