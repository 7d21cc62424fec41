import { memo, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RunRow } from '../../components/RunRow';
import { Touchable } from '../../components/Touchable';
import type { Run } from '../../domain/run';
import { useColors } from '../../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, radii } from '../../theme/tokens';

interface RunListItemProps {
  run: Run;
  holdsRecord: boolean;
  /** Shared by the list's rows, so that opening one closes the previous one. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onOpen: (runId: string) => void;
  onDelete: (runId: string) => void;
}

/** A refetch returns new run objects, which must not render every row again. */
function arePropsEqual(previous: RunListItemProps, next: RunListItemProps): boolean {
  return (
    shallowEqual(previous.run, next.run) && shallowEqual(previous, { ...next, run: previous.run })
  );
}

/** A run that reveals its Delete button when swiped. */
export const RunListItem = memo(function RunListItem({
  run,
  holdsRecord,
  openRowRef,
  onOpen,
  onDelete,
}: RunListItemProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  const rowRef = useRef<SwipeableMethods>(null);

  function handleSwipeStart(): void {
    if (openRowRef.current !== rowRef.current) openRowRef.current?.close();
    openRowRef.current = rowRef.current;
    setIsRevealed(true);
  }

  function renderDeleteAction(): ReactNode {
    return (
      <View style={styles.actionSlot}>
        {isRevealed && (
          <Touchable
            onPress={() => onDelete(run.id)}
            style={[styles.action, { backgroundColor: colors.danger }]}
          >
            <Icon name="trash" size={22} color="onPrimary" />
            <AppText
              variant="caption"
              weight="semibold"
              color="onPrimary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('common.delete')}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
    >
      <Card style={styles.card}>
        <RunRow
          run={run}
          holdsRecord={holdsRecord}
          onPress={isRevealed ? undefined : () => onOpen(run.id)}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') onDelete(run.id);
          }}
        />
      </Card>
    </Swipeable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  card: { padding: 0 },
  actionSlot: { width: 88 },
  // The button extends under the card's rounded corners.
  action: {
    flex: 1,
    marginLeft: -radii.card,
    paddingLeft: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
