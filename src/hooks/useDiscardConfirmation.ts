import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/** Returns a function that asks whether to discard unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
    });
}
