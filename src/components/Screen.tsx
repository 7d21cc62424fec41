import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { layout } from './layoutStyles';
import { ScreenFrame, useBottomPadding } from './ScreenFrame';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with scrolling content. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScreenFrame header={header}>
      <ScrollView
        contentContainerStyle={[layout.screenContent, styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
