import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { listDates } from '../../domain/dates';
import { getPlanRange, PLAN_NAME_LENGTH } from '../../domain/plan';
import { toDraftDays, type DraftDay, type PlanDraft } from '../../domain/planDraft';
import { useAppForm, type AppForm } from '../../hooks/useAppForm';
import { useCalendar } from '../../hooks/useCalendar';
import { useInputSchemas } from '../../hooks/useInputSchemas';
import type { PlanDetail } from '../../store/plansApi';

type PlanFormValues = Pick<PlanDraft, 'name' | 'startDate'>;

export type PlanForm = AppForm<PlanFormValues, PlanFormValues>;

interface PlanFormState {
  form: PlanForm;
  days: DraftDay[];
  setDays: (days: DraftDay[]) => void;
  isDirty: boolean;
}

const DEFAULT_WEEK_COUNT = 8;

export function usePlanForm(detail: PlanDetail | null): PlanFormState {
  const { today } = useCalendar();
  const { createTrimmedTextSchema } = useInputSchemas();
  const plan = detail?.plan ?? { name: '', startDate: today, weeks: DEFAULT_WEEK_COUNT };
  const schema = z.object({
    name: createTrimmedTextSchema(PLAN_NAME_LENGTH, detail?.plan.name),
    startDate: z.string(),
  });
  const form = useAppForm(schema, { name: plan.name, startDate: plan.startDate });

  // The days stay outside the form, which would clone and compare all 364 on each keystroke.
  const [initialDays] = useState(() =>
    toDraftDays(listDates(getPlanRange(plan)), detail?.days ?? [], randomUUID),
  );
  const [days, setDays] = useState(initialDays);

  return { form, days, setDays, isDirty: form.formState.isDirty || days !== initialDays };
}
