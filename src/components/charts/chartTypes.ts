import type { Axis } from '../../domain/chartAxis';

/** One day or week on a chart's time axis. */
export interface ChartSlot {
  axisLabel: string;
  /** Null when nothing was recorded. */
  point: ChartPoint | null;
}

interface ChartPoint {
  value: number;
  /** The date and value, shown on touch and spoken by the screen reader. */
  description: string;
}

/** A point in plot coordinates. */
export interface PlotPoint {
  slotIndex: number;
  value: number;
  /** From 0 at the bottom of the plot to 1 at the top. */
  heightRatio: number;
}

export interface PlotProps {
  points: PlotPoint[];
  slotCount: number;
  slotWidth: number;
  selectedIndex: number | null;
}

export interface ChartScale {
  calculateAxis: (values: number[]) => Axis;
  formatTick: (value: number) => string;
  /** Draws lower values higher. */
  isInverted?: boolean;
}
