import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../navigation/routes';
import { useGetRunDetailQuery } from '../../store/runsApi';
import { RunDetailCards } from './RunDetailCards';

export function RunDetailScreen({ navigation, route }: ScreenProps<'RunDetail'>): ReactNode {
  const { runId } = route.params;
  const { t } = useTranslation();
  const query = useGetRunDetailQuery(runId);

  return (
    <Screen
      header={
        <StackHeader title={t('run.title')}>
          {query.data && (
            <TextButton
              label={t('common.edit')}
              onPress={() => navigation.navigate('RunForm', { runId })}
            />
          )}
        </StackHeader>
      }
    >
      <QueryView query={query} errorTitle={t('run.loadFailed')}>
        {(detail) =>
          detail ? (
            <RunDetailCards detail={detail} />
          ) : (
            <EmptyState
              icon="trash"
              title={t('run.deleted')}
              message={t('common.noLongerInJournal')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
