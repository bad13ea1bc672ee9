import { colord } from 'colord';

import { todayStrings } from '@/constants/strings/today';
import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { MAX_WALLPAPER_ROWS, WALLPAPER_COLORS } from '@/constants/wallpaper';
import type { IsoDate } from '@/types/dates';
import type { Todo } from '@/types/todos';
import type { WallpaperContent } from '@/types/wallpaper';

import { calculateContrast } from '../colors';

type ListedTodo = Pick<Todo, 'key' | 'title' | 'category' | 'dueTime' | 'status'>;

/** WCAG's minimum contrast for text. */
const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.04;

/** Lists the first open to-dos of `todos`, in the given order. */
export function buildWallpaperContent(date: IsoDate, todos: readonly ListedTodo[]): WallpaperContent {
  const openTodos = todos.filter((todo) => todo.status === 'open');
  const rows = openTodos
    .slice(0, MAX_WALLPAPER_ROWS)
    .map(({ key, title, category, dueTime }) => ({ key, title, colorHex: category.colorHex, dueTime }));
  return {
    date,
    rows,
    overflowCount: openTodos.length - rows.length,
    isAllDone: rows.length === 0 && todos.some((todo) => todo.status === 'done'),
  };
}

/** Returns the line below the rows: the overflow count, the reason that there are no rows, or `null`. */
export function formatFooter({ rows, overflowCount, isAllDone }: WallpaperContent): string | null {
  if (overflowCount > 0) return wallpaperStrings.formatOverflow(overflowCount);
  if (isAllDone) return todayStrings.allDoneTitle;
  return rows.length === 0 ? todayStrings.emptyTitle : null;
}

/** Returns `colorHex`, or a lighter shade of its hue if it is too dark to read on the panel. */
export function getTitleColor(colorHex: string): string {
  let color = colorHex;
  for (let step = 1; calculateContrast(color, WALLPAPER_COLORS.panel) < MIN_TEXT_CONTRAST; step++) {
    color = colord(colorHex)
      .lighten(step * LIGHTNESS_STEP)
      .toHex();
  }
  return color;
}
