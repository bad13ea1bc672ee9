import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { memoize } from 'es-toolkit/function';

import { PALETTE } from '@/constants/palette';
import type { CategoryLabel } from '@/types/todos';

extend([a11yPlugin]);

/** WCAG's minimum contrast for a graphic. */
const MIN_GRAPHIC_CONTRAST = 3;
/** Below this contrast a filled shape is hard to find on its background. */
const MIN_UNOUTLINED_CONTRAST = 1.8;

/** Neighbors in this order differ in hue, so the first categories are easy to tell apart. */
const SUGGESTED_COLORS = (
  ['Blue', 'Green', 'Orange', 'Violet', 'Pink', 'Teal', 'Gold', 'Red', 'Sky', 'Lime', 'Brown', 'Slate'] as const
).map((name) => PALETTE[name]);

/** A month grid asks for the same few pairs of colors hundreds of times. */
const getContrastCalculator = memoize((firstColor: string) =>
  memoize((secondColor: string) => colord(firstColor).contrast(secondColor)),
);

export function calculateContrast(firstColor: string, secondColor: string): number {
  return getContrastCalculator(firstColor)(secondColor);
}

/** Returns the color of a check mark on `fillColor`. */
export function getMarkColor(fillColor: string): string {
  return calculateContrast(fillColor, '#FFFFFF') >= MIN_GRAPHIC_CONTRAST ? '#FFFFFF' : '#000000';
}

export function needsOutline(color: string, backgroundColor: string): boolean {
  return calculateContrast(color, backgroundColor) < MIN_UNOUTLINED_CONTRAST;
}

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Returns a palette color that no category uses yet, if one remains. */
export function suggestCategoryColor(categories: readonly CategoryLabel[]): string {
  return SUGGESTED_COLORS.find((color) => categories.every(({ colorHex }) => colorHex !== color)) ?? PALETTE.Blue;
}
