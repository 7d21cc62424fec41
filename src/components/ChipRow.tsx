import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';

interface ChipRowProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Chips that scroll horizontally through the padding of the enclosing card or screen. */
export function ChipRow({ ref, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
