import { parseDatePhrase } from '.';

/** Wednesday 3 March 2027, 10:00 local time. */
const OPTIONS = { now: new Date(2027, 2, 3, 10, 0), weekStart: 1 };

describe('relative dates', () => {
  it.each([
    ['today', '2027-03-03'],
    ['tonight', '2027-03-03'],
    ['this afternoon', '2027-03-03'],
    ['tomorrow', '2027-03-04'],
    ['TMRW', '2027-03-04'],
    ['tomorrow morning', '2027-03-04'],
    ['the day after tomorrow', '2027-03-05'],
    ['Day After Tomorrow', '2027-03-05'],
    ['in 12 days', '2027-03-15'],
    ['in two days', '2027-03-05'],
    ["in 4 days' time", '2027-03-07'],
    ['in 3 weeks', '2027-03-24'],
    ['in a month', '2027-04-03'],
    ['2 weeks from now', '2027-03-17'],
  ])('reads "%s" as %s', (phrase, date) => {
    expect(parseDatePhrase(`renew passport ${phrase}`, OPTIONS)).toEqual({
      date,
      time: null,
      title: 'renew passport',
      recurrence: 'none',
      weekdays: [],
    });
  });

  it('clamps a month offset to the end of a shorter month', () => {
    const options = { now: new Date(2027, 0, 31), weekStart: 1 };

    expect(parseDatePhrase('renew in 1 month', options)?.date).toBe('2027-02-28');
  });

  it.each([
    [new Date(2027, 2, 13, 23, 30), '2027-03-14'],
    [new Date(2027, 8, 25, 23, 30), '2027-09-26'],
    [new Date(2027, 9, 31, 0, 30), '2027-11-01'],
  ])('counts calendar days across a daylight saving change (%#)', (now, expected) => {
    expect(parseDatePhrase('pack tomorrow', { now, weekStart: 1 })?.date).toBe(expected);
  });
});

describe('weekdays', () => {
  it.each([
    ['Friday', '2027-03-05'],
    ['tues', '2027-03-09'],
    ['sat', '2027-03-06'],
    ['on SUN', '2027-03-07'],
    ['this Friday', '2027-03-05'],
    ['this coming Monday', '2027-03-08'],
    ['next Friday', '2027-03-12'],
    ['Friday next week', '2027-03-12'],
    ['next week on Thu', '2027-03-11'],
  ])('reads "%s" as %s', (phrase, date) => {
    expect(parseDatePhrase(`haircut ${phrase}`, OPTIONS)).toMatchObject({ date, title: 'haircut' });
  });

  it.each(['haircut Wednesday', 'haircut Wednesday 10am'])('includes today for "%s"', (text) => {
    expect(parseDatePhrase(text, OPTIONS)?.date).toBe('2027-03-03');
  });

  it('excludes today when the stated time has passed', () => {
    expect(parseDatePhrase('haircut Wednesday 9:59am', OPTIONS)?.date).toBe('2027-03-10');
  });

  it.each([
    [1, '2027-03-14'],
    [6, '2027-03-07'],
    [7, '2027-03-07'],
  ])('resolves "next Sunday" with weekStart=%i to %s', (weekStart, expected) => {
    expect(parseDatePhrase('hike next Sunday', { ...OPTIONS, weekStart })?.date).toBe(expected);
  });
});

describe('calendar dates', () => {
  it.each([
    ['4/18', '2027-04-18'],
    ['04/18/28', '2028-04-18'],
    ['4/18/2026', '2026-04-18'],
    ['2027-11-02', '2027-11-02'],
    ['April 18', '2027-04-18'],
    ['Sept. 9th, 2028', '2028-09-09'],
    ['18 apr', '2027-04-18'],
    ['6 may', '2027-05-06'],
    ['the twenty-first of June', '2027-06-21'],
    ['June the 2nd', '2027-06-02'],
    ['Sat, Mar 20', '2027-03-20'],
    ['on the 15th', '2027-03-15'],
    ['on the 1st', '2027-04-01'],
    ['Friday 12th', '2027-03-12'],
    ['2/29', '2028-02-29'],
  ])('reads "%s" as %s', (phrase, date) => {
    expect(parseDatePhrase(`pay rent ${phrase}`, OPTIONS)).toMatchObject({ date, title: 'pay rent' });
  });

  it('keeps a date 31 days ago in the past', () => {
    expect(parseDatePhrase('invoice 1/31', OPTIONS)?.date).toBe('2027-01-31');
  });

  it('moves a date 32 days ago to next year', () => {
    expect(parseDatePhrase('invoice 1/30', OPTIONS)?.date).toBe('2028-01-30');
  });

  it('reads a recent December date in January as last year', () => {
    expect(parseDatePhrase('invoice 12/28', { now: new Date(2027, 0, 4), weekStart: 1 })?.date).toBe('2026-12-28');
  });

  it('skips a month that lacks the day', () => {
    expect(parseDatePhrase('invoice on the 31st', { now: new Date(2027, 3, 10), weekStart: 1 })?.date).toBe(
      '2027-05-31',
    );
  });
});
