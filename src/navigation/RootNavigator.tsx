import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '../screens/backup/BackupScreen';
import { GearFormScreen } from '../screens/gear/GearFormScreen';
import { GearScreen } from '../screens/gear/GearScreen';
import { GoalFormScreen } from '../screens/goals/GoalFormScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { MonthPickerSheet } from '../screens/log/MonthPickerSheet';
import { PlanEditorScreen } from '../screens/planEditor/PlanEditorScreen';
import { PlanActionsSheet } from '../screens/plans/PlanActionsSheet';
import { PlanDaySheet } from '../screens/plans/PlanDaySheet';
import { PlanDetailScreen } from '../screens/plans/PlanDetailScreen';
import { NewRecordSheet } from '../screens/runs/NewRecordSheet';
import { RunDetailScreen } from '../screens/runs/RunDetailScreen';
import { RunFormScreen } from '../screens/runs/RunFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WeightFormScreen } from '../screens/weight/WeightFormScreen';
import { WeightScreen } from '../screens/weight/WeightScreen';
import { darkColors, type Colors } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function createNavigationTheme(colors: Colors): Theme {
  const { primary, background, surface: card, text, border, danger: notification } = colors;
  return {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: { primary, background, card, text, border, notification },
  };
}

export function RootNavigator(): ReactNode {
  const theme = createNavigationTheme(useColors());
  const reducesMotion = useReducedMotion();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: reducesMotion ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        <Stack.Screen name="Gear" component={GearScreen} />
        <Stack.Screen name="Weight" component={WeightScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Group
          screenOptions={{
            presentation: 'fullScreenModal',
            animation: reducesMotion ? 'none' : 'slide_from_bottom',
          }}
        >
          <Stack.Screen name="RunForm" component={RunFormScreen} />
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen name="GearForm" component={GearFormScreen} />
          <Stack.Screen name="WeightForm" component={WeightFormScreen} />
          <Stack.Screen name="GoalForm" component={GoalFormScreen} />
        </Stack.Group>
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: reducesMotion ? 'none' : 'fade',
          }}
        >
          <Stack.Screen name="NewRecord" component={NewRecordSheet} />
          <Stack.Screen name="MonthPicker" component={MonthPickerSheet} />
          <Stack.Screen name="PlanDay" component={PlanDaySheet} />
          <Stack.Screen name="PlanActions" component={PlanActionsSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
