import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { WORKOUT_APPEARANCE } from '../../components/iconAppearances';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import type { LocalDate } from '../../domain/dates';
import type { DraftDay } from '../../domain/planDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { describeWorkout } from '../../i18n/descriptions';
import { useColors } from '../../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';

interface DraftDayRowProps {
  day: DraftDay;
  date: LocalDate;
  hasDivider: boolean;
  isDragging: boolean;
  onPress: () => void;
  onDragStart: () => void;
  onMoveByOffset: (offset: -1 | 1) => void;
}

export const HANDLE_WIDTH = 56;

export function DraftDayRow({
  day,
  date,
  hasDivider,
  isDragging,
  onPress,
  onDragStart,
  onMoveByOffset,
}: DraftDayRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const title = describeWorkout(day, t, formatters);
  const labelParts = [
    formatters.formatDatePart(date, 'weekday'),
    title,
    day.isDone && t('plans.dayStatuses.done'),
  ];
  const moveActions = [
    { name: 'moveUp', label: t('plans.moveEarlier') },
    { name: 'moveDown', label: t('plans.moveLater') },
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveUp') onMoveByOffset(-1);
    if (nativeEvent.actionName === 'moveDown') onMoveByOffset(1);
  }

  return (
    <View style={{ backgroundColor: isDragging ? colors.background : colors.surface }}>
      <View style={[styles.divider, !hasDivider && styles.hidden]}>
        <Divider />
      </View>
      <View style={styles.row}>
        <Touchable
          aria-label={labelParts.filter(Boolean).join(', ')}
          accessibilityActions={day.isDone ? [] : moveActions}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={onPress}
          style={[layout.row, styles.content]}
        >
          <AppText
            variant="overline"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatters.formatDatePart(date, 'shortWeekday')}
          </AppText>
          <IconTile {...WORKOUT_APPEARANCE[day.type]} size={36} />
          <View style={layout.fill}>
            <AppText weight="semibold">{title}</AppText>
            {day.note !== '' && <Caption numberOfLines={1}>{day.note}</Caption>}
          </View>
        </Touchable>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          disabled={day.isDone}
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon
            name={day.isDone ? 'checkmark-circle' : 'reorder-three'}
            color={day.isDone ? 'secondary' : 'textSecondary'}
            size={24}
          />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { paddingHorizontal: spacing.lg },
  hidden: { opacity: 0 },
  row: { flexDirection: 'row' },
  content: { flex: 1, minHeight: 56, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  weekday: { minWidth: 34 },
  handle: { width: HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
