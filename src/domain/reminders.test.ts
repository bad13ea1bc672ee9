import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import type { Task } from '@/types/records';
import { buildCategory, buildTask, buildTimestamp, NOW, TODAY } from '@dev/testing/builders';

import { addDays, listDates, toDayNumber } from './dates';
import { hasOccurrenceOn } from './recurrence';
import { buildReminderId, derivePendingReminders, isReminderValid, type ReminderSource } from './reminders';
import appContract from '../../fixtures/widget/app-contract.json';

function buildSource(fields: Partial<Task> = {}, doneDates: string[] = [], skippedDates: string[] = []) {
  return {
    task: buildTask({ dueTime: '15:00', ...fields }),
    history: { doneDays: new Set(doneDates.map(toDayNumber)), skippedDays: new Set(skippedDates.map(toDayNumber)) },
  };
}

function listReminderDates(...sources: ReminderSource[]) {
  return derivePendingReminders(sources, [], new Date(NOW)).map(({ date }) => date);
}

describe('buildReminderId', () => {
  it('matches the id that the native widgets cancel', () => {
    expect(buildReminderId(appContract.taskId, appContract.date)).toBe(appContract.reminderId);
  });
});

describe('derivePendingReminders', () => {
  it('gives a reminder the title, category and due time of its task', () => {
    const category = buildCategory({ name: 'Home', colorHex: '#E8690B' });
    const source = buildSource({ title: 'Pay rent', categoryId: category.id });
    const alertAt = new Date(`${TODAY}T15:00`).toISOString();

    expect(derivePendingReminders([source], [category], new Date(NOW))).toMatchObject([
      { title: 'Pay rent', categoryName: 'Home', colorHex: '#E8690B', alertAt },
    ]);
  });

  it.each<[string, Partial<Task>]>([
    ['has no time', { dueTime: null }],
    ['has no date', { dueDate: null }],
    ['is completed', { completedAt: buildTimestamp(TODAY) }],
    ['is deleted', { deleted: true }],
    ['is overdue', { dueDate: '2027-03-09' }],
    ['is due this minute', { dueTime: '09:41' }],
  ])('omits a task that %s', (_description, fields) => {
    expect(listReminderDates(buildSource(fields))).toEqual([]);
  });

  it('includes a task that is due years from now', () => {
    expect(listReminderDates(buildSource({ dueDate: '2035-01-01' }))).toEqual(['2035-01-01']);
  });

  it.each(['none', 'daily'] as const)('stops at the last storable date with recurrence=%s', (recurrence) => {
    expect(listReminderDates(buildSource({ recurrence, dueDate: '9999-12-31' }))).toEqual(['9999-12-31']);
  });

  it('starts a daily repeat tomorrow when its time has passed today', () => {
    expect(listReminderDates(buildSource({ recurrence: 'daily', dueTime: '07:00' }))[0]).toBe('2027-03-11');
  });

  it('follows the weekdays of a weekly repeat', () => {
    const dates = listReminderDates(buildSource({ recurrence: 'weekly', weekdays: [1, 5] }));

    expect(dates.slice(0, 3)).toEqual(['2027-03-12', '2027-03-15', '2027-03-19']);
  });

  it('omits done and skipped occurrences', () => {
    const dates = listReminderDates(buildSource({ recurrence: 'daily' }, [TODAY], ['2027-03-12']));

    expect(dates.slice(0, 2)).toEqual(['2027-03-11', '2027-03-13']);
  });

  it('ends with the repeat', () => {
    expect(listReminderDates(buildSource({ recurrence: 'daily', repeatEndDate: TODAY }))).toEqual([TODAY]);
  });

  it('equals the nearest 60 of a day-by-day expansion', () => {
    const anyDate = fc.integer({ min: -5, max: 20 }).map((dayCount) => addDays(TODAY, dayCount));
    const anyFields = fc.record({
      recurrence: fc.constantFrom('none', 'daily', 'weekly'),
      weekdays: fc.subarray(range(1, 8), { minLength: 1 }),
      dueDate: anyDate,
      dueTime: fc.constantFrom('00:00', '09:41', '09:42', '23:59'),
    });
    const anySource = fc.tuple(anyFields, fc.array(anyDate)).map(([fields, dates]) => buildSource(fields, dates));
    const dates = listDates({ startDate: TODAY, endDate: addDays(TODAY, 460) });
    const isOpenOn = ({ task, history }: ReminderSource, date: string) =>
      task.recurrence === 'none'
        ? task.dueDate === date
        : hasOccurrenceOn(task, date) && !history.doneDays.has(toDayNumber(date));

    const property = fc.property(fc.array(anySource, { maxLength: 6 }), (sources) => {
      const expectedIds = dates.flatMap((date) =>
        sources
          .filter((source) => isOpenOn(source, date) && `${date}T${source.task.dueTime}` > NOW)
          .sort((first, second) => first.task.dueTime!.localeCompare(second.task.dueTime!))
          .map(({ task }) => buildReminderId(task.id, date)),
      );

      expect(derivePendingReminders(sources, [], new Date(NOW)).map(({ id }) => id)).toEqual(expectedIds.slice(0, 60));
    });
    fc.assert(property, { seed: 6 });
  });
});

describe('isReminderValid', () => {
  const reminder = { date: '2027-03-09', dueTime: '15:00' };
  const dueDate = reminder.date;

  it('accepts a past reminder of an open task', () => {
    expect(isReminderValid(reminder, buildSource({ dueDate }))).toBe(true);
  });

  it.each([
    ['moved to another date', buildSource({ dueDate: TODAY })],
    ['moved to another time', buildSource({ dueDate, dueTime: '16:00' })],
    ['skipped', buildSource({ dueDate, recurrence: 'daily' }, [], [dueDate])],
  ])('rejects the reminder of a task that was %s', (_description, source) => {
    expect(isReminderValid(reminder, source)).toBe(false);
  });
});
