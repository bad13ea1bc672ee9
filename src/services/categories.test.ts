import { createId } from '@/domain/ids';
import { buildCategory, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

import { deleteCategory, loadCategoryLabels, loadCategorySummaries, saveCategory } from './categories';
import { undoChanges } from './writePath';

const work = buildCategory({ name: 'Work', sortOrder: 4 });
const task = buildTask({ categoryId: work.id });

it('adds a new category before Uncategorized', async () => {
  const device = await createTestDevice({ records: [work] });

  await saveCategory(device, createId(), { name: 'Home', colorHex: '#000000' });

  expect((await loadCategoryLabels(device)).map(({ name }) => name)).toEqual(['Work', 'Home', 'Uncategorized']);
});

it('counts all and open to-dos', async () => {
  const done = buildTask({ categoryId: work.id, completedAt: buildTimestamp(TODAY) });
  const device = await createTestDevice({ records: [work, task, done] });

  expect((await loadCategorySummaries(device))[0]).toMatchObject({ taskCount: 2, openCount: 1 });
});

it('shows kept tasks as Uncategorized without rewriting them', async () => {
  const device = await createTestDevice({ records: [work, task] });

  const changes = await deleteCategory(device, work.id, 'keep');

  expect(changes.map((change) => change.after.type)).toEqual(['category']);
  expect(await listTodosOn(device, TODAY)).toMatchObject([{ category: { name: 'Uncategorized' } }]);
});

it('deletes the tasks with their category', async () => {
  const device = await createTestDevice({ records: [work, task] });

  await deleteCategory(device, work.id, 'delete');

  expect(await listTodosOn(device, TODAY)).toEqual([]);
});

it('restores the category and its tasks on undo', async () => {
  const device = await createTestDevice({ records: [work, task] });

  await undoChanges(device, await deleteCategory(device, work.id, 'delete'));

  expect(await listTodosOn(device, TODAY)).toMatchObject([{ category: { name: 'Work' } }]);
});
