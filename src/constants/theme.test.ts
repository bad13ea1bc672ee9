import { calculateContrast } from '@/domain/colors';

import { PALETTE } from './palette';
import { type ColorName, DARK_COLORS, LIGHT_COLORS } from './theme';

const TEXT_BACKGROUNDS: Partial<Record<ColorName, ColorName[]>> = {
  text: ['background', 'surface', 'controlBackground', 'raisedControl', 'primaryTint'],
  secondaryText: ['background', 'surface', 'controlBackground'],
  primary: ['background', 'surface', 'primaryTint'],
  onPrimary: ['primary', 'danger'],
  danger: ['background', 'surface', 'controlBackground', 'dangerTint'],
  success: ['surface', 'successTint'],
  streak: ['streakTint'],
  background: ['text'],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text as ColorName, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(PALETTE))('gives the swatch %s a contrast of 3 on the surface', (_swatch, colorHex) => {
    expect(calculateContrast(colorHex, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
