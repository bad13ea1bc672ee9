import { captureState } from './capture';
import { getButton, openApp, openDetail, test } from '../support/app';

/** Each state is reached by opening the sample to-do `title` and tapping `buttons` in order. */
const STATES = [
  { name: 'detail-single', title: 'Prepare the roadmap review', buttons: [], text: 'Sub-tasks' },
  { name: 'detail-completed', title: 'Book a meeting room', buttons: [], text: 'Completed' },
  { name: 'detail-overdue', title: 'Send last month’s invoices', buttons: [], text: 'Was due' },
  { name: 'detail-skipped', title: 'Gym', buttons: ['Skip this occurrence'], text: 'A skipped day' },
  { name: 'detail-pause-sheet', title: 'Gym', buttons: ['Pause until…'], text: 'It comes back' },
  { name: 'detail-paused', title: 'Gym', buttons: ['Pause until…', 'Pause'], text: 'Resume' },
  { name: 'detail-ended', title: 'Gym', buttons: ['Stop repeating'], text: 'No longer repeats' },
  { name: 'detail-history', title: 'Morning routine', buttons: ['See all'], text: 'Tuesday, March 9' },
  { name: 'detail-delete', title: 'Gym', buttons: ['Delete to-do'], text: 'Delete this to-do?' },
];

for (const { name, title, buttons, text } of STATES) {
  test(name, async ({ page }) => {
    await openApp(page, { parameters: { data: 'sample' } });
    await openDetail(page, title);
    for (const button of buttons) await getButton(page, button).tap();
    await captureState(page, name, text);
  });
}
