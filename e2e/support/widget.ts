import type { Page } from '@playwright/test';

import type { WIDGET_FAMILIES } from '@dev/widget/families';

import { getButton, openApp } from './app';

type FamilyName = keyof typeof WIDGET_FAMILIES;

/** The `parameters` of `openApp` for a test that uses the replica, which is part of the dev panel. */
export const WIDGET_PARAMETERS = { panel: 'on' };

export function getWidget(page: Page, familyName: FamilyName = 'large') {
  return page.getByTestId(`widget-${familyName}`);
}

export function getWidgetTitles(page: Page, familyName?: FamilyName) {
  return getWidget(page, familyName).getByTestId('widget-title');
}

export async function showWidgets(page: Page) {
  await getButton(page, 'Open dev panel').tap();
}

/** Brings the app to the foreground. */
export async function returnToApp(page: Page) {
  await getButton(page, 'Close dev panel').tap();
}

/** Shows the widgets at the local time `now` while the app cannot start, so only the stored files drive them. */
export async function showWidgetsWithoutApp(page: Page, now?: string) {
  await openApp(page, { now, parameters: { ...WIDGET_PARAMETERS, fault: 'open' } });
  await showWidgets(page);
}

export async function checkOffInWidget(page: Page, title: string, familyName?: FamilyName) {
  await getWidget(page, familyName).getByRole('checkbox', { name: title }).tap();
}
