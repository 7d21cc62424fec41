import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseDuration, type DurationInput } from '../domain/duration';
import { removeUnstorableCharacters } from '../domain/fieldSchemas';
import { countCharacters, toDisplayLimits, type Limits } from '../domain/limits';
import {
  parseQuantity,
  type QuantityError,
  type QuantityInput,
  type QuantityRule,
} from '../domain/quantityInput';
import { useFormatters } from './useFormatters';

/** Factories of schemas that parse one field and report errors in the runner's language. */
export interface InputSchemas {
  createQuantitySchema: (rule: QuantityRule, emptyMessage: string) => z.ZodType<number>;
  createOptionalQuantitySchema: (rule: QuantityRule) => z.ZodType<number | null>;
  createDurationSchema: () => z.ZodType<number>;
  /** Text equal to `storedText` is untouched, so it is not trimmed. */
  createTrimmedTextSchema: (
    lengthLimits: Limits,
    storedText: string | undefined,
  ) => z.ZodType<string>;
}

function addIssue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function useInputSchemas(): InputSchemas {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function describeQuantityError(
    error: Exclude<QuantityError, 'empty'>,
    rule: QuantityRule,
  ): string {
    if (error === 'ambiguous') return t('validation.ambiguous');
    if (error === 'malformed')
      return t('validation.malformed', { example: formatNumber(7.5, 'max1') });

    const decimalCount = rule.unit === 'lb' ? 1 : 2;
    const { min, max } = toDisplayLimits(rule.limits, rule.unit, decimalCount);
    const unitSuffix = rule.unit === 'count' ? '' : ` ${rule.unit}`;
    return t('validation.outOfRange', {
      min: formatNumber(min, 'max2'),
      max: formatNumber(max, 'max2') + unitSuffix,
    });
  }

  function createOptionalQuantitySchema(rule: QuantityRule): z.ZodType<number | null> {
    return z.custom<QuantityInput>().transform((input, context) => {
      const { value, error } = parseQuantity(input, rule);
      if (error === null || error === 'empty') return value;
      return addIssue(context, describeQuantityError(error, rule));
    });
  }

  return {
    createOptionalQuantitySchema,
    createQuantitySchema: (rule, emptyMessage) =>
      createOptionalQuantitySchema(rule).transform(
        (value, context) => value ?? addIssue(context, emptyMessage),
      ),
    createDurationSchema: () =>
      z.custom<DurationInput>().transform((input, context) => {
        const { value, error } = parseDuration(input);
        return error === null ? value : addIssue(context, t(`validation.duration.${error}`));
      }),
    createTrimmedTextSchema: ({ min, max }, storedText) =>
      z.string().transform((input, context) => {
        if (input === storedText) return input;
        const text = removeUnstorableCharacters(input).trim();
        const length = countCharacters(text);
        if (length < min) return addIssue(context, t('validation.nameRequired'));
        if (length <= max) return text;
        return addIssue(
          context,
          t('validation.tooLong', { max: formatNumber(max), actual: formatNumber(length) }),
        );
      }),
  };
}
