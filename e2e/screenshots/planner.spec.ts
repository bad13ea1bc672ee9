import { captureState, VIEWPORTS } from './capture';
import { getButton, getField, getOption, openApp, openDetail, openNewEditor, openTab, test } from '../support/app';

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(device, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => openApp(page, { parameters: { data: 'sample' } }));

    for (const tab of ['Today', 'Calendar', 'Stats', 'Settings'] as const) {
      test(tab, async ({ page }) => {
        await openTab(page, tab);
        await captureState(page, `${device}-${tab.toLowerCase()}`);
      });
    }

    test('Editor', async ({ page }) => {
      await openNewEditor(page);
      await getOption(page, 'Weekly').tap();
      await getButton(page, 'Add sub-task').tap();
      await getField(page, 'Sub-task 1').fill('Write the agenda');
      await getField(page, 'Title').fill('tomorrow 3pm meeting');
      await captureState(page, `${device}-editor`);
      await getButton(page, /^Start date/).tap();
      await captureState(page, `${device}-date-sheet`);
    });

    test('Detail', async ({ page }) => {
      await openDetail(page, 'Morning routine');
      await captureState(page, `${device}-detail`);
    });

    test('All to-dos', async ({ page }) => {
      await getButton(page, 'Search all to-dos').tap();
      await captureState(page, `${device}-search`);
    });
  });
}
