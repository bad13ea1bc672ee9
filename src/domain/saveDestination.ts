import { editorStrings } from '@/constants/strings/editor';
import type { IsoDate } from '@/types/dates';
import type { CategoryFilter, CategoryLabel } from '@/types/todos';

import { formatRelativeDate } from './dateFormat';
import { findNextOccurrence, hasOccurrenceOn } from './recurrence';
import { resolveCategory } from './todos';
import type { TaskForm } from './validation';

/** The list from which the user opened the Editor. */
export interface EditorOrigin {
  screen: 'today' | 'calendar';
  date: IsoDate;
  categoryFilter: CategoryFilter | undefined;
}

/** Returns the message that says where a new to-do went, or `null` if `origin` lists it. */
export function describeDestination(
  form: TaskForm,
  origin: EditorOrigin,
  { today, categories }: { today: IsoDate; categories: readonly CategoryLabel[] },
): string | null {
  const { dueDate, categoryId } = form;
  if (dueDate === null) return editorStrings.addedWithoutDate;

  const task = { ...form, previousSchedules: [], repeatEndDate: null, createdAt: today };
  const isDueOnOrigin = origin.screen === 'today' ? dueDate <= origin.date : dueDate === origin.date;
  const isOnOriginDate = form.recurrence === 'none' ? isDueOnOrigin : hasOccurrenceOn(task, origin.date);
  if (!isOnOriginDate) {
    return editorStrings.formatAddedTo(formatRelativeDate(findNextOccurrence(task, today) ?? dueDate, today));
  }
  const isFilteredOut = origin.categoryFilter && origin.categoryFilter.categoryId !== categoryId;
  return isFilteredOut ? editorStrings.formatAddedTo(resolveCategory(categories, categoryId).name) : null;
}
