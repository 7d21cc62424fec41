import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

export type AppForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

export interface FormField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** Registers the input that receives focus when the field is invalid on save. */
  registerInput: RefCallBack;
}

/** Creates a form whose `schema` parses the field values to `Output`. */
export function useAppForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  defaultValues: Values,
): AppForm<Values, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema as z.ZodType<Output, Values>),
    defaultValues: defaultValues as DefaultValues<Values>,
    reValidateMode: 'onSubmit',
  });
}

/** A field's error appears on save, or on blur after a change, and clears on the next change. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  form: AppForm<Values, Output>,
  name: Name,
): FormField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { error, isDirty } = fieldState;
  return {
    value: field.value,
    error: error?.message,
    onChange: (value) => {
      if (error) form.clearErrors(name);
      field.onChange(value);
    },
    onBlur: () => {
      if (isDirty) void form.trigger(name);
    },
    registerInput: field.ref,
  };
}
