import type { ClockTime, DayNumber, IsoDate, Timestamp, Weekday } from './dates';
import type { OccurrenceStatus, Recurrence } from './records';

/** A category as screens show it. Uncategorized has the id `null`. */
export interface CategoryLabel {
  id: string | null;
  name: string;
  colorHex: string;
}

/** Selects one category. `undefined` in its place selects all. */
export interface CategoryFilter {
  categoryId: string | null;
}

/** Identifies what a checkbox completes: a non-repeating task, or one occurrence of a repeating task. */
export interface TodoTarget {
  taskId: string;
  occurrenceDate: IsoDate | null;
}

export type TodoStatus = OccurrenceStatus | 'open';

export interface TodoSubtask {
  id: string;
  title: string;
  done: boolean;
}

/** One row of a list: a non-repeating task, or a repeating task on one date. */
export interface Todo extends TodoTarget {
  /** Unique among all rows. */
  key: string;
  title: string;
  category: CategoryLabel;
  /** The occurrence date, or the due date of a non-repeating task. */
  date: IsoDate | null;
  dueTime: ClockTime | null;
  recurrence: Recurrence;
  weekdays: Weekday[];
  status: TodoStatus;
  subtasks: TodoSubtask[];
  /** The current streak where the row shows it, otherwise 0. */
  streak: number;
  repeatState: RepeatState;
  createdAt: Timestamp;
}

export type RepeatState = 'none' | 'notStarted' | 'active' | 'paused' | 'ended';

/** The resolved occurrences of one task. */
export interface History {
  doneDays: ReadonlySet<DayNumber>;
  skippedDays: ReadonlySet<DayNumber>;
}

export type TodoSection = 'noDate' | 'overdue' | 'upcoming' | 'repeating' | 'completed';
