import { buildCategory, buildOccurrences, buildSubtask, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

import { deleteTask } from './tasks';
import { loadTrashPage, restoreTasks } from './trash';

const NO_SEARCH = { query: '', categoryFilter: undefined };

function buildDeletedTask(title: string, deletionDate = TODAY, categoryId: string | null = null) {
  return buildTask({ title, categoryId, deleted: true, updatedAt: buildTimestamp(deletionDate) });
}

describe('loadTrashPage', () => {
  it('returns the most recently deleted to-dos up to the limit, and counts all', async () => {
    const records = ['2027-03-02', '2027-03-03', '2027-03-01'].map((date) => buildDeletedTask(date, date));
    const device = await createTestDevice({ records: [...records, buildTask()] });

    expect(await loadTrashPage(device, NO_SEARCH, 2)).toMatchObject({
      todos: [{ title: '2027-03-03' }, { title: '2027-03-02' }],
      matchCount: 3,
    });
  });

  it.each([
    ['2027-02-20T12:00:00Z', 30],
    ['2027-03-01T12:00:00Z', 30],
    ['2027-03-02T12:00:00Z', 29],
    ['2027-03-31T11:59:59Z', 1],
    ['2027-05-01T12:00:00Z', 0],
  ])('at %s, leaves %i days for a deletion on 1 March at noon', async (now, remainingDayCount) => {
    const records = [buildTask({ deleted: true, updatedAt: '2027-03-01T12:00:00.000Z' })];
    const device = await createTestDevice({ now, records });

    expect((await loadTrashPage(device, NO_SEARCH, 1)).todos).toMatchObject([{ remainingDayCount }]);
  });

  it('filters by text and category', async () => {
    const home = buildCategory({ name: 'Home' });
    const tasks = [
      buildDeletedTask('Café table', TODAY, home.id),
      buildDeletedTask('Lamp', TODAY, home.id),
      buildDeletedTask('Café visit'),
    ];
    const device = await createTestDevice({ records: [home, ...tasks] });

    const page = await loadTrashPage(device, { query: 'cafe', categoryFilter: { categoryId: home.id } }, 10);

    expect(page).toMatchObject({ todos: [{ title: 'Café table' }], matchCount: 1, totalCount: 3 });
  });
});

describe('restoreTasks', () => {
  const habit = buildTask({ recurrence: 'daily', dueDate: '2027-03-09' });

  it('brings back the sub-tasks and the history', async () => {
    const history = buildOccurrences(habit, { '2027-03-09': 'done', [TODAY]: 'done' });
    const device = await createTestDevice({ records: [habit, buildSubtask(habit, { title: 'Neck' }), ...history] });
    await deleteTask(device, habit.id);

    await restoreTasks(device, [habit.id]);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ streak: 2, subtasks: [{ title: 'Neck' }] }]);
  });

  it('leaves out a sub-task that was deleted on its own', async () => {
    const device = await createTestDevice({ records: [habit, buildSubtask(habit, { deleted: true })] });
    await deleteTask(device, habit.id);

    await restoreTasks(device, [habit.id]);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ subtasks: [] }]);
  });
});
