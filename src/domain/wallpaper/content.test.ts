import { colord } from 'colord';

import { PALETTE, UNCATEGORIZED } from '@/constants/palette';
import { WALLPAPER_COLORS } from '@/constants/wallpaper';
import type { TodoStatus } from '@/types/todos';
import { TODAY } from '@dev/testing/builders';

import { calculateContrast } from '../colors';
import { buildWallpaperContent, formatFooter, getTitleColor } from './content';

function buildContent(statuses: TodoStatus[]) {
  const todos = statuses.map((status, index) => ({
    key: String(index),
    title: `To-do ${index}`,
    category: UNCATEGORIZED,
    dueTime: null,
    status,
  }));
  return buildWallpaperContent(TODAY, todos);
}

describe('buildWallpaperContent', () => {
  it('omits done and skipped to-dos', () => {
    const { rows } = buildContent(['done', 'open', 'skipped', 'open']);

    expect(rows.map((row) => row.title)).toEqual(['To-do 1', 'To-do 3']);
  });

  it('keeps the first 8 open to-dos', () => {
    const { rows } = buildContent(Array(12).fill('open'));

    expect(rows.map((row) => row.key).join('')).toBe('01234567');
  });
});

describe('formatFooter', () => {
  it.each([
    { openCount: 0, expected: 'Nothing due today' },
    { openCount: 8, expected: null },
    { openCount: 9, expected: '+1 more' },
    { openCount: 1208, expected: '+1,200 more' },
  ])('returns $expected for $openCount open to-dos', ({ openCount, expected }) => {
    expect(formatFooter(buildContent(Array(openCount).fill('open')))).toBe(expected);
  });

  it('reports that every to-do is done', () => {
    expect(formatFooter(buildContent(['done', 'skipped']))).toBe('All done for today');
  });

  it('does not report a day with only skipped to-dos as done', () => {
    expect(formatFooter(buildContent(['skipped']))).toBe('Nothing due today');
  });
});

describe('getTitleColor', () => {
  it.each([...Object.values(PALETTE), UNCATEGORIZED.colorHex])('keeps the built-in color %s', (colorHex) => {
    expect(getTitleColor(colorHex)).toBe(colorHex);
  });

  it.each(['#000000', '#0A0A30', '#0000FF', '#400000', '#555555'])('raises the contrast of %s to 4.5', (colorHex) => {
    expect(calculateContrast(getTitleColor(colorHex), WALLPAPER_COLORS.panel)).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps the hue of a color that it lightens', () => {
    expect(colord(getTitleColor('#0A0A30')).hue()).toBe(240);
  });
});
