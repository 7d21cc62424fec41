import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface HeroCardProps {
  overline: string;
  children: ReactNode;
}

const LANE_RADII = [42, 60, 78, 96];

/** The gradient card, with the bend of a running track in its corner. */
export function HeroCard({ overline, children }: HeroCardProps): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View aria-hidden style={styles.lanes}>
        <Svg width={162} height={116}>
          <G
            transform="translate(98 14) rotate(-24)"
            fill="none"
            stroke={colors.onGradient}
            strokeOpacity={0.16}
            strokeWidth={2}
          >
            {LANE_RADII.map((radius) => (
              <Rect
                key={radius}
                x={-radius}
                y={-radius}
                width={400}
                height={radius * 2}
                rx={radius}
              />
            ))}
          </G>
        </Svg>
      </View>
      <AppText variant="overline" color="onGradient">
        {overline}
      </AppText>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, padding: spacing.lg + spacing.xs, overflow: 'hidden' },
  lanes: { position: 'absolute', top: 0, right: 0 },
});
