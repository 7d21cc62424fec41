import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle" title={title} message={message ?? t('errors.nothingChanged')}>
      <Button variant="soft" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
