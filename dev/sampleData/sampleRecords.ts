import { range } from 'es-toolkit/math';
import seedrandom from 'seedrandom';

import { addDays, toIsoDate } from '@/domain/dates';
import { deriveOccurrenceId } from '@/domain/ids';
import { listOccurrenceDays } from '@/domain/recurrence';
import type { IsoDate } from '@/types/dates';
import type { DataRecord, OccurrenceStatus, Subtask, Task } from '@/types/records';

import {
  PAST_TITLES,
  SAMPLE_CATEGORIES,
  SAMPLE_HABITS,
  SAMPLE_TODOS,
  type SampleCategory,
  type SampleHabit,
  type SampleTodo,
} from './sampleContent';
import {
  buildCategory,
  buildOccurrences,
  buildSubtask,
  buildSubtaskOccurrence,
  buildTask,
  buildTimestamp,
} from '../testing/builders';

const HISTORY_DAY_COUNT = 92;

/** Ids derive from names, so that loading the sample twice creates no duplicates. */
function deriveSampleId(name: string): string {
  return deriveOccurrenceId('sample', name);
}

function buildTodoRecords(todo: SampleTodo, today: IsoDate): { task: Task; subtasks: Subtask[] } {
  const dueDate = todo.dayOffset === undefined ? null : addDays(today, todo.dayOffset);
  const task = buildTask({
    id: deriveSampleId(`${todo.title}/${todo.dayOffset}`),
    title: todo.title,
    notes: todo.notes ?? null,
    categoryId: todo.category ? deriveSampleId(todo.category) : null,
    dueDate,
    dueTime: todo.time ?? null,
    completedAt: todo.isDone && dueDate ? buildTimestamp(dueDate) : null,
    createdAt: buildTimestamp(addDays(today, Math.min(todo.dayOffset ?? 0, 0) - 2)),
  });
  const subtasks = (todo.subtasks ?? []).map((title, sortOrder) =>
    buildSubtask(task, { id: deriveSampleId(title), title, sortOrder, done: sortOrder < (todo.doneSubtaskCount ?? 0) }),
  );
  return { task, subtasks };
}

function buildHabitRecords(habit: SampleHabit, today: IsoDate): DataRecord[] {
  const random = seedrandom(habit.title);
  const { task: plainTask, subtasks } = buildTodoRecords({ ...habit, isDone: false }, today);
  const task: Task = { ...plainTask, recurrence: habit.weekdays ? 'weekly' : 'daily', weekdays: habit.weekdays ?? [] };
  const pastDays = listOccurrenceDays(task, {
    startDate: addDays(today, habit.dayOffset),
    endDate: addDays(today, -1),
  });

  const statuses: Record<IsoDate, OccurrenceStatus> = habit.isDone ? { [today]: 'done' } : {};
  for (const [index, day] of pastDays.reverse().entries()) {
    const chance = index < habit.streak ? 0 : random();
    if (index !== habit.streak && chance < 0.9) statuses[toIsoDate(day)] = chance < 0.86 ? 'done' : 'skipped';
  }
  const doneDates = Object.keys(statuses).filter((date) => statuses[date] === 'done');
  return [
    task,
    ...subtasks,
    ...buildOccurrences(task, statuses),
    ...subtasks.flatMap((subtask) => doneDates.map((date) => buildSubtaskOccurrence(subtask, date))),
  ];
}

function listPastTodos(): SampleTodo[] {
  const random = seedrandom('past');
  const todos = Object.entries(PAST_TITLES).flatMap(([category, titles]) =>
    titles.map((title) => ({ title, category: category as SampleCategory, isDone: true })),
  );
  return range(-HISTORY_DAY_COUNT, 0).flatMap((dayOffset) =>
    todos.filter(() => random() < 0.12).map((todo) => ({ ...todo, dayOffset })),
  );
}

/** Returns three months of use that ends on `today`. */
export function buildSampleRecords(today: IsoDate): DataRecord[] {
  const createdAt = buildTimestamp(addDays(today, -HISTORY_DAY_COUNT));
  return [
    ...Object.entries(SAMPLE_CATEGORIES).map(([name, colorHex], sortOrder) =>
      buildCategory({ id: deriveSampleId(name), name, colorHex, sortOrder, createdAt }),
    ),
    ...SAMPLE_HABITS.flatMap((habit) => buildHabitRecords(habit, today)),
    ...[...SAMPLE_TODOS, ...listPastTodos()].flatMap((todo) => {
      const { task, subtasks } = buildTodoRecords(todo, today);
      return [task, ...subtasks];
    }),
  ];
}
