export const PLOT_HEIGHT = 108;

/** Room above the highest tick for value labels and markers. */
export const PLOT_TOP_PADDING = 20;

/** `ChartFrame` draws the axes and handles touches; gifted-charts draws the series only. */
export const SERIES_ONLY_PROPS = {
  height: PLOT_HEIGHT,
  maxValue: 1,
  yAxisExtraHeight: PLOT_TOP_PADDING,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  hideAxesAndRules: true,
  disableScroll: true,
} as const;
