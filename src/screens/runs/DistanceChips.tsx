import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { listDistancePresets } from '../../domain/distancePresets';
import { findRace } from '../../domain/races';
import { useFormatters } from '../../hooks/useFormatters';

interface DistanceChipsProps {
  frequentDistancesM: number[];
  selectedDistanceM: number | null;
  onSelect: (distanceM: number) => void;
}

export function DistanceChips({
  frequentDistancesM,
  selectedDistanceM,
  onSelect,
}: DistanceChipsProps): ReactNode {
  const { t } = useTranslation();
  const { distanceUnit, formatDistance } = useFormatters();
  return (
    <ChipRow>
      {listDistancePresets(frequentDistancesM, distanceUnit).map((distanceM) => {
        const race = findRace(distanceM);
        return (
          <Chip
            key={distanceM}
            label={race ? t(`run.raceChips.${race}`) : formatDistance(distanceM, 'max2')}
            isSelected={distanceM === selectedDistanceM}
            onPress={() => onSelect(distanceM)}
          />
        );
      })}
    </ChipRow>
  );
}
