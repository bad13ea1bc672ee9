import type { DataRecord } from '@/types/records';
import { buildCategory, buildSubtask, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { createTestDevice } from '@dev/testing/testDevice';

import { type SearchRequest, searchTodos } from './search';

async function runSearch(records: DataRecord[], request: Partial<SearchRequest> = {}) {
  const device = await createTestDevice({ records });
  return searchTodos(device, { query: '', categoryFilter: undefined, today: TODAY, limit: 50, ...request });
}

async function findTitles(records: DataRecord[], request: Partial<SearchRequest>) {
  const { sections } = await runSearch(records, request);
  return sections.flatMap((section) => section.todos.map((todo) => todo.title));
}

it('puts each to-do in its section', async () => {
  const { sections } = await runSearch([
    buildTask({ title: 'completed', completedAt: buildTimestamp(TODAY) }),
    buildTask({ title: 'repeating', recurrence: 'daily' }),
    buildTask({ title: 'upcoming' }),
    buildTask({ title: 'overdue', dueDate: '2027-03-09' }),
    buildTask({ title: 'noDate', dueDate: null }),
    buildTask({ title: 'deleted', deleted: true }),
  ]);

  expect(sections).toMatchObject(
    ['noDate', 'overdue', 'upcoming', 'repeating', 'completed'].map((name) => ({
      section: name,
      todos: [{ title: name }],
    })),
  );
});

it.each([
  ['Café', 'CAFE'],
  ['cafe', 'café'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Καφές', 'ΚΑΦΕΣ'],
  ['Молоко', 'молоко'],
  ['买牛奶', '牛奶'],
  ['우유 사기', '우유'],
  ['Mom’s gift', "mom's"],
  ['Call the bank', 'bank  call'],
  ['50% off', '%'],
  ['file_name', '_'],
  ['Say "hi"', '"'],
])('finds only %j for the query %j', async (title, query) => {
  expect(await findTitles([buildTask({ title }), buildTask({ title: 'Other' })], { query })).toEqual([title]);
});

it('matches notes', async () => {
  expect(await findTitles([buildTask({ title: 'Trip', notes: 'Passport' })], { query: 'passport' })).toEqual(['Trip']);
});

it.each([
  { deleted: false, expected: ['Trip'] },
  { deleted: true, expected: [] },
])('returns $expected for a matching sub-task with deleted=$deleted', async ({ deleted, expected }) => {
  const task = buildTask({ title: 'Trip' });
  const subtask = buildSubtask(task, { title: 'Passport', deleted });

  expect(await findTitles([task, subtask], { query: 'passport' })).toEqual(expected);
});

it('lists the task of a deleted category under Uncategorized', async () => {
  const deleted = buildCategory({ deleted: true });
  const work = buildCategory();
  const records = [
    deleted,
    work,
    buildTask({ title: 'Orphan', categoryId: deleted.id }),
    buildTask({ categoryId: work.id }),
  ];

  expect(await findTitles(records, { categoryFilter: { categoryId: null } })).toEqual(['Orphan']);
});

it('returns at most `limit` rows and counts every match', async () => {
  const result = await runSearch([buildTask(), buildTask(), buildTask()], { limit: 2 });

  expect(result).toMatchObject({ hasMore: true, sections: [{ matchCount: 3, todos: { length: 2 } }] });
});
