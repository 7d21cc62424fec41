import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/dates';
import type { GearUsage } from '../domain/gear';
import type { Goal } from '../domain/goal';
import type { Plan } from '../domain/plan';
import type { BeatenRecord } from '../domain/records';
import type { WeightEntry } from '../domain/weight';
import type { RunFormRequest } from '../store/runsApi';

export type TabRoutes = {
  Today: undefined;
  Log: undefined;
  Stats: undefined;
  Plans: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RunDetail: { runId: string };
  RunForm: RunFormRequest;
  NewRecord: { mainRecord: BeatenRecord; otherRecords: BeatenRecord[] };
  MonthPicker: undefined;
  PlanDetail: { planId: string; focusDate?: LocalDate };
  PlanEditor: { planId?: string };
  PlanDay: { planDayId: string };
  PlanActions: { plan: Plan };
  Gear: undefined;
  GearForm: { gear?: GearUsage; isFirstShoe?: boolean };
  Weight: undefined;
  WeightForm: { entry: WeightEntry };
  Goals: undefined;
  GoalForm: { goal?: Goal };
  Settings: undefined;
  Backup: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types `useNavigation` through this global declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
