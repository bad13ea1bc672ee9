import { buildSubtasks, buildTask } from '@dev/testing/builders';

import {
  addTodo,
  expect,
  getButton,
  getField,
  getOption,
  getTodoRow,
  openApp,
  openDetail,
  openNewEditor,
  saveEditor,
  setWritesFailing,
  test,
} from './support/app';
import { dragBy } from './support/gestures';

test('titles in any script are unchanged after a restart', async ({ page }) => {
  const titles = [`"Quoted" & <b>it's</b>`, '🎉 Party 👩‍👩‍👧', '买牛奶', 'اشترِ الحليب'];
  await openApp(page);
  for (const title of titles) await addTodo(page, title);
  await expect(page).toHaveURL('/');

  await page.reload();

  for (const title of titles) await expect(page.getByText(title, { exact: true })).toBeVisible();
});

test('sub-tasks keep the order that they were dragged into', async ({ page }) => {
  const task = buildTask({ title: 'Pack' });
  await openApp(page, { records: [task, ...buildSubtasks(task, ['Shoes', 'Coat', 'Passport'])] });
  await openDetail(page, 'Pack');
  await getButton(page, 'Edit').tap();

  await dragBy(getButton(page, 'Reorder Sub-task 3'), { y: -110 });
  await expect(getField(page, 'Sub-task 1')).toHaveValue('Passport');
  await getButton(page, 'Remove sub-task 2').tap();
  await saveEditor(page);

  await expect(page.getByText(/^(Shoes|Coat|Passport)$/)).toHaveText(['Passport', 'Coat']);
});

test.describe('with a typed title', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openNewEditor(page);
    await getField(page, 'Title').fill('Call the bank');
  });

  test('a failed save keeps the text and can be repeated', async ({ page }) => {
    await setWritesFailing(page, true);
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText('Couldn’t save');

    await setWritesFailing(page, false);
    await saveEditor(page);

    await expect(getTodoRow(page, 'Call the bank')).toBeVisible();
  });

  test('Close asks first, and Keep editing keeps the text', async ({ page }) => {
    await getButton(page, 'Close').tap();
    await getButton(page, 'Keep editing').tap();

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getField(page, 'Title')).toHaveValue('Call the bank');
  });

  test('Discard saves nothing', async ({ page }) => {
    await getButton(page, 'Close').tap();
    await getButton(page, 'Discard').tap();

    await expect(page.getByText('Nothing due today')).toBeVisible();
  });

  test('the time sheet sets an exact minute', async ({ page }) => {
    await getButton(page, 'Time, None').tap();
    await getOption(page, 'Hour 17').tap();
    await getOption(page, 'Minute 45').tap();
    await getButton(page, 'One minute later').tap();
    await getButton(page, 'Done').tap();
    await saveEditor(page);

    await expect(getTodoRow(page, 'Call the bank')).toContainText('17:46');
  });

  test('a category created in the sheet is selected', async ({ page }) => {
    await getButton(page, 'Category, Uncategorized').tap();
    await getButton(page, 'New category').tap();
    await getField(page, 'Name').pressSequentially('Money');
    await getButton(page.getByRole('dialog'), 'Save').tap();

    await expect(getButton(page, 'Category, Money')).toBeVisible();
  });

  test('No date moves the to-do behind the last row of Today', async ({ page }) => {
    await getButton(page, 'Due date, Today').tap();
    await getOption(page, 'No date').tap();
    await getButton(page, 'Done').tap();
    await saveEditor(page);

    await getButton(page, '1 to-do without a date').tap();

    await expect(getTodoRow(page, 'Call the bank')).toBeVisible();
  });
});
