import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  onPress: () => void;
  /** A second line, which makes the chip a tile. */
  caption?: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  caption,
  icon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const backgroundColor = useColors()[isSelected ? 'inverseSurface' : 'surfaceMuted'];
  const color = isSelected ? 'onInverseSurface' : 'text';

  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.chip, caption ? styles.tile : styles.pill, { backgroundColor }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant={caption ? 'body' : 'caption'}
        weight="semibold"
        color={color}
        style={layout.shrink}
      >
        {label}
      </AppText>
      {caption !== undefined && (
        <AppText variant="label" weight="regular" color={color}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { flexDirection: 'row', gap: 6, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  tile: {
    flexGrow: 1,
    borderRadius: radii.field,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
  },
});
