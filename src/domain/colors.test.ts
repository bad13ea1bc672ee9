import { PALETTE } from '@/constants/palette';

import { getMarkColor, needsOutline, suggestCategoryColor } from './colors';

it.each([
  ['#FFF59D', '#000000'],
  [PALETTE.Blue, '#FFFFFF'],
])('draws a check mark on %s in %s', (fillColor, expected) => {
  expect(getMarkColor(fillColor)).toBe(expected);
});

it.each([
  ['#FAFAFA', '#FFFFFF', true],
  ['#101010', '#1E1F23', true],
  [PALETTE.Gold, '#FFFFFF', false],
])('decides whether %s on %s needs an outline', (color, background, expected) => {
  expect(needsOutline(color, background)).toBe(expected);
});

it('suggests a color that no category uses', () => {
  expect(suggestCategoryColor([{ id: 'a', name: 'Work', colorHex: PALETTE.Blue }])).toBe(PALETTE.Green);
});
