import type { Page } from '@playwright/test';

import type { NotificationCenterState } from '@dev/standIns/notificationCenter';

import { getButton, getOption } from './app';

const STORAGE_KEY = 'dayhue.notifications';

/** Sets the system's notification settings for the first launch. Call it before `openApp`. */
export async function presetNotifications(page: Page, state: Partial<NotificationCenterState>) {
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value), {
    key: STORAGE_KEY,
    value: JSON.stringify({ state }),
  });
}

export function readNotificationState(page: Page): Promise<NotificationCenterState> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)!).state, STORAGE_KEY);
}

/** Returns "<title> <date> <time>" for each scheduled reminder, soonest first. */
export async function listScheduledReminders(page: Page) {
  const { scheduled } = await readNotificationState(page);
  return scheduled.map(({ title, date, dueTime }) => `${title} ${date} ${dueTime}`);
}

/** Presses a button of the first reminder in the dev panel. */
export async function respondToReminder(page: Page, action: 'Tap' | 'Done' | 'Cold start') {
  await getButton(page, 'Open dev panel').tap();
  await getButton(page.getByTestId(/-reminder$/).first(), action).tap();
  if (action !== 'Cold start') await getButton(page, 'Close dev panel').tap();
}

export async function toggleSystemSetting(page: Page, name: 'Deny notifications' | 'Deny exact alarms') {
  await getButton(page, 'Open dev panel').tap();
  await getOption(page, name).tap();
  await getButton(page, 'Close dev panel').tap();
}
