import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import type { IconAppearance } from '../../components/IconTile';
import { layout } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetJournalCountsQuery } from '../../store/backupApi';
import { useColors } from '../../theme/ThemeProvider';
import { useBackupActions, type BackupOperation } from './useBackupActions';

const OPERATION_APPEARANCE: Record<BackupOperation, IconAppearance> = {
  exportJson: { icon: 'share-outline', tone: 'secondary' },
  exportCsv: { icon: 'grid', tone: 'blue' },
  importJson: { icon: 'download-outline', tone: 'accent' },
};

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const query = useGetJournalCountsQuery();
  const { runOperation, pendingOperation, failure } = useBackupActions();

  function renderOperation(operation: BackupOperation): ReactNode {
    const isPending = operation === pendingOperation;
    return (
      <ListRow
        {...OPERATION_APPEARANCE[operation]}
        title={t(`backup.operations.${operation}`)}
        subtitle={t(isPending ? 'backup.working' : `backup.hints.${operation}`)}
        badge={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        hasChevron={!isPending}
        isDisabled={pendingOperation !== null && !isPending}
        onPress={() => runOperation(operation)}
      />
    );
  }

  function renderCount(unit: 'run' | 'plan' | 'weighIn', count: number): ReactNode {
    return <Metric label={t(`units.${unit}`, { count })} value={formatNumber(count)} isCentered />;
  }

  return (
    <Screen
      header={<StackHeader title={t('backup.title')} />}
      footer={failure && <Notice {...failure} />}
    >
      <QueryView query={query} errorTitle={t('more.loadFailed')}>
        {(counts) => (
          <EmptyState
            icon="shield-checkmark"
            title={t('backup.headline')}
            message={t('backup.explanation')}
          >
            <View style={layout.tightRow}>
              {renderCount('run', counts.runCount)}
              {renderCount('plan', counts.planCount)}
              {renderCount('weighIn', counts.weightEntryCount)}
            </View>
          </EmptyState>
        )}
      </QueryView>
      <SectionHeader title={t('backup.export')} />
      <RowGroup>
        {renderOperation('exportJson')}
        {renderOperation('exportCsv')}
      </RowGroup>
      <SectionHeader title={t('backup.restore')} />
      <RowGroup>{renderOperation('importJson')}</RowGroup>
    </Screen>
  );
}
