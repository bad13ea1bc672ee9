import { sumBy } from 'es-toolkit/math';

import type { DateRange, DayNumber, IsoDate } from '@/types/dates';
import type { History } from '@/types/todos';

import { addDays, addMonths, ALL_DATES, countDaysBetween, getEarlierDate, getMonthRange, toDayNumber } from './dates';
import { listOccurrenceDays, type Scheduled } from './recurrence';

export type StatsPeriod = 'week' | 'month' | 'all';

export interface Progress {
  doneCount: number;
  /** Done plus open. Skipped occurrences are excluded. */
  dueCount: number;
}

export interface OccurrenceProgress extends Progress {
  doneDays: DayNumber[];
}

export type ChartUnit = 'day' | 'month' | 'year';

export interface CompletionChart {
  unit: ChartUnit;
  bars: { startDate: IsoDate; doneCount: number }[];
}

const PERIOD_DAY_COUNTS = { week: 7, month: 30 };
const MAX_DAYS_CHARTED_BY_DAY = 45;
const MAX_DAYS_CHARTED_BY_MONTH = 730;

export function getPeriodRange(period: StatsPeriod, today: IsoDate): DateRange {
  const startDate = period === 'all' ? ALL_DATES.startDate : addDays(today, 1 - PERIOD_DAY_COUNTS[period]);
  return { startDate, endDate: today };
}

/** Returns a whole percentage, or `null` when nothing was due. */
export function calculateCompletionRate({ doneCount, dueCount }: Progress): number | null {
  return dueCount === 0 ? null : Math.round((doneCount * 100) / dueCount);
}

export function sumProgress(parts: readonly Progress[]): Progress {
  return { doneCount: sumBy(parts, (part) => part.doneCount), dueCount: sumBy(parts, (part) => part.dueCount) };
}

export function calculateOccurrenceProgress(task: Scheduled, history: History, range: DateRange): OccurrenceProgress {
  const dueDays = listOccurrenceDays(task, range).filter((day) => !history.skippedDays.has(day));
  const doneDays = dueDays.filter((day) => history.doneDays.has(day));
  return { doneDays, doneCount: doneDays.length, dueCount: dueDays.length };
}

function selectChartUnit({ startDate, endDate }: DateRange): ChartUnit {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_DAYS_CHARTED_BY_DAY) return 'day';
  return dayCount <= MAX_DAYS_CHARTED_BY_MONTH ? 'month' : 'year';
}

function getBarRange(date: IsoDate, unit: ChartUnit): DateRange {
  if (unit === 'day') return { startDate: date, endDate: date };
  if (unit === 'month') return getMonthRange(date);
  const startDate = `${date.slice(0, 4)}-01-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 12), -1) };
}

/** Groups completions into bars from `firstDate` to `today`. The chart covers at least a week. */
export function buildCompletionChart(
  doneCountsByDay: ReadonlyMap<DayNumber, number>,
  firstDate: IsoDate,
  today: IsoDate,
): CompletionChart {
  let date = getEarlierDate(firstDate, getPeriodRange('week', today).startDate);
  const chart: CompletionChart = { unit: selectChartUnit({ startDate: date, endDate: today }), bars: [] };
  while (date <= today) {
    const { startDate, endDate } = getBarRange(date, chart.unit);
    const endDay = toDayNumber(endDate);
    let doneCount = 0;
    for (let day = toDayNumber(startDate); day <= endDay; day++) doneCount += doneCountsByDay.get(day) ?? 0;
    chart.bars.push({ startDate, doneCount });
    date = addDays(endDate, 1);
  }
  return chart;
}
