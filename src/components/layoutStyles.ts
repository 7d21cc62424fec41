import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';

/** Flexbox arrangements that most screens repeat. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
  centeredStack: { alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  /** Two texts at opposite ends, on separate lines when they do not fit. */
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs / 2,
  },
  screenContent: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
