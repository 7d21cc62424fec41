import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { GEAR_APPEARANCE } from '../../components/iconAppearances';
import { ItemSummary } from '../../components/ItemSummary';
import { layout } from '../../components/layoutStyles';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { ValueText } from '../../components/ValueText';
import { WEAR_APPEARANCE, WearBadge } from '../../components/WearBadge';
import { getWearWarning, type GearUsage } from '../../domain/gear';
import { useFormatters } from '../../hooks/useFormatters';
import { tones } from '../../theme/tones';

interface GearCardProps {
  gear: GearUsage;
  onPress: () => void;
}

export function GearCard({ gear, onPress }: GearCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDistanceValue } = useFormatters();
  const { distanceM } = gear;
  const limitM = gear.retired ? null : gear.limitM;
  const warning = getWearWarning(gear);
  const defaultBadge = gear.isDefault && <Badge tone="secondary" label={t('gear.default')} />;
  const subtitleParts = [
    gear.isDefault && warning ? t('gear.default') : t(`gear.kinds.${gear.kind}`),
    limitM === null
      ? formatDistance(distanceM, 'max1')
      : t('counts.runs', { count: gear.runCount }),
  ];

  return (
    <Touchable onPress={onPress}>
      <Card>
        <ItemSummary
          icon={GEAR_APPEARANCE[gear.kind].icon}
          tone={gear.retired ? 'neutral' : GEAR_APPEARANCE[gear.kind].tone}
          title={gear.name}
          subtitle={subtitleParts.join(' · ')}
          badge={warning ? <WearBadge warning={warning} /> : defaultBadge}
          hasChevron={limitM === null}
        />
        {limitM !== null && (
          <>
            <ProgressBar
              label={t('gear.wear')}
              ratio={distanceM / limitM}
              color={warning ? tones[WEAR_APPEARANCE[warning].tone].foreground : 'secondary'}
            />
            <View style={layout.spreadRow}>
              <ValueText
                value={formatDistanceValue(distanceM, 'max1')}
                unit={t('common.ofTarget', { target: formatDistance(limitM, 'max1') })}
                hasMutedUnit
              />
              <Caption>
                {t(distanceM > limitM ? 'gear.over' : 'gear.left', {
                  distance: formatDistance(Math.abs(limitM - distanceM), 'max1'),
                })}
              </Caption>
            </View>
          </>
        )}
      </Card>
    </Touchable>
  );
}
