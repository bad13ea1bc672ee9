import { buildTask } from '@dev/testing/builders';

import { toDayNumber } from './dates';
import { calculateBestStreak, calculateCurrentStreak } from './streaks';

/** Takes days of March 2027. */
function buildHistory(doneDays: number[], skippedDays: number[] = []) {
  const toDays = (days: number[]) => new Set(days.map((day) => toDayNumber('2027-03-01') + day - 1));
  return { doneDays: toDays(doneDays), skippedDays: toDays(skippedDays) };
}

const daily = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });

it('neither counts nor breaks on skipped occurrences', () => {
  expect(calculateCurrentStreak(daily, buildHistory([4], [1, 2, 3, 5, 6, 7]), '2027-03-07').length).toBe(1);
});

it.each([
  ['2027-03-07', 3],
  ['2027-03-08', 3],
  ['2027-03-09', 0],
])('counts only the due dates of a weekly task on %s', (today, expected) => {
  const weekly = buildTask({ recurrence: 'weekly', weekdays: [1, 3, 5], dueDate: '2027-03-01' });

  expect(calculateCurrentStreak(weekly, buildHistory([1, 3, 5]), today).length).toBe(expected);
});

it('finds the best streak before a miss', () => {
  expect(calculateBestStreak(daily, buildHistory([1, 2, 4, 6], [3]), '2027-03-07')).toBe(3);
});
