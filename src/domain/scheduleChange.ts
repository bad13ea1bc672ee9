import { xor } from 'es-toolkit/array';

import { MAX_PREVIOUS_SCHEDULES } from '@/constants/limits';
import type { IsoDate } from '@/types/dates';
import type { PreviousSchedule, Task } from '@/types/records';

import { addDays, getEarlierDate, getLaterDate } from './dates';
import {
  findLastOccurrence,
  findNextOccurrence,
  getCurrentSchedule,
  hasOccurrenceOn,
  type Scheduled,
} from './recurrence';

export type ScheduleRequest = Pick<Task, 'recurrence' | 'weekdays' | 'dueDate'>;

export interface ScheduleClock {
  today: IsoDate;
  /** Whether today's occurrence is already done or skipped. */
  isTodayResolved: boolean;
}

/** Returns the last date that belongs to history, which a schedule change does not rewrite. */
function getHistoryEndDate({ today, isTodayResolved }: ScheduleClock): IsoDate {
  return isTodayResolved ? today : addDays(today, -1);
}

function archiveSchedule(task: Scheduled, current: PreviousSchedule, clock: ScheduleClock): PreviousSchedule[] {
  const endDate = getEarlierDate(current.endDate, getHistoryEndDate(clock));
  if (endDate < current.startDate) return task.previousSchedules;
  if (task.previousSchedules.length >= MAX_PREVIOUS_SCHEDULES) {
    throw new RangeError(`previousSchedules.length would exceed MAX_PREVIOUS_SCHEDULES=${MAX_PREVIOUS_SCHEDULES}`);
  }
  return [...task.previousSchedules, { ...current, endDate }];
}

/** Applies new weekdays, a new start date, a pause, a restart, or a change of `recurrence`, and keeps the history. */
export function changeSchedule<T extends Scheduled>(
  task: T,
  changes: Partial<ScheduleRequest>,
  clock: ScheduleClock,
): T {
  const { recurrence, dueDate, weekdays: selectedWeekdays } = { ...task, ...changes };
  const weekdays = recurrence === 'weekly' ? selectedWeekdays : [];
  const continuesPattern =
    recurrence === task.recurrence && xor(weekdays, task.weekdays).length === 0 && !task.repeatEndDate;
  if (continuesPattern && dueDate === task.dueDate) return task;

  // Moving the start of the same pattern earlier only extends the schedule, so there is nothing to archive.
  const current = getCurrentSchedule(task);
  const isReplaced = current && !(continuesPattern && (dueDate ?? clock.today) <= current.startDate);
  // A non-repeating task that is due today replaces today's occurrence, so that the day does not list it twice.
  const isTodayResolved = clock.isTodayResolved && !(recurrence === 'none' && dueDate === clock.today);
  const previousSchedules = isReplaced
    ? archiveSchedule(task, current, { ...clock, isTodayResolved })
    : task.previousSchedules;
  const changedTask = { ...task, recurrence, weekdays, dueDate, previousSchedules, repeatEndDate: null };
  if (recurrence === 'none') return changedTask;

  // A past start is allowed only when the user picked it.
  const isDatePicked = dueDate !== null && dueDate !== task.dueDate;
  const requestedStart = isDatePicked ? dueDate : getLaterDate(dueDate ?? clock.today, clock.today);
  const previous = previousSchedules.at(-1);
  const startDate = previous ? getLaterDate(requestedStart, addDays(previous.endDate, 1)) : requestedStart;
  return { ...changedTask, dueDate: startDate };
}

/** Ends the repeat and keeps its history. A repeat without any history becomes a non-repeating task. */
export function endSchedule<T extends Scheduled>(task: T, clock: ScheduleClock): T {
  const repeatEndDate = task.repeatEndDate ?? getHistoryEndDate(clock);
  const hasHistory = findLastOccurrence(task, repeatEndDate) !== null;
  if (hasHistory) return { ...task, repeatEndDate };
  return changeSchedule(
    task,
    { recurrence: 'none', dueDate: findNextOccurrence(task, clock.today) ?? clock.today },
    clock,
  );
}

/** Makes `date` an occurrence of `task` and changes no other date. It keeps a check that a schedule does not include. */
export function addOccurrenceDate<T extends Scheduled>(task: T, date: IsoDate): T {
  if (hasOccurrenceOn(task, date)) return task;
  const nextDate = addDays(date, 1);
  const current = getCurrentSchedule(task);
  const previousSchedules = [
    ...[...task.previousSchedules, ...(current ? [current] : [])].map((schedule) => ({
      ...schedule,
      endDate: getEarlierDate(schedule.endDate, addDays(date, -1)),
    })),
    { recurrence: 'daily', weekdays: [], startDate: date, endDate: date },
    ...task.previousSchedules.map((schedule) => ({
      ...schedule,
      startDate: getLaterDate(schedule.startDate, nextDate),
    })),
  ].filter((schedule) => schedule.startDate <= schedule.endDate);
  return { ...task, previousSchedules, dueDate: current ? getLaterDate(current.startDate, nextDate) : task.dueDate };
}
