import { isWithinLimits, type Limits } from './limits';
import { toStoredValue, type Unit } from './units';

/** The state of a decimal field. */
export interface QuantityInput {
  text: string;
  /** The stored integer that `text` displays, possibly rounded. Null once the runner types. */
  exactValue: number | null;
}

export interface QuantityRule {
  unit: Unit;
  limits: Limits;
  /** Whether `1,000` and `1.000` are read as decimals rather than refused as ambiguous. */
  allowsThreeDecimals?: boolean;
}

export type QuantityError = 'empty' | 'malformed' | 'ambiguous' | 'outOfRange';

export type ParseResult<ErrorCode> =
  { value: number; error: null } | { value: null; error: ErrorCode };

export const EMPTY_QUANTITY: QuantityInput = { text: '', exactValue: null };

const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const THREE_DECIMALS_PATTERN = /[.,]\d{3}$/;

/** Converts a decimal field to its stored integer. */
export function parseQuantity(
  input: QuantityInput,
  rule: QuantityRule,
): ParseResult<QuantityError> {
  if (input.exactValue !== null) return { value: input.exactValue, error: null };

  const text = input.text.trim();
  if (text === '') return { value: null, error: 'empty' };
  if (!DECIMAL_PATTERN.test(text)) return { value: null, error: 'malformed' };
  if (!rule.allowsThreeDecimals && THREE_DECIMALS_PATTERN.test(text)) {
    return { value: null, error: 'ambiguous' };
  }

  const value = toStoredValue(Number(text.replace(',', '.')), rule.unit);
  if (!isWithinLimits(value, rule.limits)) return { value: null, error: 'outOfRange' };
  return { value, error: null };
}
