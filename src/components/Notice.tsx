import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { layout } from './layoutStyles';

interface NoticeProps {
  title: string;
  message: string;
}

/** An inline error with its explanation. */
export function Notice({ title, message }: NoticeProps): ReactNode {
  const backgroundColor = useColors().primarySoft;
  useAnnouncement(`${title}. ${message}`);
  return (
    <View accessible role="alert" style={[layout.row, styles.notice, { backgroundColor }]}>
      <Icon name="alert-circle" size={26} color="danger" />
      <View style={layout.fill}>
        <AppText weight="semibold" color="danger">
          {title}
        </AppText>
        <Caption>{message}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.field, padding: spacing.md },
});
