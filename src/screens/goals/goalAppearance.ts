import type { IconAppearance } from '../../components/IconTile';
import type { GoalKind } from '../../domain/goal';

export const GOAL_APPEARANCE: Record<GoalKind, IconAppearance> = {
  weekly_distance: { icon: 'flag', tone: 'primary' },
  monthly_distance: { icon: 'calendar', tone: 'purple' },
  runs_per_week: { icon: 'repeat', tone: 'secondary' },
  race_time: { icon: 'stopwatch', tone: 'accent' },
};
