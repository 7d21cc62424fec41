import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { layout } from './layoutStyles';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <View style={[layout.spreadRow, styles.header]}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
