import { captureState } from './capture';
import { getButton, getCheckbox, getField, getOption, openApp, openDetail, test } from '../support/app';
import { dragBy } from '../support/gestures';

const parameters = { data: 'sample' };

test('Editor, editing and discarding', async ({ page }) => {
  await openApp(page, { parameters });
  await openDetail(page, 'Prepare the roadmap review');
  await getButton(page, 'Edit').tap();
  await captureState(page, 'editor-editing', 'Edit to-do');
  await getField(page, 'Notes').fill('Bring the printed draft');
  await getButton(page, 'Close').tap();
  await captureState(page, 'editor-discard', 'Discard changes?');
});

test('Editor, validation messages', async ({ page }) => {
  await openApp(page, { path: '/editor' });
  await getOption(page, 'Weekly').tap();
  await getCheckbox(page, 'Wednesday').tap();
  await getButton(page, 'Add sub-task').tap();
  await getField(page, 'Sub-task 1').fill('Too long. '.repeat(21));
  await getButton(page, 'Save').tap();
  await captureState(page, 'editor-validation', 'Pick at least one day.');
  await getButton(page, 'Add sub-task').scrollIntoViewIfNeeded();
  await captureState(page, 'editor-validation-subtask', 'Shorten this to 200 characters.');
});

test('Editor, near the length limit', async ({ page }) => {
  await openApp(page, { path: '/editor' });
  await getField(page, 'Title').fill('Ask about the lease, the deposit and the keys. '.repeat(4));
  await captureState(page, 'editor-near-limit', /187.*200/);
});

test('Editor, category sheet', async ({ page }) => {
  await openApp(page, { path: '/editor', parameters });
  await getButton(page, 'Category, Uncategorized').tap();
  await captureState(page, 'editor-category-sheet', 'New category');
});

for (const clock of ['12', '24']) {
  test(`Editor, ${clock}-hour time sheet`, async ({ page }) => {
    await openApp(page, { path: '/editor', parameters: { clock } });
    await getButton(page, 'Time, None').tap();
    await captureState(page, `editor-time-sheet-${clock}`, 'Minute');
  });
}

test.describe('Categories', () => {
  test.beforeEach(({ page }) => openApp(page, { path: '/categories', parameters }));

  test('dragging', async ({ page }) => {
    await dragBy(getButton(page, 'Reorder Health'), { y: 76 }, () =>
      captureState(page, 'categories-dragging', 'Health'),
    );
  });

  test('editing, then invalid values', async ({ page }) => {
    await getButton(page, /^Health/).tap();
    await captureState(page, 'categories-editing', 'Edit category');
    await getField(page, 'Name').fill('Work');
    await getField(page, 'Custom color').fill('#12G');
    await getButton(page, 'Save').tap();
    await captureState(page, 'categories-invalid', 'You already have a category');
  });

  test('deleting', async ({ page }) => {
    await getButton(page, /^Home/).tap();
    await getButton(page, 'Delete category').tap();
    await captureState(page, 'categories-deleting', 'Delete “Home”?');
  });
});
