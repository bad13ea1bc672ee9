import type { ClockTime, IsoDate } from '@/types/dates';
import type { Recurrence } from '@/types/records';

import { getLaterDate, getWeekday } from './dates';
import type { TaskForm } from './validation';

function getPresetDueDate(recurrence: Recurrence, form: TaskForm, initial: TaskForm, today: IsoDate): IsoDate | null {
  const wasRepeating = initial.recurrence !== 'none';
  if (recurrence === 'none') {
    const isStartPreset = form.dueDate === today && initial.dueDate !== null && initial.dueDate < today;
    if (wasRepeating) return today;
    return isStartPreset ? initial.dueDate : form.dueDate;
  }
  if (form.recurrence !== 'none') return form.dueDate;
  return wasRepeating ? initial.dueDate : getLaterDate(form.dueDate ?? today, today);
}

/** Turning a stored repeat off presets today. Turning a repeat on starts it no earlier than today, on that weekday. */
export function presetRecurrence(
  recurrence: Recurrence,
  form: TaskForm,
  initial: TaskForm,
  today: IsoDate,
): Partial<TaskForm> {
  const dueDate = getPresetDueDate(recurrence, form, initial, today);
  const firstWeekday = getWeekday(getLaterDate(dueDate ?? today, today));
  const weeklyDays = initial.weekdays.length > 0 ? initial.weekdays : [firstWeekday];
  return { recurrence, dueDate, weekdays: recurrence === 'weekly' ? weeklyDays : [] };
}

/** Removing the date also removes the time. */
export function presetDueDate(dueDate: IsoDate | null): Partial<TaskForm> {
  return dueDate ? { dueDate } : { dueDate, dueTime: null };
}

/** A time on an undated to-do presets today. */
export function presetDueTime(dueTime: ClockTime | null, form: TaskForm, today: IsoDate): Partial<TaskForm> {
  return dueTime ? { dueDate: form.dueDate ?? today, dueTime } : { dueTime };
}
