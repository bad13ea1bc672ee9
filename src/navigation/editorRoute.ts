import { router } from 'expo-router';

import type { EditorOrigin } from '@/domain/saveDestination';
import { parseDateParameter, parseIdParameter } from '@/domain/validation';
import type { IsoDate } from '@/types/dates';

export type EditorParameters = {
  /** Present when an existing to-do is edited. */
  taskId?: string;
  from?: string;
  date?: string;
  category?: string;
};

const UNCATEGORIZED_PARAMETER = 'none';

/** Opens the Editor for a new to-do with the date and category of `origin`. */
export function openEditor({ screen, date, categoryFilter }: EditorOrigin): void {
  const category = categoryFilter && (categoryFilter.categoryId ?? UNCATEGORIZED_PARAMETER);
  router.navigate({ pathname: '/editor', params: { from: screen, date, category } satisfies EditorParameters });
}

export function parseEditorOrigin({ from, date, category }: EditorParameters, today: IsoDate): EditorOrigin {
  return {
    screen: from === 'calendar' ? 'calendar' : 'today',
    date: parseDateParameter(date) ?? today,
    categoryFilter: category ? { categoryId: parseIdParameter(category) } : undefined,
  };
}
