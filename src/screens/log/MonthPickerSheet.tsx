import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { layout } from '../../components/layoutStyles';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { addMonths, getYear, type YearMonth } from '../../domain/dates';
import type { MonthlyTotals } from '../../domain/totals';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { useListRunMonthsQuery } from '../../store/logApi';
import { setLogMonth } from '../../store/uiSlice';

export function MonthPickerSheet({ navigation }: ScreenProps<'MonthPicker'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { today, formatMonth } = useFormatters();
  const query = useListRunMonthsQuery();
  const selectedMonth = useAppSelector((state) => state.ui.logMonth);
  const [selectedYear, setSelectedYear] = useState(getYear(selectedMonth ?? today));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${selectedYear}-01`, index));

  function selectMonth(month: YearMonth): void {
    dispatch(setLogMonth(month));
    navigation.goBack();
  }

  function renderMonths(monthlyTotals: MonthlyTotals[]): ReactNode {
    const years = new Set([getYear(today), ...monthlyTotals.map(({ month }) => getYear(month))]);
    return (
      <>
        <ChipRow>
          {[...years].map((year) => (
            <Chip
              key={year}
              label={year}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ChipRow>
        <View style={layout.wrappingRow}>
          {months.map((month) => {
            const runCount = monthlyTotals.find((totals) => totals.month === month)?.runCount ?? 0;
            const runCountText = t('counts.runs', { count: runCount });
            return (
              <Chip
                key={month}
                aria-label={`${formatMonth(month, 'withYear')}, ${runCountText}`}
                label={formatMonth(month, 'short')}
                caption={runCountText}
                isSelected={month === selectedMonth}
                disabled={runCount === 0}
                onPress={() => selectMonth(month)}
                style={styles.month}
              />
            );
          })}
        </View>
      </>
    );
  }

  return (
    <Sheet label={t('log.chooseMonth')} onClose={() => navigation.goBack()}>
      <AppText role="heading" variant="value">
        {t('log.chooseMonth')}
      </AppText>
      <QueryView query={query} errorTitle={t('log.loadFailed')}>
        {renderMonths}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { flexBasis: '30%' },
});
