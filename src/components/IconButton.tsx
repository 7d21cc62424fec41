import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isFilled && { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={icon} size={isFilled ? 20 : 26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
