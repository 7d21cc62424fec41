import { useTranslation } from 'react-i18next';

import type { WeightEntry } from '../../domain/weight';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import {
  useLazyFindConflictingWeightEntryQuery,
  useSaveWeightEntryMutation,
} from '../../store/weightApi';

/** Returns a function that saves an entry. It resolves to false if an overwrite is declined. */
export function useWeightSave(): (entry: WeightEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate, formatWeight } = useFormatters();
  const requestConfirmation = useConfirmation();
  const showSuccess = useSuccessToast();
  const [findConflictingEntry] = useLazyFindConflictingWeightEntryQuery();
  const [saveWeightEntry] = useSaveWeightEntryMutation();

  function confirmOverwrite(storedEntry: WeightEntry, entry: WeightEntry): Promise<boolean> {
    return requestConfirmation({
      title: t('weight.overwriteTitle', { date: formatDate(entry.date, 'long') }),
      message: t('weight.overwriteMessage', {
        previous: formatWeight(storedEntry.weightG),
        next: formatWeight(entry.weightG),
      }),
      confirmLabel: t('common.overwrite'),
    });
  }

  return async (entry) => {
    const conflictingEntry = await findConflictingEntry(entry).unwrap();
    if (conflictingEntry && !(await confirmOverwrite(conflictingEntry, entry))) return false;
    await saveWeightEntry(entry).unwrap();
    showSuccess(t('weight.saved'));
    return true;
  };
}
