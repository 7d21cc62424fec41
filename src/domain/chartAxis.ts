/** A value axis with a tick at `min`, at `max` and at each `step` between them. */
export interface Axis {
  min: number;
  max: number;
  step: number;
}

const MIN_SECTION_COUNT = 2;
const MAX_SECTION_COUNT = 3;
const DECIMAL_STEPS = [
  0.5, 1, 2, 3, 4, 5, 10, 15, 20, 25, 30, 40, 50, 100, 200, 250, 500, 1000, 2000, 5000,
];
const PACE_STEPS_S = [5, 10, 15, 20, 30, 60, 120, 180, 300, 600, 900, 1200, 1800, 3600];

function fitAxis(lowValue: number, highValue: number, steps: number[]): Axis {
  const step =
    steps.find(
      (candidate) =>
        Math.ceil(highValue / candidate) - Math.floor(lowValue / candidate) <= MAX_SECTION_COUNT,
    ) ?? Math.ceil(highValue / MAX_SECTION_COUNT);
  const min = Math.floor(lowValue / step) * step;
  const max = Math.max(Math.ceil(highValue / step) * step, min + MIN_SECTION_COUNT * step);
  return { min, max, step };
}

/** Widens the data range to `minSpan`, so that equal values are centred and noise stays flat. */
function fitAxisToData(values: number[], minSpan: number, steps: number[]): Axis {
  const lowValue = Math.min(...values);
  const highValue = Math.max(...values);
  const padding = Math.max(0, minSpan - (highValue - lowValue)) / 2;
  return fitAxis(lowValue - padding, highValue + padding, steps);
}

export function calculateDistanceAxis(distances: number[]): Axis {
  return fitAxis(0, Math.max(...distances), DECIMAL_STEPS);
}

export function calculateWeightAxis(weights: number[]): Axis {
  return fitAxisToData(weights, 1, DECIMAL_STEPS);
}

export function calculatePaceAxis(pacesS: number[]): Axis {
  return fitAxisToData(pacesS, 20, PACE_STEPS_S);
}

export function listTicks({ min, max, step }: Axis): number[] {
  const tickCount = Math.round((max - min) / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => min + index * step);
}

/** Returns the position of `value` on the axis, from 0 at `min` to 1 at `max`. */
export function getAxisRatio(value: number, { min, max }: Axis): number {
  return (value - min) / (max - min);
}
