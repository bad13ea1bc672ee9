import { editorStrings } from '@/constants/strings/editor';
import type { IsoDate, Weekday } from '@/types/dates';

import { toLocalTime } from './clockTime';
import { formatDate, formatRepeat, formatShortDate, formatTime, isInComingWeek } from './dateFormat';
import { type DatePhrase, parseDatePhrase } from './datePhrase';
import { addDays, toLocalDate } from './dates';
import type { TaskForm } from './validation';

export interface Suggestion {
  label: string;
  /** What accepting the suggestion sets. */
  changes: Partial<TaskForm>;
}

interface SuggestionOptions {
  now: Date;
  weekStart: Weekday;
  uses24HourClock: boolean;
}

/** A time alone keeps the form's date, unless that is today or empty and the time has passed. */
function resolveDueDate(phrase: DatePhrase, formDate: IsoDate | null, now: Date): IsoDate {
  if (phrase.date) return phrase.date;
  const today = toLocalDate(now);
  const date = formDate ?? today;
  const hasTimePassed = phrase.time !== null && phrase.time < toLocalTime(now);
  return date === today && hasTimePassed ? addDays(today, 1) : date;
}

function formatDueDay(date: IsoDate, today: IsoDate): string {
  if (date === today) return editorStrings.dueToday;
  return editorStrings.formatDue(isInComingWeek(date, today) ? formatDate(date, 'ddd') : formatShortDate(date, today));
}

/** Returns the Editor's chip for the date phrase in `form.title`, or `null` if it has none. */
export function buildSuggestion(
  form: Pick<TaskForm, 'title' | 'dueDate' | 'recurrence'>,
  { now, weekStart, uses24HourClock }: SuggestionOptions,
): Suggestion | null {
  const phrase = parseDatePhrase(form.title, { now, weekStart });
  if (!phrase) return null;
  const { title, time, recurrence, weekdays } = phrase;
  // The date of a repeating form is its start, which a time alone does not concern.
  if (time && !phrase.date && recurrence === 'none' && form.recurrence !== 'none') {
    return { label: editorStrings.formatDue(formatTime(time, uses24HourClock)), changes: { title, dueTime: time } };
  }
  const dueDate = resolveDueDate(phrase, form.dueDate, now);
  const isRepeating = recurrence !== 'none';
  const dayLabel = isRepeating ? formatRepeat(phrase, weekStart) : formatDueDay(dueDate, toLocalDate(now));
  return {
    label: time ? `${dayLabel} ${formatTime(time, uses24HourClock)}` : dayLabel,
    changes: { title, dueDate, ...(time && { dueTime: time }), ...(isRepeating && { recurrence, weekdays }) },
  };
}
