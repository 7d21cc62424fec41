import { useTranslation } from 'react-i18next';

import type { ConfirmationRequest } from '../services/Services';
import { useServices } from './useServices';

type ConfirmationOptions = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmationRequest>;

/** Returns a function that opens the system's dialog, by default for a destructive action. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  return (options) =>
    requestConfirmation({ cancelLabel: t('common.cancel'), isDestructive: true, ...options });
}
