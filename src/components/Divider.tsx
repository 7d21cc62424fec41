import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';

export const DIVIDER_HEIGHT = 1;

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={{ height: DIVIDER_HEIGHT, backgroundColor: colors.border }} />;
}
