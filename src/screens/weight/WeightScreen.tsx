import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layoutStyles';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useGetWeightHistoryInfiniteQuery } from '../../store/weightApi';
import { spacing } from '../../theme/tokens';
import { NewWeightCard } from './NewWeightCard';
import { WeightChart } from './WeightChart';
import { WeightEntryRow } from './WeightEntryRow';

/** The distance from the weight input to the bottom of the save button. */
const SAVE_BUTTON_CLEARANCE = 180;

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={SAVE_BUTTON_CLEARANCE} />;
}

export function WeightScreen({ navigation }: ScreenProps<'Weight'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetWeightHistoryInfiniteQuery();
  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];

  return (
    <ListScreen
      header={<StackHeader title={t('weight.title')} />}
      query={query}
      errorTitle={t('weight.loadFailed')}
      emptyState={
        <EmptyState
          icon="scale"
          title={t('weight.emptyTitle')}
          message={t('weight.emptyMessage')}
        />
      }
      ListHeaderComponent={
        <View style={[layout.stack, styles.listHeader]}>
          <NewWeightCard />
          {entries.length > 0 && !query.isError && (
            <>
              <WeightChart />
              <SectionHeader title={t('weight.entries')} />
            </>
          )}
        </View>
      }
      data={entries}
      renderItem={({ item, index }) => (
        <WeightEntryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={() => navigation.navigate('WeightForm', { entry: item })}
        />
      )}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      renderScrollComponent={renderScrollView}
      // Clipping would detach the focused input on Android.
      removeClippedSubviews={false}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  listHeader: { marginBottom: spacing.md },
});
