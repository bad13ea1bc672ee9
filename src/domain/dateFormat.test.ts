import { TODAY } from '@dev/testing/builders';

import { formatRelativeDate, formatRepeat, formatTime } from './dateFormat';

it.each([
  ['2027-03-08', 'Mar 8'],
  ['2027-03-09', 'Yesterday'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-16', 'Tuesday'],
  ['2027-03-17', 'Mar 17'],
  ['2028-03-10', 'Mar 10, 2028'],
])('formats the date %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

it.each([
  [[1], 'Every Monday'],
  [[1, 7], 'Sun, Mon'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[1, 2, 3, 4, 5, 6, 7], 'Daily'],
])('formats the weekdays %j of a week from Sunday as %s', (weekdays, expected) => {
  expect(formatRepeat({ recurrence: 'weekly', weekdays }, 7)).toBe(expected);
});
