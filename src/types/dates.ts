/** A calendar date without a time zone: `YYYY-MM-DD`. */
export type IsoDate = string;

/** A wall-clock time: `HH:mm`. */
export type ClockTime = string;

/** A UTC instant: `YYYY-MM-DDTHH:mm:ss.sssZ`. String order equals time order. */
export type Timestamp = string;

/** The number of days from 1970-01-01 to a calendar date. */
export type DayNumber = number;

/** An ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}
