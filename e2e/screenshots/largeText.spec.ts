import { captureState } from './capture';
import { getButton, getOption, openApp, test } from '../support/app';

/** Each state is reached by opening `path` and tapping the controls named in `taps`. */
const STATES = [
  { name: 'today', path: '/', taps: [], text: 'Overdue' },
  { name: 'today-menu', path: '/', taps: ['More'], text: 'Make a wallpaper' },
  { name: 'today-no-matches', path: '/', taps: ['Family'], text: 'Show all' },
  { name: 'calendar', path: '/calendar', taps: [], text: '2027' },
  { name: 'stats', path: '/stats', taps: [], text: 'Completion rate' },
  { name: 'settings', path: '/settings', taps: [], text: 'Planning' },
  { name: 'editor', path: '/editor', taps: ['Weekly', 'Add sub-task'], text: 'Start date' },
  { name: 'date-sheet', path: '/editor', taps: [/^Due date/], text: 'March 2027' },
  { name: 'time-sheet', path: '/editor', taps: [/^Time/], text: 'Minute' },
  { name: 'detail-overdue', path: '/', taps: [/^Send last/], text: 'Was due' },
  { name: 'detail-habit', path: '/', taps: ['Health', /^Morning routine/], text: 'Current streak' },
  { name: 'detail-skipped', path: '/', taps: ['Health', /^Gym/, 'Skip this occurrence'], text: 'Skipped for this day' },
  { name: 'history', path: '/', taps: ['Health', /^Gym/, 'See all'], text: 'Due today' },
  { name: 'search', path: '/search', taps: [], text: 'No date' },
  { name: 'categories', path: '/categories', taps: [], text: 'Categories' },
  { name: 'category-sheet', path: '/categories', taps: [/^Health/], text: 'Edit category' },
  { name: 'wallpaper', path: '/wallpaper', taps: [], text: 'Save to Photos' },
  { name: 'reminders', path: '/reminders', taps: [], text: 'Remind me' },
  { name: 'add-widget', path: '/add-widget', taps: [], text: 'How to add it' },
  { name: 'backup', path: '/backup', taps: [], text: 'Export backup' },
  { name: 'about', path: '/about', taps: [], text: 'Our server stores no to-do' },
];

for (const { name, path, taps, text } of STATES) {
  test(`${name} at 200% text size`, async ({ page }) => {
    await openApp(page, { path, parameters: { data: 'sample', fontScale: '2' } });
    for (const control of taps) await getButton(page, control).or(getOption(page, control)).tap();
    await captureState(page, `large-text-${name}`, text);
  });
}
