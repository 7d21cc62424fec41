import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { layout } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useCalendar } from '../../hooks/useCalendar';
import { useGetMoreSummaryQuery } from '../../store/moreApi';
import { spacing } from '../../theme/tokens';
import { SummaryRows } from './SummaryRows';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetMoreSummaryQuery(useCalendar());

  return (
    <Screen header={<TabHeader title={t('tabs.More')} />}>
      <QueryView query={query} errorTitle={t('more.loadFailed')}>
        {(summary) => <SummaryRows summary={summary} />}
      </QueryView>
      {!query.isLoading && (
        <>
          <RowGroup>
            <ListRow
              icon="settings"
              tone="neutral"
              title={t('settings.title')}
              subtitle={t('more.settingsSummary')}
              onPress={() => navigation.navigate('Settings')}
            />
            <ListRow
              icon="archive"
              tone="accent"
              title={t('backup.title')}
              subtitle={t('more.backupSummary')}
              onPress={() => navigation.navigate('Backup')}
            />
          </RowGroup>
          <View style={[layout.centeredStack, styles.about]}>
            <Logo size={56} />
            <AppText variant="heading">{t('common.appName')}</AppText>
            <Caption align="center">{t('more.about', { version: appConfig.expo.version })}</Caption>
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
});
