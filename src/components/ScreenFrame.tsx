import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { layout } from './layoutStyles';

interface ScreenFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** Returns the padding that keeps content clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return spacing.md + (isAboveTabBar ? 0 : bottom);
}

/** The background, top inset and header shared by `Screen`, `ListScreen` and `FormScreen`. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactNode {
  const backgroundColor = useColors().background;
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  return (
    <View style={[layout.fill, { backgroundColor, paddingTop }]}>
      {header}
      {children}
    </View>
  );
}
