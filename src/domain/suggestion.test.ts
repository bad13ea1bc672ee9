import { NOW, TODAY } from '@dev/testing/builders';

import { buildSuggestion } from './suggestion';

function suggestFor(title: string, dueDate: string | null = TODAY, recurrence: 'none' | 'daily' = 'none') {
  return buildSuggestion({ title, dueDate, recurrence }, { now: new Date(NOW), weekStart: 1, uses24HourClock: true });
}

it.each([
  ['tomorrow 3pm meeting', 'Due Thu 15:00'],
  ['pay rent in 6 days', 'Due Tue'],
  ['pay rent in 7 days', 'Due Mar 17'],
  ['lunch at noon', 'Due today 12:00'],
  ['swim every Mon and Thu', 'Mon, Thu'],
])('labels %j as %j', (title, expected) => {
  expect(suggestFor(title)?.label).toBe(expected);
});

it.each([
  { formDate: '2027-03-20', expected: '2027-03-20' },
  { formDate: TODAY, expected: '2027-03-11' },
  { formDate: null, expected: '2027-03-11' },
])('dates a time that has passed $expected when the form has $formDate', ({ formDate, expected }) => {
  expect(suggestFor('run at 7am', formDate)?.changes.dueDate).toBe(expected);
});

it('leaves the time and repeat of the form when the phrase names only a date', () => {
  expect(suggestFor('call Sam on Friday')?.changes).toEqual({ title: 'call Sam', dueDate: '2027-03-12' });
});

it('offers only the time for a repeating form', () => {
  expect(suggestFor('Gym 6pm', '2026-12-15', 'daily')).toEqual({
    label: 'Due 18:00',
    changes: { title: 'Gym', dueTime: '18:00' },
  });
});
