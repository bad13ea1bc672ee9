import { setTimeZone } from '@dev/testing/timeZone';

import { resolveAlertTime } from './alertTime';

describe('resolveAlertTime', () => {
  it.each([
    ['Europe/Berlin', '2027-03-01T08:00:00.000Z'],
    ['America/Los_Angeles', '2027-03-01T17:00:00.000Z'],
    ['Pacific/Auckland', '2027-02-28T20:00:00.000Z'],
  ])('keeps the wall-clock time in %s', (timeZone, expected) => {
    setTimeZone(timeZone);

    expect(resolveAlertTime('2027-03-01', '09:00').toISOString()).toBe(expected);
  });

  it.each([
    ['Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T03:00+02:00'],
    ['America/New_York', '2027-03-14', '02:00', '2027-03-14T03:00-04:00'],
    ['Australia/Lord_Howe', '2027-10-03', '02:10', '2027-10-03T02:30+11:00'],
    ['America/Havana', '2027-03-14', '00:15', '2027-03-14T01:00-04:00'],
    ['America/Nuuk', '2027-03-27', '23:30', '2027-03-28T00:00-01:00'],
  ])('moves a time that %s skips on %s to the next valid minute', (timeZone, date, time, expected) => {
    setTimeZone(timeZone);

    expect(resolveAlertTime(date, time)).toEqual(new Date(expected));
  });

  it('uses the first instant of a time that occurs twice', () => {
    setTimeZone('Europe/Berlin');

    expect(resolveAlertTime('2027-10-31', '02:30')).toEqual(new Date('2027-10-31T02:30+02:00'));
  });
});
