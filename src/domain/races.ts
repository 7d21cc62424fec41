export const RACES = ['5k', '10k', 'halfMarathon', 'marathon'] as const;

export type Race = (typeof RACES)[number];

export const RACE_DISTANCE_M: Record<Race, number> = {
  '5k': 5000,
  '10k': 10_000,
  halfMarathon: 21_097,
  marathon: 42_195,
};

const MAX_SHORTFALL_RATIO = 0.003;

export function findRace(distanceM: number | null): Race | undefined {
  return RACES.find((race) => RACE_DISTANCE_M[race] === distanceM);
}

/** Finds the race that `distanceM` falls short of by at most 0.3%, as 26.2 mi does. */
export function findNearbyRace(distanceM: number): Race | undefined {
  return RACES.find((race) => {
    const shortfallM = RACE_DISTANCE_M[race] - distanceM;
    return shortfallM > 0 && shortfallM <= RACE_DISTANCE_M[race] * MAX_SHORTFALL_RATIO;
  });
}
