import { buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';

import { toIsoDate } from './dates';
import { listOccurrenceDays, resolveOccurrenceDate } from './recurrence';

const FIRST_WEEK = { startDate: '2027-03-01', endDate: '2027-03-07' };

describe('listOccurrenceDays', () => {
  it('starts a daily task on its due date', () => {
    const task = buildTask({ recurrence: 'daily', dueDate: '2027-03-06' });

    expect(listOccurrenceDays(task, FIRST_WEEK).map(toIsoDate)).toEqual(['2027-03-06', '2027-03-07']);
  });

  it('starts a daily task without a due date on its creation date', () => {
    const task = buildTask({ recurrence: 'daily', dueDate: null, createdAt: buildTimestamp('2027-03-07') });

    expect(listOccurrenceDays(task, FIRST_WEEK).map(toIsoDate)).toEqual(['2027-03-07']);
  });

  it('repeats a weekly task on its weekdays only', () => {
    const task = buildTask({ recurrence: 'weekly', weekdays: [2, 7], dueDate: '2027-03-01' });

    expect(listOccurrenceDays(task, FIRST_WEEK).map(toIsoDate)).toEqual(['2027-03-02', '2027-03-07']);
  });
});

describe('resolveOccurrenceDate', () => {
  const mondays = buildTask({ recurrence: 'weekly', weekdays: [1], dueDate: '2027-03-01' });

  it('keeps a requested date on which the task repeats', () => {
    expect(resolveOccurrenceDate(mondays, '2027-03-01', TODAY)).toBe('2027-03-01');
  });

  it('selects the next occurrence otherwise', () => {
    expect(resolveOccurrenceDate(mondays, '2027-03-02', TODAY)).toBe('2027-03-15');
  });

  it('selects the last occurrence of an ended repeat', () => {
    expect(resolveOccurrenceDate({ ...mondays, repeatEndDate: '2027-03-09' }, null, TODAY)).toBe('2027-03-08');
  });

  it('selects no occurrence for a non-repeating task', () => {
    expect(resolveOccurrenceDate(buildTask(), TODAY, TODAY)).toBeNull();
  });
});
