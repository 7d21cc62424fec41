import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { tones, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';

export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconTileProps extends IconAppearance {
  size?: number;
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
