import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { LogScreen } from '../screens/log/LogScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { useColors } from '../theme/ThemeProvider';
import { TAB_BAR_HEIGHT, textVariants } from '../theme/tokens';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Today: 'sunny',
  Log: 'journal',
  Stats: 'stats-chart',
  Plans: 'calendar',
  More: 'ellipsis-horizontal-circle',
} as const satisfies Record<keyof TabRoutes, IconName>;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textVariants.label, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} size={24} color="primary" />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} size={24} />
          ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
