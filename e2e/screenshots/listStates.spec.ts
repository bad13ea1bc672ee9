import { PALETTE } from '@/constants/palette';
import { buildCategory, buildOccurrences, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';

import { captureState } from './capture';
import { expect, getButton, getCheckbox, getOption, getTodoRow, openApp, setWritesFailing, test } from '../support/app';
import { dragBy } from '../support/gestures';

const SAMPLE = { parameters: { data: 'sample' } };
const EMPTY_SCREENS = {
  'today-empty': '/',
  'calendar-empty-day': '/calendar',
  'stats-empty': '/stats',
  'search-empty': '/search',
  'categories-empty': '/categories',
  'detail-missing': '/task/missing',
  'unknown-route': '/no/such/route',
  about: '/about',
};

for (const [name, path] of Object.entries(EMPTY_SCREENS)) {
  test(name, async ({ page }) => {
    await openApp(page, { path });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureState(page, name);
  });
}

test('Launch, database error', async ({ page }) => {
  await openApp(page, { parameters: { fault: 'open' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'database-error');
});

test('Launch, unexpected error', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await page.evaluate(() => globalThis.dayhuePreview.setDatabaseFault('read'));
  await getButton(page, 'Search all to-dos').tap();
  await captureState(page, 'unexpected-error');
});

test('Today, all done, with colors close to the surfaces', async ({ page }) => {
  const categories = [
    buildCategory({ name: 'Snow', colorHex: '#FCFCFC' }),
    buildCategory({ name: 'Ink', colorHex: '#16171A', sortOrder: 1 }),
  ];
  const tasks = categories.map(({ id }) => buildTask({ categoryId: id, completedAt: buildTimestamp(TODAY) }));
  await openApp(page, { records: [...categories, ...tasks] });
  await captureState(page, 'today-all-done');
});

test('Today, a filter with no matches', async ({ page }) => {
  await openApp(page, SAMPLE);
  await getOption(page, 'Family').tap();
  await captureState(page, 'today-no-matches');
});

test('Today, 300 rows', async ({ page }) => {
  await openApp(page, {
    records: Array.from({ length: 300 }, (_, index) => buildTask({ title: `Label box ${index}` })),
  });
  await captureState(page, 'today-300-rows');
});

test('Today, a failed save', async ({ page }) => {
  await openApp(page, SAMPLE);
  await expect(getCheckbox(page, 'Gym')).toBeVisible();
  await setWritesFailing(page, true);
  await getCheckbox(page, 'Gym').tap();
  await captureState(page, 'today-failed-save');
});

test('Today, swipe actions', async ({ page }) => {
  await openApp(page, SAMPLE);
  await dragBy(getTodoRow(page, 'Prepare the roadmap review'), { x: -170 });
  await captureState(page, 'today-swipe');
});

test('Today, menu', async ({ page }) => {
  await openApp(page, SAMPLE);
  await getButton(page, 'More').tap();
  await captureState(page, 'today-menu');
});

test('Calendar, a six-week month with 12 categories on one day', async ({ page }) => {
  const categories = Object.entries(PALETTE).map(([name, colorHex], sortOrder) =>
    buildCategory({ name, colorHex, sortOrder }),
  );
  const tasks = categories.map(({ id, name }) =>
    buildTask({ title: `${name} paint`, categoryId: id, dueDate: '2027-05-12' }),
  );
  await openApp(page, { path: '/calendar', now: '2027-05-12T09:41', records: [...categories, ...tasks] });
  await captureState(page, 'calendar-six-weeks');
});

test('Calendar, a past day with missed and skipped rows', async ({ page }) => {
  const missed = buildTask({ title: 'Read', recurrence: 'daily', dueDate: '2027-03-01' });
  const skipped = buildTask({ title: 'Run', recurrence: 'daily', dueDate: '2027-03-01' });
  const records = [missed, skipped, ...buildOccurrences(skipped, { '2027-03-09': 'skipped' })];
  await openApp(page, { path: '/calendar', records });
  await getOption(page, /March 9/).tap();
  await captureState(page, 'calendar-past-day');
});

for (const [name, period] of Object.entries({ 'stats-30-days': '30 days', 'stats-all-time': 'All' })) {
  test(name, async ({ page }) => {
    await openApp(page, { ...SAMPLE, path: '/stats' });
    await getOption(page, period).tap();
    await captureState(page, name);
  });
}

test('Stats, nothing due and no repeating to-dos', async ({ page }) => {
  await openApp(page, { path: '/stats', records: [buildTask({ dueDate: null, completedAt: buildTimestamp(TODAY) })] });
  await captureState(page, 'stats-nothing-due');
});

test('Search, no results', async ({ page }) => {
  await openApp(page, { ...SAMPLE, path: '/search' });
  await page.getByRole('searchbox').fill('zeppelin');
  await captureState(page, 'search-no-results');
});

for (const [name, row] of Object.entries({ 'settings-week-start': /^Week/, 'settings-appearance': /^Appearance/ })) {
  test(name, async ({ page }) => {
    await openApp(page, { path: '/settings' });
    await getButton(page, row).tap();
    await captureState(page, name);
  });
}
