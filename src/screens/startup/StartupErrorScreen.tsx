import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { NewerDatabaseError } from '../../database/migrations';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const message = t(
    error instanceof NewerDatabaseError ? 'errors.newerDatabase' : 'errors.startupMessage',
  );
  return (
    <Screen
      header={
        <TabHeader title={t('common.appName')}>
          <Logo size={40} />
        </TabHeader>
      }
    >
      <ErrorState title={t('errors.startupFailed')} message={message} onRetry={onRetry} />
    </Screen>
  );
}
