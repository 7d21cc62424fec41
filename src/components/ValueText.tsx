import type { ReactNode } from 'react';

import type { ValueWithUnit } from '../i18n/descriptions';
import type { ColorName } from '../theme/colors';
import { textVariants } from '../theme/tokens';
import { AppText } from './AppText';

interface ValueTextProps extends ValueWithUnit {
  variant?: 'display' | 'value' | 'heading';
  color?: ColorName;
  /** Shows the unit as secondary text, for a phrase such as "of 700 km". */
  hasMutedUnit?: boolean;
  align?: 'center';
}

/** A large number followed by its smaller unit. */
export function ValueText({
  value,
  unit,
  variant = 'value',
  color,
  hasMutedUnit,
  align,
}: ValueTextProps): ReactNode {
  const { fontSize } = textVariants[variant === 'display' ? 'value' : 'caption'];
  return (
    <AppText variant={variant} color={color} align={align} isTabular>
      {unit === undefined ? value : `${value} `}
      {unit !== undefined && (
        <AppText
          variant={variant}
          weight={hasMutedUnit ? 'regular' : 'semibold'}
          color={hasMutedUnit ? 'textSecondary' : color}
          style={{ fontSize, letterSpacing: 0 }}
        >
          {unit}
        </AppText>
      )}
    </AppText>
  );
}
