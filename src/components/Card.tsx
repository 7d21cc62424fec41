import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  const surfaceStyle = { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` };
  return <View style={[styles.card, surfaceStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
});
