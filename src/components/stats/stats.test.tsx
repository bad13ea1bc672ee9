import { screen } from 'expo-router/testing-library';

import { buildCategory, buildOccurrences, buildTask, buildTimestamp } from '@dev/testing/builders';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const work = buildCategory({ name: 'Work' });
const oldTask = buildTask({ categoryId: work.id, dueDate: '2027-02-20', completedAt: buildTimestamp('2027-02-20') });

it('shows the empty state until something is completed', async () => {
  await renderApp({ url: '/stats', records: [buildTask()] });

  expect(screen.getByText('Complete a task to see stats')).toBeOnTheScreen();
});

it('shows a dash for a period with nothing due', async () => {
  await renderApp({ url: '/stats', records: [work, oldTask] });

  expect(screen.getByLabelText('Completion rate, —')).toBeOnTheScreen();
});

it('shows the progress of a category in the selected period', async () => {
  await renderApp({ url: '/stats', records: [work, oldTask, buildTask({ categoryId: work.id })] });

  await pressControl('radio', '30 days');

  expect(screen.getByLabelText('Work, 1 of 2 done')).toBeOnTheScreen();
});

it('shows the current and best streak of a repeating to-do', async () => {
  const habit = buildTask({ title: 'Run', recurrence: 'daily', dueDate: '2027-03-06' });
  const occurrences = buildOccurrences(habit, { '2027-03-06': 'done', '2027-03-07': 'done', '2027-03-09': 'done' });

  await renderApp({ url: '/stats', records: [habit, ...occurrences] });

  expect(screen.getByRole('button', { name: 'Run, Day 1, Best 2' })).toBeOnTheScreen();
});
