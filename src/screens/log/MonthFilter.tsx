import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { addMonths, getMonth, getYear } from '../../domain/dates';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { setLogMonth } from '../../store/uiSlice';
import { spacing } from '../../theme/tokens';

export function MonthFilter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { today, formatMonth } = useFormatters();
  const selectedMonth = useAppSelector((state) => state.ui.logMonth);
  const monthOffsets = useIsCompact() ? [0, -1] : [0, -1, -2];
  const recentMonths = monthOffsets.map((offset) => addMonths(getMonth(today), offset));
  const isEarlierMonth = selectedMonth !== null && !recentMonths.includes(selectedMonth);

  return (
    <View style={styles.filter}>
      <ChipRow>
        <Chip
          label={t('log.all')}
          isSelected={selectedMonth === null}
          onPress={() => dispatch(setLogMonth(null))}
        />
        {recentMonths.map((month) => (
          <Chip
            key={month}
            aria-label={formatMonth(month, 'withYear')}
            label={formatMonth(month, 'short')}
            isSelected={month === selectedMonth}
            onPress={() => dispatch(setLogMonth(month))}
          />
        ))}
        <Chip
          icon={isEarlierMonth ? undefined : 'calendar-outline'}
          label={
            isEarlierMonth
              ? `${formatMonth(selectedMonth, 'short')} ${getYear(selectedMonth)}`
              : t('log.earlier')
          }
          isSelected={isEarlierMonth}
          onPress={() => navigation.navigate('MonthPicker')}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
