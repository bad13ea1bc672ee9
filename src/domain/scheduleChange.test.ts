import { buildTask, TODAY } from '@dev/testing/builders';

import { ALL_DATES, toIsoDate } from './dates';
import { getRepeatState, listOccurrenceDays } from './recurrence';
import { addOccurrenceDate, changeSchedule, endSchedule } from './scheduleChange';

const OPEN_TODAY = { today: TODAY, isTodayResolved: false };
const RESOLVED_TODAY = { today: TODAY, isTodayResolved: true };
const daily = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });
const MONDAYS = { recurrence: 'weekly' as const, weekdays: [1] };

describe('changeSchedule', () => {
  it('ends the old schedule yesterday and starts the new one today', () => {
    expect(changeSchedule(daily, MONDAYS, OPEN_TODAY)).toMatchObject({
      dueDate: TODAY,
      previousSchedules: [{ recurrence: 'daily', startDate: '2027-03-01', endDate: '2027-03-09' }],
    });
  });

  it('keeps a resolved today in the old schedule', () => {
    expect(changeSchedule(daily, MONDAYS, RESOLVED_TODAY)).toMatchObject({
      dueDate: '2027-03-11',
      previousSchedules: [{ endDate: TODAY }],
    });
  });

  it('drops an old schedule with an empty range', () => {
    expect(changeSchedule({ ...daily, dueDate: TODAY }, MONDAYS, OPEN_TODAY).previousSchedules).toEqual([]);
  });

  it('keeps a pause through a change of weekdays', () => {
    const paused = changeSchedule(daily, { dueDate: '2027-03-20' }, OPEN_TODAY);

    expect(changeSchedule(paused, MONDAYS, OPEN_TODAY).dueDate).toBe('2027-03-20');
  });

  it('keeps the history when repeat is turned off', () => {
    expect(changeSchedule(daily, { recurrence: 'none', dueDate: TODAY }, OPEN_TODAY).previousSchedules).toHaveLength(1);
  });

  it('starts no earlier than today when repeat is turned on for an overdue task', () => {
    const overdue = buildTask({ dueDate: '2027-03-01' });

    expect(changeSchedule(overdue, { recurrence: 'daily' }, OPEN_TODAY).dueDate).toBe(TODAY);
  });

  it('accepts a past start that the user picked', () => {
    expect(changeSchedule(daily, { dueDate: '2027-02-20' }, OPEN_TODAY)).toMatchObject({
      dueDate: '2027-02-20',
      previousSchedules: [],
    });
  });

  it('moves a picked start behind the previous schedule that it overlaps', () => {
    const paused = changeSchedule(daily, { dueDate: '2027-03-20' }, OPEN_TODAY);

    expect(changeSchedule(paused, { dueDate: '2027-03-05' }, OPEN_TODAY).dueDate).toBe(TODAY);
  });

  it('changes nothing when the request equals the schedule', () => {
    const weekly = buildTask({ recurrence: 'weekly', weekdays: [5, 1], dueDate: '2027-03-01' });

    expect(changeSchedule(weekly, { weekdays: [1, 5] }, OPEN_TODAY)).toEqual(weekly);
  });

  it('leaves a gap when an ended repeat starts again', () => {
    const ended = { ...daily, repeatEndDate: '2027-03-04' };

    expect(changeSchedule(ended, { dueDate: TODAY }, OPEN_TODAY)).toMatchObject({
      dueDate: TODAY,
      repeatEndDate: null,
      previousSchedules: [{ endDate: '2027-03-04' }],
    });
  });

  it.each([
    { changes: { dueDate: '2027-03-20' }, expected: 'paused' },
    { changes: MONDAYS, expected: 'active' },
  ])('gives the state $expected after $changes on a resolved day', ({ changes, expected }) => {
    expect(getRepeatState(changeSchedule(daily, changes, RESOLVED_TODAY), TODAY)).toBe(expected);
  });
});

describe('endSchedule', () => {
  it.each([
    { clock: OPEN_TODAY, expected: '2027-03-09' },
    { clock: RESOLVED_TODAY, expected: TODAY },
  ])('ends on $expected when isTodayResolved is $clock.isTodayResolved', ({ clock, expected }) => {
    expect(endSchedule(daily, clock).repeatEndDate).toBe(expected);
  });

  it('turns a repeat without history into a non-repeating task', () => {
    expect(endSchedule({ ...daily, dueDate: TODAY }, OPEN_TODAY)).toMatchObject({ recurrence: 'none', dueDate: TODAY });
  });
});

it('dates a stopped repeat without history on its first occurrence', () => {
  const fridays = buildTask({ recurrence: 'weekly', weekdays: [5], dueDate: '2027-03-08' });

  expect(endSchedule(fridays, OPEN_TODAY).dueDate).toBe('2027-03-12');
});

describe('addOccurrenceDate', () => {
  const paused = changeSchedule({ ...daily, ...MONDAYS }, { dueDate: '2027-03-20' }, OPEN_TODAY);
  const task = { ...paused, repeatEndDate: '2027-04-10' };
  const listDates = (scheduled: typeof task) => listOccurrenceDays(scheduled, ALL_DATES).map(toIsoDate);

  it.each(['2027-02-20', '2027-03-03', '2027-03-15', '2027-03-24', '2027-04-20'])(
    'adds %s and no other date',
    (date) => {
      expect(listDates(addOccurrenceDate(task, date))).toEqual([...listDates(task), date].sort());
    },
  );
});
