import type { Adapters } from '@/adapters/types';
import { reminderStrings } from '@/constants/strings/reminders';
import type { ReminderEvent, ReminderNotification } from '@/types/reminders';

import { openServiceContext, type ServiceContext } from './context';
import { completeReminder } from './reminders/completeReminder';
import { pressedReminderStore } from './reminders/pressedReminder';
import { reconcileReminders } from './reminders/reconcileReminders';
import { syncOnce } from './sync/syncOnce';
import { refreshWidget } from './widget/refreshWidget';

async function refreshWidgetAndReminders(context: ServiceContext): Promise<void> {
  await refreshWidget(context);
  await reconcileReminders(context);
}

/** Does the work of the change subscribers, which exist only while React is mounted. */
async function runBackgroundRefresh(adapters: Adapters): Promise<void> {
  const context = await openServiceContext(adapters);
  // The local work also runs first, because the operating system may suspend the app during a slow sync.
  await refreshWidgetAndReminders(context).catch(console.warn);
  await syncOnce(context);
  await refreshWidgetAndReminders(context);
}

async function handleDoneAction(adapters: Adapters, notification: ReminderNotification): Promise<void> {
  try {
    await completeReminder(await openServiceContext(adapters), notification);
  } catch (error) {
    console.warn(error);
    // The action has dismissed the notification, and there may be no screen for a message.
    return adapters.notifications.displayNotification({ ...notification, body: reminderStrings.doneFailed });
  }
  await runBackgroundRefresh(adapters);
}

async function handleReminderEvent(adapters: Adapters, { type, notification }: ReminderEvent): Promise<void> {
  switch (type) {
    case 'press':
      return pressedReminderStore.setState({ notification });
    case 'done':
      return handleDoneAction(adapters, notification);
    case 'delivery':
      return reconcileReminders(await openServiceContext(adapters));
  }
}

/** Registers the work that runs without React. The entry module calls it once, before it registers the root component. */
export function registerBackgroundHandlers(adapters: Adapters): void {
  adapters.notifications.setEventHandler((event) => handleReminderEvent(adapters, event).catch(console.warn));
  adapters.backgroundTasks.registerPeriodicTask(() => runBackgroundRefresh(adapters)).catch(console.warn);
}
