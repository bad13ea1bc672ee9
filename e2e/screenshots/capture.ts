import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { listTextLayoutFindings } from './textLayout';
import { expect } from '../support/app';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
};

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Rules about the HTML document and keyboard focus, neither of which the phone app has. */
const BROWSER_ONLY_RULES = ['meta-viewport', 'scrollable-region-focusable', 'aria-hidden-focus'];
const ANIMATION_DURATION_MS = 800;

/**
 * Waits for `expectedText`, which identifies the state, and saves `screenshots/<name>-light.png` and `-dark.png`.
 * Asserts that the text fits and that both pass the accessibility rules.
 */
export async function captureState(page: Page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  expect.soft(await listTextLayoutFindings(page), name).toEqual([]);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(200);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
    expect.soft(findings, `${name}-${colorScheme}`).toEqual([]);
  }
}
