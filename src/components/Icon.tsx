import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative: the enclosing control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
