import { buildTask } from '@dev/testing/builders';

import {
  expect,
  getButton,
  getCheckbox,
  getOption,
  getTodoRow,
  openApp,
  openDetail,
  openTab,
  test,
} from './support/app';
import { dragBy } from './support/gestures';

test('a swipe moves a to-do to tomorrow with its time', async ({ page }) => {
  await openApp(page, { records: [buildTask({ title: 'Report', dueTime: '15:00' })] });

  await dragBy(getTodoRow(page, 'Report'), { x: -170 });
  await getButton(page, 'Move to tomorrow').tap();
  await openTab(page, 'Calendar');
  await getOption(page, /March 11, 1 to-do/).tap();

  await expect(getTodoRow(page, 'Report')).toContainText('15:00');
});

for (const action of ['Skip', 'Delete']) {
  test(`${action} from a swipe can be undone`, async ({ page }) => {
    await openApp(page, { records: [buildTask({ title: 'Run', recurrence: 'daily' })] });
    await dragBy(getTodoRow(page, 'Run'), { x: -170 });
    await getButton(page, action).tap();
    await expect(page.getByText('Nothing due today')).toBeVisible();

    await getButton(page, 'Undo').tap();

    await expect(getCheckbox(page, 'Run')).not.toBeChecked();
  });
}

test('the menu moves every overdue to-do to today', async ({ page }) => {
  await openApp(page, { records: [buildTask({ dueDate: '2027-03-01' }), buildTask({ dueDate: '2027-03-09' })] });

  await getButton(page, 'More').tap();
  await getButton(page, 'Move 2 overdue to-dos to today').tap();

  await expect(page.getByTestId('todo-row')).toHaveText(['Buy stamps', 'Buy stamps']);
});

test('Detail deletes after a confirmation', async ({ page }) => {
  await openApp(page, { records: [buildTask({ title: 'Report' })] });
  await openDetail(page, 'Report');

  await getButton(page, 'Delete to-do').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a link in the notes opens', async ({ page, baseURL }) => {
  await openApp(page, { records: [buildTask({ title: 'Report', notes: `See ${baseURL}/about.` })] });
  await openDetail(page, 'Report');

  await page.getByRole('link').tap();

  await expect(page).toHaveURL('/about');
});

test('a checked row moves to the end of its group', async ({ page }) => {
  await openApp(page, { records: [buildTask({ title: 'First', dueTime: '08:00' }), buildTask({ title: 'Second' })] });
  const getTop = async (title: string) => (await getTodoRow(page, title).boundingBox())!.y;

  await getCheckbox(page, 'First').tap();

  await expect.poll(async () => (await getTop('First')) - (await getTop('Second'))).toBeGreaterThan(0);
});

test('a list of 300 rows renders only those near the viewport', async ({ page }) => {
  await openApp(page, { records: Array.from({ length: 300 }, () => buildTask()) });

  await expect(page.getByText('300 left')).toBeVisible();

  expect(await page.getByTestId('todo-row').count()).toBeLessThan(40);
});
