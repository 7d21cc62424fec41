import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { IconTile, type IconAppearance } from './IconTile';
import { layout } from './layoutStyles';

export interface ItemSummaryProps extends IconAppearance {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  hasChevron?: boolean;
  isHeading?: boolean;
}

/** An icon tile beside a title, a subtitle and a badge. */
export function ItemSummary({
  icon,
  tone,
  title,
  subtitle,
  badge,
  hasChevron,
  isHeading,
}: ItemSummaryProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={layout.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={layout.fill}>
        {isHeading ? (
          <AppText role="heading" variant="value">
            {title}
          </AppText>
        ) : (
          <AppText weight="semibold">{title}</AppText>
        )}
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        {isCompact && badge && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isCompact && badge}
      {hasChevron && <Icon name="chevron-forward" />}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedBadge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
