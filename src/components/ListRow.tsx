import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { ItemSummary, type ItemSummaryProps } from './ItemSummary';
import { Touchable } from './Touchable';

interface ListRowProps extends ItemSummaryProps {
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({ onPress, isDisabled, ...summaryProps }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <ItemSummary {...summaryProps} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.row}>
      <ItemSummary hasChevron {...summaryProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
