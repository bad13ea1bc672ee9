import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildCategory, buildOccurrences, buildSubtask, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { ignoreNextWarning } from '@dev/testing/console';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';

jest.mock('expo-haptics');

function listTitles() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

async function runRowAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('Today', () => {
  it('shows the empty state on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });

  it('announces the category, time, repeat, sub-task progress and streak of a row', async () => {
    const task = buildTask({ title: 'Stretch', recurrence: 'daily', dueDate: '2027-03-09', dueTime: '07:00' });
    await renderApp({ records: [task, buildSubtask(task), ...buildOccurrences(task, { '2027-03-09': 'done' })] });

    const name = 'Stretch, Uncategorized, 07:00, Daily, 0 of 1 sub-tasks done, Day 1';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('formats times with the 12-hour setting of the device', async () => {
    const getRegionalSettings = () => ({ weekStart: 7, uses24HourClock: false });
    await renderApp({ records: [buildTask({ dueTime: '15:00' })], adapters: { getRegionalSettings } });

    expect(screen.getByText('3:00 PM')).toBeOnTheScreen();
  });

  it('checks a box before the write finishes', async () => {
    await renderApp({ records: [buildTask()] });

    fireEvent.press(screen.getByRole('checkbox'));

    expect(screen.getByRole('checkbox')).toBeChecked();
    await advanceTime(1000);
  });

  it('gives a haptic for a check-off', async () => {
    await renderApp({ records: [buildTask({ title: 'Pay rent' })] });
    jest.mocked(impactAsync).mockClear();

    await pressControl('checkbox', 'Pay rent');

    expect(jest.mocked(impactAsync).mock.calls).toEqual([[ImpactFeedbackStyle.Medium]]);
  });

  it('restores the checkbox and shows a message when the write fails', async () => {
    ignoreNextWarning();
    const device = await renderApp({ records: [buildTask({ title: 'Pay rent' })] });
    device.setDatabaseFault('write');

    await pressControl('checkbox', 'Pay rent');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('says so when everything is done', async () => {
    await renderApp({ records: [buildTask({ completedAt: buildTimestamp(TODAY) })] });

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  it('lists only the category of the selected chip', async () => {
    const work = buildCategory({ name: 'Work' });
    await renderApp({ records: [work, buildTask({ title: 'Report', categoryId: work.id }), buildTask()] });

    await pressControl('radio', 'Work');

    expect(listTitles()).toEqual(['Report']);
  });

  it('presets the filtered category in the Editor', async () => {
    await renderApp({ records: [buildCategory({ name: 'Work' }), buildTask()] });
    await pressControl('radio', 'Work');

    await pressControl('button', 'Add a to-do');

    expect(screen.getByRole('button', { name: 'Category, Work' })).toBeOnTheScreen();
  });

  it.each([
    { todoCount: 12, segmentCount: 12 },
    { todoCount: 13, segmentCount: 1 },
  ])('draws $segmentCount progress segments for $todoCount to-dos of one category', async (example) => {
    await renderApp({ records: Array.from({ length: example.todoCount }, () => buildTask()) });

    expect(screen.getAllByTestId('progress-segment')).toHaveLength(example.segmentCount);
  });

  it('links to the undated to-dos', async () => {
    await renderApp({ records: [buildTask({ title: 'Sell the bike', dueDate: null })] });

    await pressControl('button', '1 to-do without a date');

    expect(listTitles()).toEqual(['Sell the bike']);
  });

  it('changes day at midnight', async () => {
    const device = await renderApp({ now: '2027-03-10T23:59:30', records: [buildTask()] });

    device.setNow('2027-03-11T00:00');
    await advanceTime(30_000);
    await advanceTime();

    expect(screen.getByText('Thursday, March 11')).toBeOnTheScreen();
    expect(screen.getByText('Overdue · Yesterday')).toBeOnTheScreen();
  });
});

describe('the accessibility actions of a row', () => {
  it.each([
    { recurrence: 'none', expectedLabels: ['Move to tomorrow', 'Delete'] },
    { recurrence: 'daily', expectedLabels: ['Skip', 'Delete'] },
  ] as const)('are $expectedLabels for recurrence $recurrence', async ({ recurrence, expectedLabels }) => {
    await renderApp({ records: [buildTask({ title: 'Run', recurrence })] });

    const { accessibilityActions } = screen.getByRole('button', { name: /^Run/ }).props;

    expect(accessibilityActions.map((action: { label: string }) => action.label)).toEqual(expectedLabels);
  });

  it.each([
    { actionName: 'move', recurrence: 'none' },
    { actionName: 'delete', recurrence: 'none' },
    { actionName: 'skip', recurrence: 'daily' },
  ] as const)('remove the row on $actionName until Undo is pressed', async ({ actionName, recurrence }) => {
    await renderApp({ records: [buildTask({ title: 'Run', recurrence })] });

    await runRowAction(/^Run/, actionName);
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();

    await pressControl('button', 'Undo');
    expect(listTitles()).toEqual(['Run']);
  });
});
