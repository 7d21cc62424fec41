import { getMonth } from '../../domain/dates';
import type { Run } from '../../domain/run';
import type { MonthlyTotals } from '../../domain/totals';
import type { LogPage } from '../../store/logApi';

export type LogItem =
  | { type: 'month'; key: string; totals: MonthlyTotals }
  | { type: 'run'; key: string; run: Run; holdsRecord: boolean };

/** Flattens the loaded pages, with a header before the first run of each month. */
export function listLogItems(pages: LogPage[]): LogItem[] {
  const items: LogItem[] = [];
  const recordRunIds = new Set(pages[0]?.recordRunIds);
  let currentMonth = '';

  for (const page of pages) {
    for (const run of page.runs) {
      const totals = page.monthlyTotals.find(({ month }) => month === getMonth(run.startedAt));
      if (totals && totals.month !== currentMonth) {
        currentMonth = totals.month;
        items.push({ type: 'month', key: totals.month, totals });
      }
      items.push({ type: 'run', key: run.id, run, holdsRecord: recordRunIds.has(run.id) });
    }
  }
  return items;
}
