import { buildCategory, buildTask } from '@dev/testing/builders';

import { expect, getButton, getField, getOption, getTodoRow, openApp, test } from './support/app';
import { dragBy } from './support/gestures';

const work = buildCategory({ name: 'Work', sortOrder: 0 });
const home = buildCategory({ name: 'Home', sortOrder: 1 });

test.beforeEach(({ page }) =>
  openApp(page, { path: '/categories', records: [work, home, buildTask({ title: 'Report', categoryId: work.id })] }),
);

test('a new category is listed last', async ({ page }) => {
  await getButton(page, 'New category').tap();
  await getField(page, 'Name').fill('Garden');
  await getOption(page, 'Lime').tap();
  await getButton(page, 'Save').tap();

  await expect(getButton(page, /open$/)).toContainText(['Work', 'Home', 'Garden']);
});

test('a custom color reaches the rows of its category', async ({ page }) => {
  await getButton(page, 'Work, 1 open').tap();
  await getField(page, 'Custom color').fill('123abc');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Back').tap();

  await expect(getTodoRow(page, 'Report').getByTestId('color-bar')).toHaveCSS('background-color', 'rgb(18, 58, 188)');
});

test('a name that another category has is refused', async ({ page }) => {
  await getButton(page, 'Work, 1 open').tap();
  await getField(page, 'Name').fill('home');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText('You already have a category with this name.');
});

test('a dragged order reaches the chips of Today', async ({ page }) => {
  await dragBy(getButton(page, 'Reorder Work'), { y: 70 });
  await expect(getButton(page, /open$/)).toContainText(['Home', 'Work']);

  await getButton(page, 'Back').tap();

  await expect(page.getByRole('radio')).toHaveText(['All', 'Home', 'Work', 'Uncategorized']);
});

test.describe('deleting a category', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Work, 1 open').tap();
    await getButton(page, 'Delete category').tap();
  });

  test('can move its to-dos to Uncategorized', async ({ page }) => {
    await getButton(page, 'Move it to Uncategorized').tap();
    await getButton(page, 'Back').tap();

    await expect(getButton(page, 'Report, Uncategorized')).toBeVisible();
  });

  test('with its to-dos can be undone', async ({ page }) => {
    await getButton(page, 'Delete it too').tap();
    await getButton(page, 'Back').tap();
    await expect(page.getByText('Nothing due today')).toBeVisible();

    await getButton(page, 'Undo').tap();

    await expect(getButton(page, 'Report, Work')).toBeVisible();
  });
});
