import { captureState, VIEWPORTS } from './capture';
import { getButton, getField, getOption, openApp, openDetail, openNewEditor, openTab, test } from '../support/app';

const TABS = [
  { tab: 'Today', text: 'Morning routine' },
  { tab: 'Calendar', text: '2027' },
  { tab: 'Stats', text: 'Completion rate' },
  { tab: 'Settings', text: 'Planning' },
] as const;

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(device, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => openApp(page, { parameters: { data: 'sample' } }));

    for (const { tab, text } of TABS) {
      test(tab, async ({ page }) => {
        await openTab(page, tab);
        await captureState(page, `${device}-${tab.toLowerCase()}`, text);
      });
    }

    test('Editor', async ({ page }) => {
      await openNewEditor(page);
      await getOption(page, 'Weekly').tap();
      await getButton(page, 'Add sub-task').tap();
      await getField(page, 'Sub-task 1').fill('Write the agenda');
      await getField(page, 'Title').fill('tomorrow 3pm meeting');
      await captureState(page, `${device}-editor`, 'Due Thu 15:00');
      await getButton(page, /^Start date/).tap();
      await captureState(page, `${device}-date-sheet`, 'March 2027');
    });

    test('Detail', async ({ page }) => {
      await openDetail(page, 'Morning routine');
      await captureState(page, `${device}-detail`, 'Current streak');
    });

    test('All to-dos', async ({ page }) => {
      await getButton(page, 'Search all to-dos').tap();
      await captureState(page, `${device}-search`, 'No date');
    });
  });
}
