import dayjs from 'dayjs';
import fc from 'fast-check';

import type { TodoStatus } from '@/types/todos';
import { buildTask } from '@dev/testing/builders';
import { createTask, editTask } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';
import { setTimeZone } from '@dev/testing/timeZone';

import { loadAgenda } from './agenda';
import { setCompletion, setOccurrenceSkipped } from './completion';
import { loadStats } from './stats';
import { rescheduleTask } from './tasks';

/** A history that starts here crosses a daylight-saving change in each of the time zones. */
const START_DATE = '2027-03-08';
const TIME_ZONES = ['Pacific/Auckland', 'America/Los_Angeles', 'Europe/Berlin', 'America/Santiago'];

const dayArbitrary = fc.record({
  status: fc.constantFrom<TodoStatus>('done', 'done', 'done', 'skipped', 'open'),
  isSingleTaskDone: fc.option(fc.boolean(), { freq: 2 }),
  change: fc.oneof(
    { weight: 12, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.record({ weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }) }) },
    { weight: 1, arbitrary: fc.record({ pauseDayCount: fc.integer({ min: 1, max: 6 }) }) },
  ),
});
const historyArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  days: fc.array(dayArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
});
type RandomHistory = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function formatDay(index: number) {
  return dayjs(START_DATE).add(index, 'day').format('YYYY-MM-DD');
}

/** Runs each day through the use cases, and keeps a reference log that uses none of the app's rules. */
async function replayHistory({ timeZone, days }: RandomHistory) {
  setTimeZone(timeZone);
  const habit = buildTask({ recurrence: 'daily', dueDate: START_DATE });
  const device = await createTestDevice({ records: [habit] });
  const log: { date: string; status: TodoStatus; isHabit: boolean }[] = [];
  let weekdays = [1, 2, 3, 4, 5, 6, 7];
  let resumeIndex = 0;

  for (const [index, { status, isSingleTaskDone, change }] of days.entries()) {
    const date = formatDay(index);
    const isHabitDue = () => index >= resumeIndex && weekdays.includes(dayjs(date).day() || 7);
    device.setNow(`${date}T23:30`);

    const isResolved = isHabitDue() && status !== 'open';
    if (isResolved && status === 'done')
      await setCompletion(device, { taskId: habit.id, occurrenceDate: date, done: true });
    if (isResolved && status === 'skipped') await setOccurrenceSkipped(device, habit.id, date, true);
    if (change && 'weekdays' in change) {
      weekdays = change.weekdays;
      await editTask(device, habit.id, { recurrence: 'weekly', weekdays });
    } else if (change) {
      resumeIndex = index + change.pauseDayCount;
      await rescheduleTask(device, habit.id, formatDay(resumeIndex));
    }
    if (isResolved || isHabitDue()) log.push({ date, status: isResolved ? status : 'open', isHabit: true });

    if (isSingleTaskDone !== null) {
      const taskId = await createTask(device, { title: 'Single', dueDate: date });
      await setCompletion(device, { taskId, occurrenceDate: null, done: isSingleTaskDone });
      log.push({ date, status: isSingleTaskDone ? 'done' : 'open', isHabit: false });
    }
  }
  return { device, log, habitLog: log.filter((entry) => entry.isHabit), today: formatDay(days.length - 1) };
}

function assertOnRandomHistories(assertReplay: (replay: Awaited<ReturnType<typeof replayHistory>>) => Promise<void>) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => assertReplay(await replayHistory(history)));
  return fc.assert(property, { seed: 20270308, numRuns: 40 });
}

it('lists the occurrences of the day-by-day reference', () =>
  assertOnRandomHistories(async ({ device, habitLog, today }) => {
    const agenda = await loadAgenda(device, { startDate: formatDay(-7), endDate: today }, today);

    const occurrences = agenda.flatMap((day) => day.todos).filter((todo) => todo.occurrenceDate);
    expect(occurrences).toMatchObject(habitLog.map(({ date, status }) => ({ date, status })));
  }));

it('calculates the streaks of the day-by-day reference', () =>
  assertOnRandomHistories(async ({ device, habitLog, today }) => {
    const symbols = { done: 'x', skipped: '', open: ' ' };
    const counted = habitLog.filter(({ date, status }) => !(date === today && status === 'open'));
    const runs = counted
      .map(({ status }) => symbols[status])
      .join('')
      .split(' ')
      .map((run) => run.length);

    const { streaks } = await loadStats(device, 'week', today);

    expect(streaks).toMatchObject([{ currentStreak: runs.at(-1), bestStreak: Math.max(...runs) }]);
  }));

it('calculates the progress of the day-by-day reference in each period', () =>
  assertOnRandomHistories(async ({ device, log, today }) => {
    for (const [period, dayCount] of [
      ['week', 7],
      ['month', 30],
      ['all', 1000],
    ] as const) {
      const startDate = dayjs(today)
        .subtract(dayCount - 1, 'day')
        .format('YYYY-MM-DD');
      const due = log.filter(({ date, status }) => date >= startDate && status !== 'skipped');

      const { total } = await loadStats(device, period, today);

      expect(total).toEqual({ dueCount: due.length, doneCount: due.filter(({ status }) => status === 'done').length });
    }
  }));
