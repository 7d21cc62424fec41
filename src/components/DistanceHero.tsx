import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { spacing } from '../theme/tokens';
import { HeroCard } from './HeroCard';
import { Metric, type MetricProps } from './Metric';
import { ValueText } from './ValueText';

interface DistanceHeroProps {
  overline: string;
  distanceM: number;
  metrics: MetricProps[];
}

export function DistanceHero({ overline, distanceM, metrics }: DistanceHeroProps): ReactNode {
  const { distanceUnit, formatDistanceValue } = useFormatters();
  return (
    <HeroCard overline={overline}>
      <ValueText
        variant="display"
        color="onGradient"
        value={formatDistanceValue(distanceM)}
        unit={distanceUnit}
      />
      <View style={styles.metrics}>
        {metrics.map((metric) => (
          <View key={metric.label} style={styles.metric}>
            <Metric {...metric} color="onGradient" labelColor="onGradient" />
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  metric: { flexGrow: 1 },
});
