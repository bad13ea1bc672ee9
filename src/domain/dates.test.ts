import { setTimeZone } from '@dev/testing/timeZone';

import { addDays, addMonths, getMonthGridRange, getWeekday, listWeekdays, toLocalDate } from './dates';

it('starts the March grid on 28 February when weeks start on Sunday', () => {
  expect(getMonthGridRange('2027-03-15', 7)).toEqual({ startDate: '2027-02-28', endDate: '2027-04-03' });
});

it('covers a month that spans six weeks', () => {
  expect(getMonthGridRange('2027-05-01', 1)).toEqual({ startDate: '2027-04-26', endDate: '2027-06-06' });
});

it('lists weekdays from the week start', () => {
  expect(listWeekdays(6)).toEqual([6, 7, 1, 2, 3, 4, 5]);
});

it('finds the weekday of a date before 1970', () => {
  expect(getWeekday('1969-07-20')).toBe(7);
});

it('clamps to the end of a shorter month', () => {
  expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
});

it('adds one calendar day where daylight saving skips midnight', () => {
  setTimeZone('America/Santiago');

  expect(addDays('2027-09-04', 1)).toBe('2027-09-05');
});

it.each([
  ['Pacific/Auckland', '2027-03-02'],
  ['America/Los_Angeles', '2027-03-01'],
])('converts an instant to the local date of %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toLocalDate('2027-03-01T20:00:00.000Z')).toBe(expected);
});
