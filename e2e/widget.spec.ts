import type { Page } from '@playwright/test';

import { PALETTE } from '@/constants/palette';
import type { DataRecord } from '@/types/records';
import { buildCategory, buildSubtasks, buildTask } from '@dev/testing/builders';

import {
  addTodo,
  expect,
  getButton,
  getCheckbox,
  getField,
  getTodoRow,
  openApp,
  openDetail,
  openTab,
  test,
} from './support/app';
import { listScheduledReminders, presetNotifications } from './support/reminders';
import {
  checkOffInWidget,
  getWidget,
  getWidgetTitles,
  returnToApp,
  showWidgets,
  showWidgetsWithoutApp,
  WIDGET_PARAMETERS,
} from './support/widget';

async function openWidgets(page: Page, records: DataRecord[], now?: string) {
  await openApp(page, { now, records, parameters: WIDGET_PARAMETERS });
  await showWidgets(page);
  await expect(getWidgetTitles(page)).not.toHaveCount(0);
}

test('Today, Calendar and the widget show the same category color @check-2', async ({ page }) => {
  const expectedColor = 'rgb(31, 157, 85)';
  const category = buildCategory({ name: 'Work', colorHex: PALETTE.Green });
  const task = buildTask({ title: 'Send the report', categoryId: category.id });
  await openApp(page, { records: [category, task], parameters: WIDGET_PARAMETERS });

  await expect(getTodoRow(page, task.title).getByTestId('color-bar')).toHaveCSS('background-color', expectedColor);

  await openTab(page, 'Calendar');
  await expect(page.getByLabel(/March 10.*Work/).getByTestId('color-dot')).toHaveCSS('background-color', expectedColor);

  await showWidgets(page);
  await expect(getWidget(page).getByTestId('color-dot')).toHaveCSS('background-color', expectedColor);
});

test('checking both sub-tasks with the app closed completes them and their parent @check-8', async ({ page }) => {
  const task = buildTask({ title: 'Pack for the trip' });
  await openWidgets(page, [task, ...buildSubtasks(task, ['Passport', 'Charger'])]);
  await showWidgetsWithoutApp(page);

  await checkOffInWidget(page, 'Passport', 'medium');
  await checkOffInWidget(page, 'Charger', 'medium');
  await expect(getWidget(page, 'medium')).toContainText('All done');

  await openApp(page, { now: '2027-03-10T10:00' });
  await expect(getCheckbox(page, task.title)).toBeChecked();
  await openDetail(page, task.title);
  await expect(getCheckbox(page, 'Passport')).toBeChecked();
  await expect(getCheckbox(page, 'Charger')).toBeChecked();
});

test('the widget lists only the to-dos of today @check-9', async ({ page }) => {
  await openWidgets(page, [buildTask({ title: 'Pay rent' }), buildTask({ title: 'Call Sam', dueDate: '2027-03-11' })]);

  await expect(getWidgetTitles(page)).toHaveText(['Pay rent']);
});

test('an overdue to-do is counted in the header and not listed', async ({ page }) => {
  await openWidgets(page, [buildTask({ title: 'Pay rent' }), buildTask({ title: 'Call Sam', dueDate: '2027-03-09' })]);

  await expect(getWidget(page)).toContainText('1 left · 1 overdue');
  await expect(getWidgetTitles(page)).toHaveText(['Pay rent']);
});

test('a to-do saved in the Editor reaches the widget', async ({ page }) => {
  await openApp(page, { parameters: WIDGET_PARAMETERS });
  await addTodo(page, 'Water the plants');

  await showWidgets(page);

  await expect(getWidgetTitles(page)).toHaveText(['Water the plants']);
});

test('a tap is applied when the running app returns to the foreground', async ({ page }) => {
  await openWidgets(page, [buildTask({ title: 'Pay rent' })]);
  await checkOffInWidget(page, 'Pay rent');

  await returnToApp(page);

  await expect(getCheckbox(page, 'Pay rent')).toBeChecked();
});

test('a tap cancels the reminder with the app closed', async ({ page }) => {
  await presetNotifications(page, { permission: 'granted' });
  await openWidgets(page, [buildTask({ title: 'Pay rent', dueTime: '15:00' })]);
  await expect.poll(() => listScheduledReminders(page)).toHaveLength(1);
  await showWidgetsWithoutApp(page);

  await checkOffInWidget(page, 'Pay rent');

  await expect.poll(() => listScheduledReminders(page)).toEqual([]);
});

test('a checked daily to-do is open on the next day with the app closed', async ({ page }) => {
  const task = buildTask({ title: 'Stretch', recurrence: 'daily', dueDate: '2027-03-01' });
  await openApp(page, { now: '2027-03-01T09:00', records: [task], parameters: WIDGET_PARAMETERS });
  await getCheckbox(page, 'Stretch').tap();
  await showWidgets(page);
  await expect(getWidget(page)).toContainText('1 of 1 today');

  await showWidgetsWithoutApp(page, '2027-03-02T00:00');

  await expect(getWidgetTitles(page)).toHaveText(['Stretch']);
});

test('a title opens Detail from a cold start, and Back leads to Today', async ({ page }) => {
  await openWidgets(page, [buildTask({ title: 'Pay rent', notes: 'Reference 4417' })]);

  await getWidget(page).getByRole('link', { name: 'Pay rent' }).tap();
  await expect(page.getByText('Reference 4417')).toBeVisible();

  await getButton(page, 'Back').tap();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('the empty widget opens the Editor', async ({ page }) => {
  await openApp(page, { parameters: WIDGET_PARAMETERS });
  await showWidgets(page);

  await getWidget(page, 'small').getByRole('link', { name: 'Add a to-do' }).tap();

  await expect(getField(page, 'Title')).toBeVisible();
});

test('rows that do not fit become "+N more"', async ({ page }) => {
  const tasks = Array.from({ length: 10 }, (_, index) => buildTask({ title: `Errand ${index}` }));
  await openWidgets(page, tasks);

  await expect(getWidgetTitles(page, 'medium')).toHaveCount(4);
  await expect(getWidget(page, 'medium')).toContainText('+6 more');
});

test('a title of 200 characters fits the small widget', async ({ page }) => {
  await openWidgets(page, [buildTask({ title: 'Call the plumber now'.repeat(10) })]);

  const widgetBox = (await getWidget(page, 'small').boundingBox())!;
  const titleBox = (await getWidgetTitles(page, 'small').boundingBox())!;

  expect(titleBox.y + titleBox.height).toBeLessThan(widgetBox.y + widgetBox.height);
});
