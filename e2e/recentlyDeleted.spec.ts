import { buildOccurrences, buildSubtask, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';

import { expect, getButton, getTodoRow, openApp, test } from './support/app';
import { deleteTodo, openRecentlyDeleted, returnToToday } from './support/backup';
import { getWidgetTitles, showWidgets, WIDGET_PARAMETERS } from './support/widget';

const PATH = '/recently-deleted';

function buildDeletedTasks(count: number) {
  const updatedAt = buildTimestamp(TODAY);
  return Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Box ${index + 1}`, deleted: true, updatedAt }),
  );
}

test('a deleted habit comes back with its sub-task and streak', async ({ page }) => {
  const habit = buildTask({ title: 'Stretch', recurrence: 'daily', dueDate: '2027-03-09' });
  await openApp(page, { records: [habit, buildSubtask(habit), ...buildOccurrences(habit, { '2027-03-09': 'done' })] });
  await deleteTodo(page, 'Stretch');

  await openRecentlyDeleted(page);
  await getButton(page, 'Restore Stretch').tap();
  await returnToToday(page);

  await expect(getTodoRow(page, 'Stretch')).toContainText(/0\/1.*Day 1/);
});

test('a restored to-do reaches the widget', async ({ page }) => {
  await openApp(page, { path: PATH, records: buildDeletedTasks(2), parameters: WIDGET_PARAMETERS });

  await getButton(page, 'Restore Box 1').tap();
  await showWidgets(page);

  await expect(getWidgetTitles(page)).toHaveText(['Box 1']);
});

test('Erase now removes only its own to-do', async ({ page }) => {
  await openApp(page, { path: PATH, records: buildDeletedTasks(2) });

  await getButton(page, 'Erase Box 1 now').tap();
  await getButton(page, 'Erase now').tap();

  await expect(page.getByTestId('deleted-todo-row')).toHaveText([/Box 2/]);
});

test('Erase all includes the rows that are not loaded', async ({ page }) => {
  await openApp(page, { path: PATH, records: buildDeletedTasks(300) });

  await getButton(page, 'Restore or erase all').tap();
  await getButton(page, 'Erase all').tap();
  await getButton(page.getByRole('dialog', { name: 'Erase 300 to-dos?' }), 'Erase now').tap();

  await expect(page.getByText('Nothing deleted lately')).toBeVisible();
});

test('a long list scrolls to its last row and renders only the rows near the screen', async ({ page }) => {
  await openApp(page, { path: PATH, records: buildDeletedTasks(300) });
  await page.getByText('Box 300').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getButton(page, 'Restore Box 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  expect(await page.getByTestId('deleted-todo-row').count()).toBeLessThan(60);
});

test('a to-do leaves the list after 30 days', async ({ page }) => {
  await openApp(page, { records: buildDeletedTasks(1) });

  await openApp(page, { path: PATH, now: '2027-04-10T09:00' });

  await expect(page.getByText('Nothing deleted lately')).toBeVisible();
});
