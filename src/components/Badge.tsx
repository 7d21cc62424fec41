import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { tones, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';

export interface BadgeAppearance {
  tone: Tone;
  icon?: IconName;
}

interface BadgeProps extends BadgeAppearance {
  label: string;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="label"
        weight="bold"
        color={foreground}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
