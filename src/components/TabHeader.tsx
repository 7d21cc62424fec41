import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { layout } from './layoutStyles';

interface TabHeaderProps {
  title: string;
  caption?: string;
  children?: ReactNode;
}

export function TabHeader({ title, caption, children }: TabHeaderProps): ReactNode {
  return (
    <View style={[layout.wrappingRow, styles.header]}>
      <View style={caption !== undefined && layout.fill}>
        {caption !== undefined && <Caption>{caption}</Caption>}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: 60,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
