import { sumBy } from 'es-toolkit/math';

import { PALETTE } from '@/constants/palette';
import { TODAY } from '@dev/testing/builders';

import { calculatePanelLayout, FREE_AREA, PANEL } from './layout';

const PHONE = { width: 390, height: 844 };
const SCREENS = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  PHONE,
  { width: 344, height: 882 },
  { width: 820, height: 1180 },
  { width: 960, height: 600 },
];
const LONG_TITLE = 'x'.repeat(200);

function calculateLayout(titles: string[], screen = PHONE, overflowCount = 0) {
  const rows = titles.map((title, index) => ({ key: String(index), title, colorHex: PALETTE.Blue, dueTime: null }));
  return calculatePanelLayout(screen, { date: TODAY, rows, overflowCount, isAllDone: false });
}

describe('calculatePanelLayout', () => {
  it('uses the largest text for 8 short titles', () => {
    expect(calculateLayout(Array(8).fill('Gym')).fontSize).toBe(17);
  });

  it('shows two lines of each of 8 long titles in the smallest text', () => {
    const { fontSize, rows } = calculateLayout(Array(8).fill(LONG_TITLE), PHONE, 3);

    expect(fontSize).toBe(14);
    expect(Math.min(...rows.map((row) => row.maxLineCount))).toBe(2);
  });

  it('gives a long title the lines that short titles leave', () => {
    const { rows } = calculateLayout([LONG_TITLE, ...Array(7).fill('Gym')]);

    expect(rows[0]?.maxLineCount).toBeGreaterThanOrEqual(6);
  });

  it('gives CJK text more lines than Latin text of the same length', () => {
    const [latinRow, cjkRow] = calculateLayout(['x'.repeat(100), '字'.repeat(100)]).rows;

    expect(cjkRow!.maxLineCount).toBeGreaterThan(latinRow!.maxLineCount);
  });

  it('returns no rows for an empty list', () => {
    expect(calculateLayout([]).rows).toEqual([]);
  });

  it.each(SCREENS)('keeps a full panel inside the free area of $width by $height points', (screen) => {
    const { unit, lineHeight, rowGap, rows } = calculateLayout(Array(8).fill(LONG_TITLE), screen, 3);

    const rowsHeight = sumBy(rows, (row) => rowGap + row.maxLineCount * lineHeight);
    const frameHeight = 2 * (PANEL.padding + PANEL.borderWidth) + PANEL.headerHeight + rowGap + PANEL.footerHeight;
    expect((frameHeight + rowsHeight) * unit).toBeLessThanOrEqual(screen.height * (FREE_AREA.bottom - FREE_AREA.top));
    expect(PANEL.width * unit).toBeLessThan(screen.width);
  });
});
