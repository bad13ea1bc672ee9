import { PALETTE } from '@/constants/palette';
import { buildCategory, buildOccurrences, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';

import { captureState } from './capture';
import { expect, getButton, getCheckbox, getOption, getTodoRow, openApp, setWritesFailing, test } from '../support/app';
import { dragBy } from '../support/gestures';

const SAMPLE = { parameters: { data: 'sample' } };
const EMPTY_SCREENS = [
  { name: 'today-empty', path: '/', text: 'Nothing due today' },
  { name: 'calendar-empty-day', path: '/calendar', text: 'Nothing planned' },
  { name: 'stats-empty', path: '/stats', text: 'Complete a task to see stats' },
  { name: 'search-empty', path: '/search', text: 'No to-dos yet' },
  { name: 'categories-empty', path: '/categories', text: 'Give your day some color' },
  { name: 'detail-missing', path: '/task/missing', text: 'This to-do is gone' },
  { name: 'unknown-route', path: '/no/such/route', text: 'This link leads nowhere' },
  { name: 'about', path: '/about', text: 'Our server stores no to-do' },
];

for (const { name, path, text } of EMPTY_SCREENS) {
  test(name, async ({ page }) => {
    await openApp(page, { path });
    await captureState(page, name, text);
  });
}

test('Launch, database error', async ({ page }) => {
  await openApp(page, { parameters: { fault: 'open' } });
  await captureState(page, 'database-error', 'Couldn’t open your to-dos');
});

test('Launch, unexpected error', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await page.evaluate(() => globalThis.dayhuePreview.setDatabaseFault('read'));
  await getButton(page, 'Search all to-dos').tap();
  await captureState(page, 'unexpected-error', 'Something went wrong');
});

test('Today, all done, with colors close to the surfaces', async ({ page }) => {
  const categories = [
    buildCategory({ name: 'Snow', colorHex: '#FCFCFC' }),
    buildCategory({ name: 'Ink', colorHex: '#16171A', sortOrder: 1 }),
  ];
  const tasks = categories.map(({ id }) => buildTask({ categoryId: id, completedAt: buildTimestamp(TODAY) }));
  await openApp(page, { records: [...categories, ...tasks] });
  await captureState(page, 'today-all-done', 'All done for today');
});

test('Today, a filter with no matches', async ({ page }) => {
  await openApp(page, SAMPLE);
  await getOption(page, 'Family').tap();
  await captureState(page, 'today-no-matches', 'Nothing in Family today');
});

test('Today, 300 rows', async ({ page }) => {
  await openApp(page, {
    records: Array.from({ length: 300 }, (_, index) => buildTask({ title: `Label box ${index}` })),
  });
  await captureState(page, 'today-300-rows', '300 left');
});

test('Today, a failed save', async ({ page }) => {
  await openApp(page, SAMPLE);
  await expect(getCheckbox(page, 'Gym')).toBeVisible();
  await setWritesFailing(page, true);
  await getCheckbox(page, 'Gym').tap();
  await captureState(page, 'today-failed-save', 'Couldn’t save that change');
});

test('Today, swipe actions', async ({ page }) => {
  await openApp(page, SAMPLE);
  await dragBy(getTodoRow(page, 'Prepare the roadmap review'), { x: -170 });
  await captureState(page, 'today-swipe', 'Delete');
});

test('Today, menu', async ({ page }) => {
  await openApp(page, SAMPLE);
  await getButton(page, 'More').tap();
  await captureState(page, 'today-menu', 'Make a wallpaper');
});

test('Calendar, a six-week month with 12 categories on one day', async ({ page }) => {
  const categories = Object.entries(PALETTE).map(([name, colorHex], sortOrder) =>
    buildCategory({ name, colorHex, sortOrder }),
  );
  const tasks = categories.map(({ id, name }) =>
    buildTask({ title: `${name} paint`, categoryId: id, dueDate: '2027-05-12' }),
  );
  await openApp(page, { path: '/calendar', now: '2027-05-12T09:41', records: [...categories, ...tasks] });
  await captureState(page, 'calendar-six-weeks', '12 to-dos');
});

test('Calendar, a past day with missed and skipped rows', async ({ page }) => {
  const missed = buildTask({ title: 'Read', recurrence: 'daily', dueDate: '2027-03-01' });
  const skipped = buildTask({ title: 'Run', recurrence: 'daily', dueDate: '2027-03-01' });
  const records = [missed, skipped, ...buildOccurrences(skipped, { '2027-03-09': 'skipped' })];
  await openApp(page, { path: '/calendar', records });
  await getOption(page, /March 9/).tap();
  await captureState(page, 'calendar-past-day', 'Missed');
});

for (const { name, period, firstAxisLabel } of [
  { name: 'stats-30-days', period: '30 days', firstAxisLabel: 'Feb 9' },
  { name: 'stats-all-time', period: 'All', firstAxisLabel: 'Dec' },
]) {
  test(name, async ({ page }) => {
    await openApp(page, { ...SAMPLE, path: '/stats' });
    await getOption(page, period).tap();
    await captureState(page, name, firstAxisLabel);
  });
}

test('Stats, nothing due and no repeating to-dos', async ({ page }) => {
  await openApp(page, { path: '/stats', records: [buildTask({ dueDate: null, completedAt: buildTimestamp(TODAY) })] });
  await captureState(page, 'stats-nothing-due', 'Nothing was due');
});

test('Search, no results', async ({ page }) => {
  await openApp(page, { ...SAMPLE, path: '/search' });
  await page.getByRole('searchbox').fill('zeppelin');
  await captureState(page, 'search-no-results', 'No matches');
});

for (const { name, row, option } of [
  { name: 'settings-week-start', row: /^Week/, option: 'Sunday' },
  { name: 'settings-appearance', row: /^Appearance/, option: 'Dark' },
]) {
  test(name, async ({ page }) => {
    await openApp(page, { path: '/settings' });
    await getButton(page, row).tap();
    await captureState(page, name, option);
  });
}
