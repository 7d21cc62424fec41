import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layoutStyles';

interface StackHeaderProps {
  title: string;
  isModal?: boolean;
  /** The action at the trailing edge. */
  children?: ReactNode;
}

const MAX_LEADING_WIDTH = 96;

export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Both edges take the action's width, which keeps the title centred.
  const [actionWidth, handleActionLayout] = useLayoutSize('width');

  return (
    <View style={styles.header}>
      <View style={{ minWidth: Math.min(actionWidth, MAX_LEADING_WIDTH) }}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={t(isModal ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View onLayout={handleActionLayout} style={styles.action}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  action: { minWidth: MIN_TOUCH_SIZE },
});
