import { MAX_OVERDUE_ROWS } from '@/constants/limits';
import { listDates } from '@/domain/dates';
import type { DataRecord } from '@/types/records';
import { buildCategory, buildOccurrences, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';
import { setTimeZone } from '@dev/testing/timeZone';

import { loadTodayAgenda } from './agenda';
import { setCompletion } from './completion';

async function listTodayTitles(records: DataRecord[], today = TODAY) {
  const { groups } = await loadTodayAgenda(await createTestDevice({ records }), today);
  return groups.flatMap((group) => group.todos.map((todo) => todo.title));
}

it('orders rows: overdue, by time, by creation, then done', async () => {
  const records = [
    buildTask({ title: 'done', dueTime: '06:00', completedAt: buildTimestamp(TODAY) }),
    buildTask({ title: 'newer', createdAt: buildTimestamp('2027-03-02') }),
    buildTask({ title: 'older', createdAt: buildTimestamp('2027-03-01') }),
    buildTask({ title: 'evening', dueTime: '18:00' }),
    buildTask({ title: 'morning', dueTime: '08:00' }),
    buildTask({ title: 'overdue', dueDate: '2027-03-09' }),
  ];

  expect(await listTodayTitles(records)).toEqual(['overdue', 'morning', 'evening', 'older', 'newer', 'done']);
});

it('orders groups by category, with Uncategorized last', async () => {
  const second = buildCategory({ sortOrder: 1 });
  const first = buildCategory({ sortOrder: 0 });
  const tasks = [
    buildTask({ title: 'uncategorized' }),
    buildTask({ title: 'second', categoryId: second.id }),
    buildTask({ title: 'first', categoryId: first.id }),
  ];

  expect(await listTodayTitles([second, first, ...tasks])).toEqual(['first', 'second', 'uncategorized']);
});

it.each([
  { today: TODAY, expected: ['late'] },
  { today: '2027-03-11', expected: [] },
])('lists an overdue task that was checked on 10 March as $expected on $today', async ({ today, expected }) => {
  const task = buildTask({ title: 'late', dueDate: '2027-03-01', completedAt: buildTimestamp(TODAY) });

  expect(await listTodayTitles([task], today)).toEqual(expected);
});

it('does not list missed occurrences as overdue', async () => {
  const task = buildTask({ recurrence: 'weekly', weekdays: [1], dueDate: '2027-03-01' });

  expect(await listTodayTitles([task])).toEqual([]);
});

it('limits the overdue rows and counts all of them', async () => {
  const records = Array.from({ length: MAX_OVERDUE_ROWS + 5 }, () => buildTask({ dueDate: '2027-03-01' }));

  const agenda = await loadTodayAgenda(await createTestDevice({ records }), TODAY);

  expect(agenda.groups[0]?.todos).toHaveLength(MAX_OVERDUE_ROWS);
  expect(agenda.overdueCount).toBe(MAX_OVERDUE_ROWS + 5);
});

it('counts a streak of more than a year', async () => {
  const task = buildTask({ recurrence: 'daily', dueDate: '2026-01-01' });
  const dates = listDates({ startDate: '2026-03-01', endDate: TODAY });
  const occurrences = buildOccurrences(task, Object.fromEntries(dates.map((date) => [date, 'done'])));
  const device = await createTestDevice({ records: [task, ...occurrences] });

  expect(await listTodosOn(device, TODAY)).toMatchObject([{ streak: 375 }]);
});

it('counts a streak across the start of daylight saving in Auckland', async () => {
  setTimeZone('Pacific/Auckland');
  const task = buildTask({ recurrence: 'daily', dueDate: '2027-09-25' });
  const device = await createTestDevice({ records: [task] });

  for (const date of ['2027-09-25', '2027-09-26', '2027-09-27']) {
    device.setNow(`${date}T00:30`);
    await setCompletion(device, { taskId: task.id, occurrenceDate: date, done: true });
  }

  expect(await listTodosOn(device, '2027-09-27')).toMatchObject([{ streak: 3 }]);
});
