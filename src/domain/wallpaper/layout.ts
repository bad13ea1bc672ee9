import { maxBy, minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Size, WallpaperContent, WallpaperRow } from '@/types/wallpaper';

import { calculateFitScale } from './geometry';

/** Fractions of the screen height. The clock and its widgets are above, and the shortcut buttons below. */
export const FREE_AREA = { top: 0.34, bottom: 0.86 } as const;

/** Lengths in panel units. */
export const PANEL = {
  width: 343,
  radius: 24,
  borderWidth: 1,
  padding: 16,
  headerHeight: 24,
  footerHeight: 18,
  columnGap: 10,
  barWidth: 4,
} as const;

export interface RowLayout extends WallpaperRow {
  /** A title that needs more lines ends in an ellipsis. */
  maxLineCount: number;
}

/** Lengths in panel units. */
interface Density {
  fontSize: number;
  lineHeight: number;
  rowGap: number;
}

export interface PanelLayout extends Density {
  /** Points per panel unit. */
  unit: number;
  rows: RowLayout[];
}

/** The smallest screen on which a panel unit is one point. */
const REFERENCE_SCREEN: Size = { width: 375, height: 640 };
const MAX_UNIT = 1.35;
const TIME_COLUMN_WIDTH = 66;

const PREFERRED_DENSITIES: Density[] = [
  { fontSize: 17, lineHeight: 22, rowGap: 13 },
  { fontSize: 16, lineHeight: 20, rowGap: 11 },
  { fontSize: 15, lineHeight: 19, rowGap: 9 },
];
const HIGHEST_DENSITY: Density = { fontSize: 14, lineHeight: 17, rowGap: 7 };

/** Average glyph widths in em. The narrow one allows for the space that word wrapping leaves unused. */
const GLYPH_WIDTH = { narrow: 0.56, wide: 1.1 };
/** CJK characters and emoji have this code point or a higher one. */
const FIRST_WIDE_CHARACTER = '\u2E80';

const PANEL_INSET = 2 * (PANEL.padding + PANEL.borderWidth);

/** Returns a fractional number of lines. */
function estimateLineCount({ title, dueTime }: WallpaperRow, fontSize: number): number {
  const columnWidth = PANEL.width - PANEL_INSET - PANEL.barWidth - PANEL.columnGap - (dueTime ? TIME_COLUMN_WIDTH : 0);
  const emWidth = sumBy([...title], (character) => GLYPH_WIDTH[character < FIRST_WIDE_CHARACTER ? 'narrow' : 'wide']);
  return (emWidth * fontSize) / columnWidth;
}

/**
 * Shares `lineCount` lines among `rows`. Rows that would be truncated gain lines evenly,
 * and spare lines go to the fullest rows, in case the estimate is too low.
 */
function allocateLines(rows: readonly WallpaperRow[], fontSize: number, lineCount: number): RowLayout[] {
  const shares = rows.map((row) => ({ row, estimate: estimateLineCount(row, fontSize), maxLineCount: 1 }));
  for (let allocatedCount = rows.length; allocatedCount < lineCount; allocatedCount++) {
    const truncatedShares = shares.filter((share) => share.maxLineCount < share.estimate);
    const recipient =
      minBy(truncatedShares, (share) => share.maxLineCount) ??
      maxBy(shares, (share) => share.estimate / share.maxLineCount);
    if (recipient) recipient.maxLineCount++;
  }
  return shares.map(({ row, maxLineCount }) => ({ ...row, maxLineCount }));
}

/** Returns the number of title lines that fit in a panel of `panelHeight` units. */
function countAvailableLines({ rows, overflowCount }: WallpaperContent, density: Density, panelHeight: number): number {
  const footerHeight = overflowCount > 0 ? density.rowGap + PANEL.footerHeight : 0;
  const fixedHeight = PANEL_INSET + PANEL.headerHeight + rows.length * density.rowGap + footerHeight;
  return Math.floor((panelHeight - fixedHeight) / density.lineHeight);
}

function countRequiredLines({ rows }: WallpaperContent, { fontSize }: Density): number {
  return sumBy(rows, (row) => Math.ceil(estimateLineCount(row, fontSize)));
}

/**
 * Chooses the largest text at which the titles are estimated to fit in `FREE_AREA`.
 * The line limits keep the panel inside that area however the text really wraps.
 */
export function calculatePanelLayout(screen: Size, content: WallpaperContent): PanelLayout {
  const unit = Math.min(calculateFitScale(REFERENCE_SCREEN, screen), MAX_UNIT);
  const maxHeight = (screen.height * (FREE_AREA.bottom - FREE_AREA.top)) / unit;
  const density =
    PREFERRED_DENSITIES.find(
      (candidate) => countRequiredLines(content, candidate) <= countAvailableLines(content, candidate, maxHeight),
    ) ?? HIGHEST_DENSITY;
  const rows = allocateLines(content.rows, density.fontSize, countAvailableLines(content, density, maxHeight));
  return { ...density, unit, rows };
}
