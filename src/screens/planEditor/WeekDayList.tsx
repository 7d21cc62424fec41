import { selectionAsync } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { Card } from '../../components/Card';
import { addDays, type LocalDate } from '../../domain/dates';
import type { DraftDay } from '../../domain/planDraft';
import { DraftDayRow, HANDLE_WIDTH } from './DraftDayRow';

interface WeekDayListProps {
  /** The seven days of one week. */
  days: DraftDay[];
  startDate: LocalDate;
  onMove: (fromIndex: number, toIndex: number) => void;
  onEditDay: (day: DraftDay) => void;
}

/** Limits the pan gesture to the handles, so the rest of each row scrolls the page. */
const DRAG_AREA = { right: 0, width: HANDLE_WIDTH };

/** The list reports a drop only after this spring ends, so the default would delay it 600 ms. */
const DROP_SPRING = { mass: 0.2, stiffness: 1200, damping: 30, energyThreshold: 0.01 };

export function WeekDayList({ days, startDate, onMove, onEditDay }: WeekDayListProps): ReactNode {
  // The list clears its drag offsets only when the order changes, which a drop on a done day does
  // not cause. Remounting after each drop covers both cases.
  const [dropCount, setDropCount] = useState(0);
  const isHeldRef = useRef(false);
  const movableIndexes = days.flatMap((day, index) => (day.isDone ? [] : index));

  function handleDragBegin(): void {
    void selectionAsync();
    isHeldRef.current = true;
  }

  function handleDragEnd({ from, to }: DragEndParams<DraftDay>): void {
    setDropCount(dropCount + 1);
    if (from !== to) onMove(from, to);
  }

  /** The list never ends a drag whose touch the system cancelled, so the next touch does. */
  function endCancelledDrag(): boolean {
    if (isHeldRef.current) setDropCount(dropCount + 1);
    isHeldRef.current = false;
    return false;
  }

  function renderDay({ item: day, drag, isActive }: RenderItemParams<DraftDay>): ReactNode {
    const index = days.findIndex(({ id }) => id === day.id);

    function moveByOffset(offset: -1 | 1): void {
      const toIndex = movableIndexes[movableIndexes.indexOf(index) + offset];
      if (toIndex !== undefined) onMove(index, toIndex);
    }

    return (
      <DraftDayRow
        day={day}
        date={addDays(startDate, index)}
        hasDivider={index > 0}
        isDragging={isActive}
        onPress={() => onEditDay(day)}
        onDragStart={drag}
        onMoveByOffset={moveByOffset}
      />
    );
  }

  return (
    <Card
      testID="week-days"
      onStartShouldSetResponderCapture={endCancelledDrag}
      style={styles.card}
    >
      <DraggableFlatList
        key={dropCount}
        data={days}
        // Rows are memoized by item, but a row's date also depends on these values.
        extraData={[days, startDate]}
        keyExtractor={(day) => day.id}
        renderItem={renderDay}
        scrollEnabled={false}
        keyboardShouldPersistTaps="handled"
        activationDistance={4}
        dragHitSlop={DRAG_AREA}
        animationConfig={DROP_SPRING}
        onDragBegin={handleDragBegin}
        onRelease={() => {
          isHeldRef.current = false;
        }}
        onDragEnd={handleDragEnd}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
