import { parseDatePhrase } from '.';

/** Wednesday 3 March 2027, 10:00 local time. */
const OPTIONS = { now: new Date(2027, 2, 3, 10, 0), weekStart: 1 };

describe('repeats', () => {
  it.each(['every day', 'Each Day', 'everyday', 'daily', 'every morning'])('reads "%s" as daily', (phrase) => {
    expect(parseDatePhrase(`stretch ${phrase}`, OPTIONS)).toEqual({
      date: null,
      time: null,
      title: 'stretch',
      recurrence: 'daily',
      weekdays: [],
    });
  });

  it.each([
    ['every Friday', [5]],
    ['every Mon and Thu', [1, 4]],
    ['every sun, wed, and mon', [1, 3, 7]],
    ['every Tue & Sat', [2, 6]],
    ['every Mon/Wed/Fri', [1, 3, 5]],
    ['every Tue-Thu', [2, 3, 4]],
    ['every Sat to Mon', [1, 6, 7]],
    ['every weekday', [1, 2, 3, 4, 5]],
    ['on weekends', [6, 7]],
    ['on Tuesdays and Fridays', [2, 5]],
    ['weekly on Monday', [1]],
  ])('reads "%s" as weekly on %j', (phrase, weekdays) => {
    expect(parseDatePhrase(`swim ${phrase}`, OPTIONS)).toEqual({
      date: null,
      time: null,
      title: 'swim',
      recurrence: 'weekly',
      weekdays,
    });
  });

  it("defaults a weekly repeat to today's weekday", () => {
    expect(parseDatePhrase('swim every week', OPTIONS)?.weekdays).toEqual([3]);
  });

  it("defaults a weekly repeat with a start date to that date's weekday", () => {
    expect(parseDatePhrase('swim every week from March 8', OPTIONS)?.weekdays).toEqual([1]);
  });

  it('combines a repeat with a time', () => {
    expect(parseDatePhrase('floss every night at 10', OPTIONS)).toMatchObject({ recurrence: 'daily', time: '22:00' });
  });

  it('combines a repeat with a start date', () => {
    expect(parseDatePhrase('floss every day starting tomorrow', OPTIONS)).toMatchObject({
      recurrence: 'daily',
      date: '2027-03-04',
      title: 'floss',
    });
  });

  it.each([
    'mow every other Friday',
    'mow every 3 days',
    'mow every day until Friday',
    'rent on the 1st of every month',
  ])('returns null for the unsupported repeat "%s"', (text) => {
    expect(parseDatePhrase(text, OPTIONS)).toBeNull();
  });
});
