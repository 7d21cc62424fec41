import type { GearKind } from '../domain/gear';
import type { WorkoutType } from '../domain/planDay';
import type { IconAppearance } from './IconTile';

export const WORKOUT_APPEARANCE: Record<WorkoutType, IconAppearance> = {
  easy: { icon: 'leaf', tone: 'secondary' },
  tempo: { icon: 'speedometer', tone: 'primary' },
  intervals: { icon: 'flash', tone: 'accent' },
  long: { icon: 'trail-sign', tone: 'purple' },
  cross: { icon: 'bicycle', tone: 'blue' },
  rest: { icon: 'moon', tone: 'neutral' },
};

export const GEAR_APPEARANCE: Record<GearKind, IconAppearance> = {
  shoe: { icon: 'footsteps', tone: 'blue' },
  other: { icon: 'watch', tone: 'neutral' },
};
