import { z } from 'zod';

import { MAX_CATEGORY_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { validationStrings } from '@/constants/strings/validation';
import type { IsoDate } from '@/types/dates';
import type { CategoryLabel } from '@/types/todos';

/** NUL and unpaired surrogates, which arrive through pasted text and which SQLite and UTF-8 cannot hold. */
export const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .max(maxLength, validationStrings.formatTooLong(maxLength));
}

/** Counts Unicode code points of the trimmed `text`, as the length limits do. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export const taskFormSchema = z
  .object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, validationStrings.titleRequired),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    categoryId: z.string().nullable(),
    dueDate: z.iso.date().nullable(),
    dueTime: z.iso.time({ precision: -1 }).nullable(),
    recurrence: z.enum(['none', 'daily', 'weekly']),
    weekdays: z.array(z.int().min(1).max(7)),
    /** A sub-task with an empty title is dropped on save. */
    subtasks: z.array(z.object({ id: z.string(), title: createTextSchema(MAX_TITLE_LENGTH) })),
  })
  .refine((form) => form.recurrence !== 'weekly' || form.weekdays.length > 0, {
    path: ['weekdays'],
    error: validationStrings.weekdayRequired,
  })
  .refine((form) => form.dueTime === null || form.dueDate !== null, {
    path: ['dueTime'],
    error: validationStrings.timeNeedsDate,
  });

export type TaskForm = z.infer<typeof taskFormSchema>;

export type CategoryForm = Pick<CategoryLabel, 'name' | 'colorHex'>;

/** Accepts `#RRGGBB` in any letter case, with or without the `#`. */
export const colorHexSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((text) => text.replace(/^#*/, '#'))
  .regex(/^#[0-9A-F]{6}$/, validationStrings.invalidColor);

/** `currentName` stays valid even if another category has it, because a sync can produce two equal names. */
export function createCategoryFormSchema(
  categories: readonly CategoryLabel[],
  currentName = '',
): z.ZodType<CategoryForm, CategoryForm> {
  const takenNames = new Set(categories.map((category) => category.name.toLowerCase()));
  takenNames.delete(currentName.toLowerCase());
  return z.object({
    name: createTextSchema(MAX_CATEGORY_NAME_LENGTH)
      .min(1, validationStrings.nameRequired)
      .refine((name) => !takenNames.has(name.toLowerCase()), validationStrings.nameTaken),
    colorHex: colorHexSchema,
  });
}

/** Returns `null` for a link parameter that is missing or is not a calendar date. */
export function parseDateParameter(parameter: unknown): IsoDate | null {
  return z.iso.date().safeParse(parameter).data ?? null;
}

/** Returns `null` for a link parameter that is not a record id. */
export function parseIdParameter(parameter: unknown): string | null {
  return z.guid().toLowerCase().safeParse(parameter).data ?? null;
}
