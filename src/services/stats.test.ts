import { calculateCompletionRate, type StatsPeriod } from '@/domain/stats';
import type { DataRecord } from '@/types/records';
import { buildOccurrences, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { createTestDevice } from '@dev/testing/testDevice';

import { loadStats } from './stats';

const completedAt = buildTimestamp(TODAY);

async function calculateStats(records: DataRecord[], period: StatsPeriod = 'week', today = TODAY) {
  return loadStats(await createTestDevice({ records }), period, today);
}

it('counts what is still open today against the rate', async () => {
  const records = [buildTask(), ...[1, 2, 3].map(() => buildTask({ completedAt }))];

  expect(calculateCompletionRate((await calculateStats(records)).total)).toBe(75);
});

it('excludes skipped occurrences', async () => {
  const task = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });
  const statuses = [1, 2, 3, 4, 5, 6, 7].map((day) => [`2027-03-0${day}`, day === 4 ? 'done' : 'skipped']);

  const stats = await calculateStats(
    [task, ...buildOccurrences(task, Object.fromEntries(statuses))],
    'week',
    '2027-03-07',
  );

  expect(calculateCompletionRate(stats.total)).toBe(100);
});

it('counts a late completion on its due date', async () => {
  const { chart } = await calculateStats([buildTask({ dueDate: '2027-03-04', completedAt })]);

  expect(chart.bars.map((bar) => bar.doneCount)).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

it('has no rate when only undated, deleted, earlier and future tasks exist', async () => {
  const stats = await calculateStats([
    buildTask({ dueDate: null, completedAt }),
    buildTask({ deleted: true }),
    buildTask({ dueDate: '2027-03-03' }),
    buildTask({ dueDate: '2027-03-11' }),
  ]);

  expect(calculateCompletionRate(stats.total)).toBeNull();
});

it('reports no completions until something is completed', async () => {
  expect((await calculateStats([buildTask()])).hasCompletions).toBe(false);
});

it.each([
  { dueDate: '2027-03-09', unit: 'day', barCount: 7 },
  { dueDate: '2026-12-15', unit: 'month', barCount: 4 },
  { dueDate: '2023-06-01', unit: 'year', barCount: 5 },
])('charts all time since $dueDate as $barCount bars by $unit', async ({ dueDate, unit, barCount }) => {
  const { chart } = await calculateStats([buildTask({ dueDate, completedAt })], 'all');

  expect(chart).toMatchObject({ unit, bars: { length: barCount } });
});
