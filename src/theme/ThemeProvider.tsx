import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

const ColorsContext = createContext<Colors>(lightColors);

/** Provides the palette that matches the system's appearance. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
