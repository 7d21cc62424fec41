import { selectionAsync } from 'expo-haptics';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { IconTile } from '../IconTile';
import { layout } from '../layoutStyles';
import { ChartFrame } from './ChartFrame';
import type { ChartScale, ChartSlot, PlotProps } from './chartTypes';

interface ChartCardProps {
  title: string;
  caption: string;
  emptyMessage: string;
  slots: ChartSlot[];
  scale: ChartScale;
  Plot: ComponentType<PlotProps>;
}

export function ChartCard({
  title,
  caption,
  emptyMessage,
  slots,
  scale,
  Plot,
}: ChartCardProps): ReactNode {
  // A selection by description ends by itself when that point changes or leaves the range.
  const [selectedDescription, setSelectedDescription] = useState<string | null>(null);
  const selectedIndex = slots.findIndex((slot) => slot.point?.description === selectedDescription);
  const descriptions = slots.flatMap((slot) => slot.point?.description ?? []);
  const hasPoints = descriptions.length > 0;

  function toggleSelection(slotIndex: number): void {
    void selectionAsync();
    const description = slots[slotIndex]?.point?.description ?? null;
    setSelectedDescription(slotIndex === selectedIndex ? null : description);
  }

  return (
    <Card style={layout.tightStack}>
      <CardHeader title={title}>{hasPoints && <Caption>{caption}</Caption>}</CardHeader>
      {hasPoints ? (
        <View accessible role="img" aria-label={`${title}. ${descriptions.join('; ')}`}>
          <ChartFrame
            slots={slots}
            scale={scale}
            Plot={Plot}
            selectedIndex={selectedIndex < 0 ? null : selectedIndex}
            onSelect={toggleSelection}
          />
        </View>
      ) : (
        <View style={[layout.centeredStack, styles.empty]}>
          <IconTile icon="analytics" tone="neutral" />
          <Caption align="center">{emptyMessage}</Caption>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.lg },
});
