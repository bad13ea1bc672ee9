import { screen } from 'expo-router/testing-library';

import { buildCategory, buildTask, buildTimestamp } from '@dev/testing/builders';
import { ignoreNextWarning } from '@dev/testing/console';
import { pressControl, renderApp, typeText } from '@dev/testing/renderApp';

const home = buildCategory({ name: 'Home' });
const records = [
  home,
  buildTask({ title: 'Fix the lamp', categoryId: home.id, deleted: true, updatedAt: buildTimestamp('2027-03-08') }),
  buildTask({ title: 'Call Sam', deleted: true, updatedAt: buildTimestamp('2027-03-01') }),
];

function renderTrash() {
  return renderApp({ url: '/recently-deleted', records });
}

describe('Recently deleted', () => {
  it('has its count in Settings', async () => {
    await renderApp({ url: '/settings', records });

    expect(screen.getByRole('button', { name: 'Recently deleted, 2' })).toBeOnTheScreen();
  });

  it('shows the category and the days left of each to-do', async () => {
    await renderTrash();

    expect(screen.getByText('Home · 28 days left')).toBeOnTheScreen();
    expect(screen.getByText('Uncategorized · 21 days left')).toBeOnTheScreen();
  });

  it('is empty after Restore all', async () => {
    await renderTrash();

    await pressControl('button', 'Restore or erase all');
    await pressControl('button', 'Restore all');

    expect(screen.getByText('2 to-dos restored')).toBeOnTheScreen();
    expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
  });

  it('undoes a restore', async () => {
    await renderTrash();
    await pressControl('button', 'Restore Call Sam');

    await pressControl('button', 'Undo');

    expect(screen.getByText('Call Sam')).toBeOnTheScreen();
  });

  it('erases nothing when the confirmation is canceled', async () => {
    await renderTrash();
    await pressControl('button', 'Erase Call Sam now');

    await pressControl('button', 'Cancel');

    expect(screen.getByText('Call Sam')).toBeOnTheScreen();
  });

  it('applies Erase all to the listed category only', async () => {
    await renderTrash();
    await pressControl('radio', 'Home');

    await pressControl('button', 'Restore or erase all');
    await pressControl('button', 'Erase all');
    await pressControl('button', 'Erase now');
    await pressControl('radio', 'All');

    expect(screen.getByTestId('deleted-todo-row')).toHaveTextContent(/Call Sam/);
  });

  it('says so when a search has no matches', async () => {
    await renderTrash();

    await typeText('Search deleted to-dos', 'piano');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('keeps the row and shows a message when a restore fails', async () => {
    ignoreNextWarning();
    const device = await renderTrash();
    device.setDatabaseFault('write');

    await pressControl('button', 'Restore Call Sam');

    expect(screen.getByText('Call Sam')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});
