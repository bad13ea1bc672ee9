import { expect, getButton, getOption, getTodoRow, openApp, test } from './support/app';

test('the dark appearance survives a restart', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await getButton(page, 'Appearance, System').tap();
  await getOption(page, 'Dark').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(30, 31, 35)');
});

test('the dev panel loads sample data and resets it', async ({ page }) => {
  await openApp(page, { parameters: { panel: 'on' } });
  await getButton(page, 'Open dev panel').tap();

  await getButton(page, 'Load sample data').tap();
  await expect(getTodoRow(page, 'Morning routine')).toContainText('Day 12');

  await getButton(page, 'Reset').tap();
  await expect(page.getByText('Nothing due today')).toBeVisible();
});
