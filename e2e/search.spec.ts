import { buildTask } from '@dev/testing/builders';

import { expect, getButton, getOption, getTodoRow, openApp, test } from './support/app';

test.describe('with the sample data', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { parameters: { data: 'sample' } });
    await getButton(page, 'Search all to-dos').tap();
  });

  test('the magnifier focuses the search field', async ({ page }) => {
    await expect(page.getByRole('searchbox')).toBeFocused();
  });

  test('a query finds a to-do by its sub-task', async ({ page }) => {
    await page.getByRole('searchbox').pressSequentially('TWO CÓATS');

    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await expect(getTodoRow(page, 'Repaint the hallway')).toBeVisible();
  });

  test('a chip narrows the query to its category', async ({ page }) => {
    await page.getByRole('searchbox').fill('hallway');

    await getOption(page, 'Work').tap();

    await expect(page.getByText('No matches')).toBeVisible();
  });
});

test('the menu opens All to-dos without focusing the search field', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'More').tap();

  await getButton(page, 'All to-dos').tap();

  await expect(page.getByRole('searchbox')).not.toBeFocused();
});

test('scrolling loads the rows after the first page', async ({ page }) => {
  const undatedTasks = Array.from({ length: 120 }, () => buildTask({ dueDate: null }));
  await openApp(page, { path: '/search', records: [...undatedTasks, buildTask({ title: 'Last row' })] });
  await page.getByRole('checkbox').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getTodoRow(page, 'Last row')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
