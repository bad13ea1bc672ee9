import { parseDatePhrase } from '.';

/** Wednesday 3 March 2027, 10:00 local time. */
const OPTIONS = { now: new Date(2027, 2, 3, 10, 0), weekStart: 1 };

describe('a time alone', () => {
  it.each([
    ['4pm', '16:00'],
    ['at 4 PM', '16:00'],
    ['6:05 a.m.', '06:05'],
    ['4.45pm', '16:45'],
    ['445pm', '16:45'],
    ['four pm', '16:00'],
    ['12am', '00:00'],
    ['12:20pm', '12:20'],
    ['18:40', '18:40'],
    ['9:15', '09:15'],
    ['04:30', '04:30'],
    ['4:30', '16:30'],
    ["at 4 o'clock", '16:00'],
    ['@ noon', '12:00'],
    ['12 noon', '12:00'],
    ['at midnight', '00:00'],
  ])('reads "%s" as %s with no date', (phrase, time) => {
    expect(parseDatePhrase(`call the bank ${phrase}`, OPTIONS)).toMatchObject({
      date: null,
      time,
      title: 'call the bank',
    });
  });

  it.each(['call at 5', 'call 17pm', 'call 24:30', 'call 9:75', 'call at 4.45'])('returns null for "%s"', (text) => {
    expect(parseDatePhrase(text, OPTIONS)).toBeNull();
  });
});

describe('a time with a date', () => {
  it.each([
    ['tomorrow 3pm meeting', '2027-03-04', '15:00'],
    ['meeting at 8am on Friday', '2027-03-05', '08:00'],
    ['Friday meeting at 14:30', '2027-03-05', '14:30'],
    ['meeting March 9 - 7pm', '2027-03-09', '19:00'],
    ['sat 10:20 meeting', '2027-03-06', '10:20'],
    ['meeting tomorrow at 7', '2027-03-04', '19:00'],
    ['meeting tomorrow at 8', '2027-03-04', '08:00'],
  ])('reads "%s" as %s %s', (text, date, time) => {
    expect(parseDatePhrase(text, OPTIONS)).toMatchObject({ date, time, title: 'meeting' });
  });

  it.each([
    ['pack tonight at 9', '21:00'],
    ['pack tomorrow morning 5:30', '05:30'],
    ['pack at 8 in the evening', '20:00'],
  ])('takes AM or PM from the day part in "%s"', (text, time) => {
    expect(parseDatePhrase(text, OPTIONS)).toMatchObject({ time, title: 'pack' });
  });

  it('reads midnight as the last minute of the named day', () => {
    expect(parseDatePhrase('submit by midnight Friday', OPTIONS)).toMatchObject({ date: '2027-03-05', time: '23:59' });
  });

  it('moves a night time after midnight to the following date', () => {
    expect(parseDatePhrase('eclipse tonight at 1am', OPTIONS)).toMatchObject({ date: '2027-03-04', time: '01:00' });
  });

  it.each(['2-3pm', '2 to 3pm', '2pm - 3pm', 'from 2 pm until 3 pm'])('leaves the range "%s" in the title', (range) => {
    expect(parseDatePhrase(`workshop tomorrow ${range}`, OPTIONS)).toMatchObject({
      date: '2027-03-04',
      time: null,
      title: `workshop ${range}`,
    });
  });
});
