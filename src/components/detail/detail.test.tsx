import { screen } from 'expo-router/testing-library';

import { buildOccurrences, buildSubtask, buildTask } from '@dev/testing/builders';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const habit = buildTask({ title: 'Run', recurrence: 'daily', dueDate: '2027-03-07' });
const occurrences = buildOccurrences(habit, { '2027-03-07': 'done', '2027-03-09': 'done' });

it('completes the to-do with its last sub-task', async () => {
  const task = buildTask({ title: 'Pack' });
  await renderApp({ records: [task, buildSubtask(task, { title: 'Passport' })], url: `/task/${task.id}` });

  await pressControl('checkbox', 'Passport');

  expect(screen.getByRole('checkbox', { name: 'Pack' })).toBeChecked();
});

it('disables the checkbox of a future occurrence', async () => {
  await renderApp({ records: [habit], url: `/task/${habit.id}?date=2027-03-11` });

  expect(screen.getByRole('checkbox', { name: 'Run' })).toBeDisabled();
});

it('offers to undo a skip', async () => {
  await renderApp({ records: [habit], url: `/task/${habit.id}` });

  await pressControl('button', 'Skip this occurrence');

  expect(screen.getByRole('button', { name: 'Undo skip' })).toBeOnTheScreen();
});

it('goes back to Today after a cold start from a link', async () => {
  await renderApp({ records: [habit], url: `/task/${habit.id}` });

  await pressControl('button', 'Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it.each([
  { role: 'checkbox', name: 'Monday, March 8', expected: 'Current streak, 3' },
  { role: 'button', name: 'Skip, Monday, March 8', expected: 'Current streak, 2' },
] as const)('repairs the streak through the $role of a missed day in the history', async ({ role, name, expected }) => {
  await renderApp({ records: [habit, ...occurrences], url: `/history/${habit.id}` });

  await pressControl(role, name);

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});
