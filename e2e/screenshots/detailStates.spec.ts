import { captureState } from './capture';
import { getButton, openApp, openDetail, test } from '../support/app';

/** Each state is reached by opening the sample to-do `title` and tapping `buttons` in order. */
const STATES = [
  { name: 'detail-single', title: 'Prepare the roadmap review', buttons: [] },
  { name: 'detail-completed', title: 'Book a meeting room', buttons: [] },
  { name: 'detail-overdue', title: 'Send last month’s invoices', buttons: [] },
  { name: 'detail-skipped', title: 'Gym', buttons: ['Skip this occurrence'] },
  { name: 'detail-pause-sheet', title: 'Gym', buttons: ['Pause until…'] },
  { name: 'detail-paused', title: 'Gym', buttons: ['Pause until…', 'Pause'] },
  { name: 'detail-ended', title: 'Gym', buttons: ['Stop repeating'] },
  { name: 'detail-history', title: 'Morning routine', buttons: ['See all'] },
  { name: 'detail-delete', title: 'Gym', buttons: ['Delete to-do'] },
];

for (const { name, title, buttons } of STATES) {
  test(name, async ({ page }) => {
    await openApp(page, { parameters: { data: 'sample' } });
    await openDetail(page, title);
    for (const button of buttons) await getButton(page, button).tap();
    await captureState(page, name);
  });
}
