import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';

interface WeekSelectorProps {
  weekCount: number;
  selectedIndex: number;
  onSelect: (weekIndex: number) => void;
}

/** Leaves the two preceding weeks visible. */
const LEADING_WIDTH = 120;

export function WeekSelector({ weekCount, selectedIndex, onSelect }: WeekSelectorProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - LEADING_WIDTH), animated: false });
  }

  return (
    <ChipRow ref={scrollViewRef}>
      {Array.from({ length: weekCount }, (_, weekIndex) => {
        const isSelected = weekIndex === selectedIndex;
        const weekLabel = t('plans.week', { week: weekIndex + 1 });
        return (
          <Chip
            key={weekIndex}
            aria-label={weekLabel}
            label={isSelected ? weekLabel : String(weekIndex + 1)}
            isSelected={isSelected}
            onPress={() => onSelect(weekIndex)}
            onLayout={isSelected ? scrollToChip : undefined}
          />
        );
      })}
    </ChipRow>
  );
}
