import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layoutStyles';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <View style={[layout.centeredStack, styles.content]}>
        <IconTile icon={icon} tone="primary" size={72} />
        <AppText variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <Caption align="center" style={styles.message}>
          {message}
        </Caption>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 270 },
});
