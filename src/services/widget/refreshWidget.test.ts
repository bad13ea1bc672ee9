import { buildTask, NOW, TODAY } from '@dev/testing/builders';
import { createWidgetDevice, type WidgetDevice } from '@dev/testing/widgetDevice';
import { buildDayContent } from '@dev/widget/dayContent';

import { setCompletion } from '../completion';
import { applyWidgetIntents, refreshWidget } from './refreshWidget';

const INJECTED_ERROR = new Error('Injected container fault');
const firstTask = buildTask({ dueTime: '10:00' });
const secondTask = buildTask({ dueTime: '11:00' });
let device: WidgetDevice;

function recordTap({ id }: { id: string }) {
  device.widgetContainer.recordTap({ taskId: id, date: TODAY }, new Date(NOW));
}

function listDoneFlags() {
  const { items } = device.readSnapshot();
  return [firstTask, secondTask].map((task) => items.find((item) => item.taskId === task.id)?.done);
}

function failOnce(
  method: 'listIntentFiles' | 'readIntentFile' | 'writeSnapshot' | 'deleteIntentFile' | 'reloadWidgets',
) {
  jest.spyOn(device.widgetContainer, method).mockRejectedValueOnce(INJECTED_ERROR);
}

beforeEach(async () => {
  device = await createWidgetDevice({ records: [firstTask, secondTask] });
  await refreshWidget(device);
});

afterEach(() => jest.restoreAllMocks());

describe('refreshWidget', () => {
  it('reloads the widgets after the snapshot has replaced the intent files', async () => {
    recordTap(firstTask);
    const recordReload = jest.fn();
    device.widgetContainer.reloadWidgets = async () =>
      recordReload(listDoneFlags(), await device.widgetContainer.listIntentFiles());

    await refreshWidget(device);

    expect(recordReload).toHaveBeenCalledWith([true, false], []);
  });

  it('deletes an invalid intent file', async () => {
    device.widgetContainer.writeIntentFile('0-truncated.json', '{"formatVersion":');

    await refreshWidget(device);

    expect(await device.widgetContainer.listIntentFiles()).toEqual([]);
  });

  it('keeps a file that the widget has not renamed yet', async () => {
    device.widgetContainer.writeIntentFile('0-pending.tmp', '{"formatVersion":');

    await refreshWidget(device);

    expect(await device.widgetContainer.listIntentFiles()).toEqual(['0-pending.tmp']);
  });

  it('keeps an intent that arrives during the refresh', async () => {
    jest.spyOn(device.widgetContainer, 'writeSnapshot').mockImplementationOnce(async () => recordTap(firstTask));

    await refreshWidget(device);

    expect(await device.widgetContainer.listIntentFiles()).toHaveLength(1);
  });

  it('applies the other intents when one file cannot be read', async () => {
    recordTap(firstTask);
    recordTap(secondTask);
    failOnce('readIntentFile');

    await refreshWidget(device);

    expect(listDoneFlags()).toEqual([false, true]);
  });

  it('does not apply an intent again after the user unchecked its to-do', async () => {
    recordTap(firstTask);
    await applyWidgetIntents(device);
    // The clock stands still, so only the recorded id, and not the tap time, marks the intent as applied.
    await setCompletion(device, { taskId: firstTask.id, occurrenceDate: null, done: false });

    await refreshWidget(device);

    expect(listDoneFlags()).toEqual([false, false]);
  });
});

describe.each([
  { step: 'listing the intents', injectFault: () => failOnce('listIntentFiles') },
  { step: 'reading an intent', injectFault: () => failOnce('readIntentFile') },
  { step: 'the transaction', injectFault: () => device.setDatabaseFault('write') },
  { step: 'writing the snapshot', injectFault: () => failOnce('writeSnapshot') },
  { step: 'deleting an intent', injectFault: () => failOnce('deleteIntentFile') },
  { step: 'reloading the widgets', injectFault: () => failOnce('reloadWidgets') },
])('a refresh that stops at $step', ({ injectFault }) => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    recordTap(firstTask);
    recordTap(secondTask);
    injectFault();
    await refreshWidget(device);
    device.setDatabaseFault(null);
  });

  it('leaves the tapped to-dos checked in the widget', () => {
    expect(buildDayContent(device.widgetContainer.getFiles(), TODAY)?.openCount).toBe(0);
  });

  it('is completed by the next refresh', async () => {
    await refreshWidget(device);

    expect(listDoneFlags()).toEqual([true, true]);
    expect(await device.widgetContainer.listIntentFiles()).toEqual([]);
  });
});
