import { formatMinutesAndSeconds } from '../domain/duration';
import { EMPTY_QUANTITY, type QuantityInput } from '../domain/quantityInput';
import {
  calculatePace,
  roundHalfUp,
  toDisplayValue,
  type Effort,
  type Unit,
} from '../domain/units';
import type { FormatOptions } from './formatters';

/** `fixed` pads with zeros to that many decimals; `max` drops trailing zeros. */
const PRECISIONS = {
  integer: { maximumFractionDigits: 0 },
  max1: { maximumFractionDigits: 1 },
  max2: { maximumFractionDigits: 2 },
  max3: { maximumFractionDigits: 3 },
  fixed1: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  fixed2: { minimumFractionDigits: 2, maximumFractionDigits: 2 },
} as const satisfies Record<string, Intl.NumberFormatOptions>;

export type Precision = keyof typeof PRECISIONS;

/** Functions named `…Value` omit the unit. */
export interface NumberFormatters {
  /** The BCP 47 tag that combines the runner's language with the device's region. */
  localeTag: string;
  formatNumber: (value: number, precision?: Precision) => string;
  formatPercent: (ratio: number) => string;
  formatDistanceValue: (distanceM: number, precision?: Precision) => string;
  formatDistance: (distanceM: number, precision?: Precision) => string;
  formatPaceValue: (effort: Effort) => string;
  formatPace: (effort: Effort) => string;
  formatWeightValue: (weightG: number) => string;
  formatWeight: (weightG: number) => string;
  /** Returns the state of a field that shows `storedValue` and keeps it until edited. */
  toQuantityInput: (storedValue: number | null, unit: Unit, precision: Precision) => QuantityInput;
}

export function createNumberFormatters(options: FormatOptions): NumberFormatters {
  const { language, regionCode, distanceUnit, weightUnit } = options;
  const localeTag = regionCode ? `${language}-${regionCode}` : language;
  const percentFormat = new Intl.NumberFormat(localeTag, { style: 'percent' });
  // Constructing an Intl.NumberFormat is a slow native call on Hermes.
  const formatCache = new Map<string, Intl.NumberFormat>();

  function formatNumber(
    value: number,
    precision: Precision = 'integer',
    useGrouping = true,
  ): string {
    const cacheKey = `${precision}/${useGrouping}`;
    const format =
      formatCache.get(cacheKey) ??
      new Intl.NumberFormat(localeTag, { ...PRECISIONS[precision], useGrouping });
    formatCache.set(cacheKey, format);
    // Intl on iOS rounds a half to even, so the value is rounded first.
    return format.format(roundHalfUp(value, PRECISIONS[precision].maximumFractionDigits));
  }

  function formatDistanceValue(distanceM: number, precision: Precision = 'fixed2'): string {
    return formatNumber(toDisplayValue(distanceM, distanceUnit), precision);
  }

  function formatPaceValue(effort: Effort): string {
    return formatMinutesAndSeconds(calculatePace(effort, distanceUnit));
  }

  function formatWeightValue(weightG: number): string {
    return formatNumber(toDisplayValue(weightG, weightUnit), 'fixed1');
  }

  function toQuantityInput(
    storedValue: number | null,
    unit: Unit,
    precision: Precision,
  ): QuantityInput {
    if (storedValue === null) return EMPTY_QUANTITY;
    const text = formatNumber(toDisplayValue(storedValue, unit), precision, false);
    return { text, exactValue: storedValue };
  }

  return {
    localeTag,
    formatNumber,
    formatPercent: (ratio) => percentFormat.format(roundHalfUp(ratio, 2)),
    formatDistanceValue,
    formatDistance: (distanceM, precision) =>
      `${formatDistanceValue(distanceM, precision)} ${distanceUnit}`,
    formatPaceValue,
    formatPace: (effort) => `${formatPaceValue(effort)} /${distanceUnit}`,
    formatWeightValue,
    formatWeight: (weightG) => `${formatWeightValue(weightG)} ${weightUnit}`,
    toQuantityInput,
  };
}
