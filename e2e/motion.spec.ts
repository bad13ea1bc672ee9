import { buildTask } from '@dev/testing/builders';

import { expect, getCheckbox, openApp, test } from './support/app';

for (const { reducedMotion, expectedCount } of [
  { reducedMotion: 'no-preference', expectedCount: 1 },
  { reducedMotion: 'reduce', expectedCount: 0 },
] as const) {
  test(`a check-off starts ${expectedCount} animations with reducedMotion=${reducedMotion}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, { records: [buildTask({ title: 'Pay rent' })] });
    const animationNames = await page.evaluateHandle(() => {
      const names: string[] = [];
      addEventListener('animationstart', (event) => names.push(event.animationName));
      return names;
    });

    await getCheckbox(page, 'Pay rent').tap();
    await expect(page.getByText('All done for today')).toBeVisible();

    expect(await animationNames.jsonValue()).toHaveLength(expectedCount);
  });
}
