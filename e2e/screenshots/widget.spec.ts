import type { Page } from '@playwright/test';

import { buildCategory, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';

import { captureState, VIEWPORTS } from './capture';
import { expect, openApp, test } from '../support/app';
import { getWidget, showWidgets, showWidgetsWithoutApp, WIDGET_PARAMETERS } from '../support/widget';

const LONG_TITLE =
  'Call the plumber about the kitchen tap, ask for a written quote that covers the dishwasher hose and the radiator ' +
  'in the hall, and find out whether they can come on Thursday before the school run starts';

async function captureWidgets(page: Page, name: string, expectedText: string) {
  await expect(getWidget(page)).toContainText(expectedText);
  await page.getByTestId('widget-replicas').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureState(page, `widget-${name}`, expectedText);
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`widget instructions, ${device}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { path: '/add-widget' });
    await captureState(page, `${device}-add-widget`, 'How to add it');
  });
}

test('widget with more rows than fit', async ({ page }) => {
  await openApp(page, { parameters: { ...WIDGET_PARAMETERS, data: 'sample' } });
  await showWidgets(page);
  await captureWidgets(page, 'overflow', 'left');
});

const paleCategory = buildCategory({ colorHex: '#FFFDE7' });
const doneTasks = Array.from({ length: 6 }, () => buildTask({ completedAt: buildTimestamp(TODAY) }));

for (const { name, records, expectedText } of [
  { name: 'nothing-due', records: [buildTask({ dueDate: '2027-03-09' })], expectedText: '1 overdue' },
  { name: 'all-done', records: doneTasks, expectedText: '6 of 6 today' },
  {
    name: 'long-title',
    records: [paleCategory, buildTask({ title: LONG_TITLE, categoryId: paleCategory.id }), buildTask()],
    expectedText: LONG_TITLE,
  },
]) {
  test(`widget state ${name}`, async ({ page }) => {
    await openApp(page, { records, parameters: WIDGET_PARAMETERS });
    await showWidgets(page);
    await captureWidgets(page, name, expectedText);
  });
}

test('widget without a current snapshot', async ({ page }) => {
  await showWidgetsWithoutApp(page);
  await captureWidgets(page, 'no-snapshot', 'Open Dayhue');
});
