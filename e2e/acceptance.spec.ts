import { buildOccurrences, buildTask, buildTimestamp } from '@dev/testing/builders';

import {
  addTodo,
  expect,
  getButton,
  getCheckbox,
  getField,
  getOption,
  getTodoRow,
  openApp,
  openNewEditor,
  openTab,
  saveEditor,
  test,
} from './support/app';

test('a fresh install is empty @check-1', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Nothing due today')).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, 'Categories').tap();

  await expect(page.getByText('Uncategorized')).toBeVisible();
  await expect(page.getByText(/^\d+ open$/)).toHaveCount(1);
});

test('accepting the chip sets the date and time and cleans the title @check-3', async ({ page }) => {
  await openApp(page);
  await openNewEditor(page);

  await getField(page, 'Title').pressSequentially('tomorrow 3pm meeting');
  await getButton(page, 'Due Thu 15:00').tap();

  await expect(getField(page, 'Title')).toHaveValue('meeting');
  await saveEditor(page);
  await getButton(page, 'View').tap();
  await expect(page.getByText('Tomorrow, 15:00')).toBeVisible();
});

test('the day selected in Calendar becomes the due date @check-4', async ({ page }) => {
  await openApp(page, { path: '/calendar' });

  await getOption(page, 'Saturday, March 20').tap();
  await addTodo(page, 'Order the cake');

  await expect(getOption(page, /^Saturday, March 20, 1 to-do/)).toBeChecked();
  await expect(getTodoRow(page, 'Order the cake')).toBeVisible();
});

test('a to-do due yesterday is overdue in red on Today @check-5', async ({ page }) => {
  await openApp(page);
  await openNewEditor(page);
  await getField(page, 'Title').fill('Send the invoice');

  await getButton(page, 'Due date, Today').tap();
  await getOption(page, 'Tuesday, March 9').tap();
  await getButton(page, 'Done').tap();
  await saveEditor(page);

  const status = getTodoRow(page, 'Send the invoice').getByText('Overdue · Yesterday');
  await expect(status).toHaveCSS('color', 'rgb(201, 40, 30)');
});

test('the third day in a row shows Day 3 @check-6', async ({ page }) => {
  const task = buildTask({ title: 'Stretch', recurrence: 'daily', dueDate: '2027-03-08' });
  await openApp(page, { records: [task, ...buildOccurrences(task, { '2027-03-08': 'done', '2027-03-09': 'done' })] });

  await getCheckbox(page, 'Stretch').tap();

  await expect(getTodoRow(page, 'Stretch')).toContainText('Day 3');
});

test('a weekly to-do marks every Monday of next month @check-7', async ({ page }) => {
  await openApp(page);
  await openNewEditor(page);
  await getField(page, 'Title').fill('Plan the week');
  await getOption(page, 'Weekly').tap();
  await getCheckbox(page, 'Monday').tap();
  await getCheckbox(page, 'Wednesday').tap();
  await saveEditor(page);

  await openTab(page, 'Calendar');
  await getButton(page, 'Next month').tap();

  const markedDays = getOption(page, /April/).filter({ has: page.getByTestId('color-dot') });
  await expect(markedDays).toHaveText(['5', '12', '19', '26']);
});

test('three of four to-dos done in 7 days is 75% @check-12', async ({ page }) => {
  const doneTasks = ['2027-03-04', '2027-03-06', '2027-03-10'].map((dueDate) =>
    buildTask({ dueDate, completedAt: buildTimestamp(dueDate) }),
  );
  await openApp(page, { records: [...doneTasks, buildTask({ dueDate: '2027-03-08' })] });

  await openTab(page, 'Stats');

  await expect(getOption(page, '7 days')).toBeChecked();
  await expect(page.getByText('75%')).toBeVisible();
});
