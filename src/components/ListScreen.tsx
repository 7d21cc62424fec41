import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { layout } from './layoutStyles';
import { QueryView, type QueryResult } from './QueryView';
import { ScreenFrame, useBottomPadding } from './ScreenFrame';

interface ListScreenProps<Item> extends FlatListProps<Item> {
  header: ReactNode;
  query: QueryResult<unknown>;
  errorTitle: string;
  emptyState: ReactNode;
  /** A change remounts the list, which resets its scroll position. */
  resetKey?: string | number | null;
}

/** A screen with a virtualized list and its loading, error and empty states. */
export function ListScreen<Item>({
  header,
  query,
  errorTitle,
  emptyState,
  resetKey,
  data,
  contentContainerStyle,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScreenFrame header={header}>
      <FlatList
        key={resetKey}
        data={query.isError ? [] : data}
        ListEmptyComponent={
          <QueryView query={query} errorTitle={errorTitle}>
            {() => emptyState}
          </QueryView>
        }
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={[layout.screenContent, { paddingBottom }, contentContainerStyle]}
        {...listProps}
      />
    </ScreenFrame>
  );
}
