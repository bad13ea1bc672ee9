import { createStore } from 'zustand/vanilla';

import type { ReminderNotification } from '@/types/reminders';

/** Holds a tapped notification until the navigator opens it. On a cold start the tap precedes the first render. */
export const pressedReminderStore = createStore<{ notification: ReminderNotification | null }>(() => ({
  notification: null,
}));
