import { buildOccurrences, buildTask } from '@dev/testing/builders';

import {
  expect,
  getButton,
  getCheckbox,
  getOption,
  getTodoRow,
  openApp,
  openDetail,
  openTab,
  setClock,
  test,
} from './support/app';

const habit = buildTask({ title: 'Run', recurrence: 'daily', dueDate: '2027-03-08' });

test.beforeEach(({ page }) =>
  openApp(page, { records: [habit, ...buildOccurrences(habit, { '2027-03-08': 'done', '2027-03-09': 'done' })] }),
);

test.describe('a habit that is paused for a week', () => {
  test.beforeEach(async ({ page }) => {
    await openDetail(page, 'Run');
    await getButton(page, 'Pause until…').tap();
    await getButton(page, 'Pause').tap();
  });

  test('returns with its streak', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await expect(page.getByText('Nothing due today')).toBeVisible();

    await setClock(page, '2027-03-17T08:00');

    await expect(getTodoRow(page, 'Run')).toContainText('Day 2');
  });

  test('can resume early', async ({ page }) => {
    await getButton(page, 'Resume').tap();
    await getButton(page, 'Back').tap();

    await expect(getTodoRow(page, 'Run')).toContainText('Day 2');
  });
});

test('a stopped habit keeps its history in Calendar', async ({ page }) => {
  await openDetail(page, 'Run');
  await getButton(page, 'Stop repeating').tap();
  await getButton(page, 'Back').tap();

  await openTab(page, 'Calendar');

  await expect(getOption(page, /1 to-do/)).toHaveText(['8', '9']);
});

test('checking a forgotten day in Calendar repairs the streak', async ({ page }) => {
  await setClock(page, '2027-03-11T08:00');
  await expect(getTodoRow(page, 'Run')).not.toContainText('Day');

  await openTab(page, 'Calendar');
  await getOption(page, /March 10/).tap();
  await expect(getTodoRow(page, 'Run')).toContainText('Missed');
  await getCheckbox(page, 'Run').tap();
  await openTab(page, 'Today');

  await expect(getTodoRow(page, 'Run')).toContainText('Day 3');
});
