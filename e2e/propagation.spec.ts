import { buildTask } from '@dev/testing/builders';

import { expect, getButton, getTodoRow, openDetail } from './support/app';
import { dragBy } from './support/gestures';
import { test } from './support/syncedDevices';
import { getWidgetTitles, showWidgets, WIDGET_PARAMETERS } from './support/widget';

const ACTIONS = [
  { buttons: ['Move to tomorrow'], origin: 'swipe', recurrence: 'none' },
  { buttons: ['Delete'], origin: 'swipe', recurrence: 'none' },
  { buttons: ['Skip'], origin: 'swipe', recurrence: 'daily' },
  { buttons: ['Pause until…', 'Pause'], origin: 'detail', recurrence: 'daily' },
  { buttons: ['Stop repeating'], origin: 'detail', recurrence: 'daily' },
] as const;

for (const { buttons, origin, recurrence } of ACTIONS) {
  test(`"${buttons[0]}" reaches the widget of a second device`, async ({ openSyncedDevice }) => {
    const phone = await openSyncedDevice({
      records: [buildTask({ title: 'Run', recurrence, dueDate: recurrence === 'daily' ? '2027-03-01' : '2027-03-10' })],
    });
    const tablet = await openSyncedDevice({ parameters: WIDGET_PARAMETERS });
    await showWidgets(tablet);
    await expect(getWidgetTitles(tablet)).toHaveText(['Run']);

    if (origin === 'swipe') await dragBy(getTodoRow(phone, 'Run'), { x: -170 });
    else await openDetail(phone, 'Run');
    for (const button of buttons) await getButton(phone, button).tap();

    await expect(getWidgetTitles(tablet)).toHaveCount(0);
  });
}
