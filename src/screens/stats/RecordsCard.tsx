import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { RECORD_KINDS, type PersonalRecords } from '../../domain/records';
import { spacing } from '../../theme/tokens';
import { RecordTile } from './RecordTile';

interface RecordsCardProps {
  records: PersonalRecords;
}

export function RecordsCard({ records }: RecordsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('records.title')} />
      <View style={styles.grid}>
        {RECORD_KINDS.map((kind) => (
          <RecordTile key={kind} kind={kind} run={records[kind]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
