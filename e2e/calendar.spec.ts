import { expect, getButton, getOption, openApp, openNewEditor, openTab, test } from './support/app';
import { dragBy } from './support/gestures';

test('a swipe pages to the next month', async ({ page }) => {
  await openApp(page, { path: '/calendar' });

  await dragBy(page.getByTestId('month-grid'), { x: -150 });

  await expect(page.getByRole('heading', { name: 'April', exact: true })).toBeVisible();
});

test('with weeks from Sunday, March starts on 28 February in Calendar and the date sheet', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await getButton(page, 'Week starts on, Monday').tap();
  await getOption(page, 'Sunday').tap();
  const firstDay = getOption(page, /February|March/).first();

  await openTab(page, 'Calendar');
  await expect(firstDay).toHaveAccessibleName('Sunday, February 28');

  await openNewEditor(page);
  await getButton(page, 'Due date, Today').tap();
  await expect(firstDay).toHaveAccessibleName('Sunday, February 28');
});
