import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'body' | 'caption';
}

export function TextButton({ label, onPress, variant }: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppText variant={variant} weight="semibold" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
  },
});
