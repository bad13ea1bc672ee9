import { act, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { buildTask, TODAY } from '@dev/testing/builders';
import { advanceTime, pressControl, renderApp, typeText } from '@dev/testing/renderApp';

const task = buildTask({ title: 'Pay rent' });
const DETAIL_LINK = `dayhue://task/${task.id}?date=${TODAY}`;

async function receiveLink(path: string) {
  act(() => void redirectSystemPath({ path, initial: false }));
  await advanceTime();
}

it.each([
  ['dayhue:///', 'Today'],
  ['dayhue://editor', 'New to-do'],
  [DETAIL_LINK, 'Pay rent'],
])('opens widget link %# while the app is running', async (path, expectedHeading) => {
  await renderApp({ url: '/settings', records: [task] });

  await receiveLink(path);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('closes an unchanged Editor before it opens Detail', async () => {
  await renderApp({ url: '/editor', records: [task] });

  await receiveLink(DETAIL_LINK);
  await pressControl('button', 'Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it.each(['dayhue:///', 'dayhue://editor', DETAIL_LINK])('keeps unsaved text on widget link %#', async (path) => {
  await renderApp({ url: `/editor?taskId=${task.id}`, records: [task] });
  await typeText('Title', 'Pay the rent');

  await receiveLink(path);
  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay the rent');
});
