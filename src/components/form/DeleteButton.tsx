import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { Button } from '../Button';

interface DeleteButtonProps {
  /** The group of translation keys that has the label and the confirmation's text. */
  subject: 'run' | 'gear' | 'weight' | 'goals' | 'plans';
  actions: AsyncAction;
  onDelete: () => Promise<void>;
}

/** Calls `onDelete` after confirmation. */
export function DeleteButton({ subject, actions, onDelete }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${subject}.deleteTitle`),
      message: t(`${subject}.deleteMessage`),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await onDelete();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t(`${subject}.delete`)}
      onPress={() => actions.runAction(confirmAndDelete)}
    />
  );
}
