import { screen, within } from 'expo-router/testing-library';

import { buildCategory, buildOccurrences, buildTask } from '@dev/testing/builders';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { setTimeZone } from '@dev/testing/timeZone';

it('announces the categories of a day', async () => {
  const work = buildCategory({ name: 'Work' });
  await renderApp({ url: '/calendar', records: [work, buildTask({ categoryId: work.id }), buildTask()] });

  const name = 'Wednesday, March 10, Today, 2 to-dos, Work, Uncategorized';
  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

it.each([
  { categoryCount: 8, dotCount: 8, overflowCount: 0 },
  { categoryCount: 12, dotCount: 7, overflowCount: 1 },
])('draws $dotCount dots for $categoryCount categories', async ({ categoryCount, dotCount, overflowCount }) => {
  const categories = Array.from({ length: categoryCount }, () => buildCategory());
  const tasks = categories.map(({ id }) => buildTask({ categoryId: id, dueDate: '2027-03-20' }));
  await renderApp({ url: '/calendar', records: [...categories, ...tasks] });

  const day = within(screen.getByRole('radio', { name: /March 20/ }));

  expect(day.getAllByTestId('color-dot')).toHaveLength(dotCount);
  expect(day.queryAllByTestId('dot-overflow')).toHaveLength(overflowCount);
});

it.each([
  { day: /March 8/, expected: 'Skipped' },
  { day: /March 9/, expected: 'Missed' },
])('labels a past occurrence as $expected', async ({ day, expected }) => {
  const habit = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });
  await renderApp({ url: '/calendar', records: [habit, ...buildOccurrences(habit, { '2027-03-08': 'skipped' })] });

  await pressControl('radio', day);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  { url: '/', expected: 'Overdue · Mar 1' },
  { url: '/search', expected: 'Overdue · Mar 1' },
  { url: '/task/due-on-monday', expected: 'Mar 1' },
  { url: '/editor?taskId=due-on-monday', expected: 'Mar 1' },
])('shows 2027-03-01 as 1 March on $url in Los Angeles', async ({ url, expected }) => {
  setTimeZone('America/Los_Angeles');

  await renderApp({ url, records: [buildTask({ id: 'due-on-monday', dueDate: '2027-03-01' })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('marks 2027-03-01 on Monday in Los Angeles', async () => {
  setTimeZone('America/Los_Angeles');

  await renderApp({ url: '/calendar', records: [buildTask({ dueDate: '2027-03-01' })] });

  expect(screen.getByRole('radio', { name: /^Monday, March 1, 1 to-do/ })).toBeOnTheScreen();
});
