import type { Locator } from '@playwright/test';

const STEP_COUNT = 15;

/** Drags from the center of `locator`. */
export async function dragBy(locator: Locator, { x = 0, y = 0 }, onBeforeRelease?: () => Promise<void>) {
  const page = locator.page();
  await locator.hover();
  const box = (await locator.boundingBox())!;
  await page.mouse.down();
  // Gesture recognizers read the duration and speed of a movement, so it is paced like a finger's.
  await page.waitForTimeout(200);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await page.mouse.move(box.x + box.width / 2 + x * progress, box.y + box.height / 2 + y * progress);
    await page.waitForTimeout(16);
  }
  await onBeforeRelease?.();
  await page.mouse.up();
}
