import type { ClockTime, IsoDate, Weekday } from '@/types/dates';
import type { Recurrence } from '@/types/records';

export interface DatePhraseOptions {
  now: Date;
  weekStart: Weekday;
}

export interface DatePhrase {
  /** Null when the phrase names no date. For a repeat, its start date. */
  date: IsoDate | null;
  /** Null when the phrase names no time. */
  time: ClockTime | null;
  /** The text without the phrase and its prepositions. Empty when the text held nothing else. */
  title: string;
  recurrence: Recurrence;
  /** Ascending ISO weekdays. Empty unless `recurrence` is weekly. */
  weekdays: Weekday[];
}

export interface Token {
  /** The token as typed. */
  text: string;
  /** `text` in lowercase. */
  word: string;
  startOffset: number;
  endOffset: number;
  /** The trimmed text between the previous token and this one: punctuation, emoji or another script. */
  separator: string;
}

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

export interface TimeOfDay {
  hour: number;
  minute: number;
  /** True when the text does not say AM or PM, so a day part may still change `hour`. */
  isMeridiemInferred: boolean;
}

export interface Repeat {
  recurrence: 'daily' | 'weekly';
  /** Empty when the text names no weekday. */
  weekdays: Weekday[];
}

/** What one or more mentions state about the schedule. */
export interface ScheduleFields {
  date?: IsoDate;
  weekday?: Weekday;
  time?: TimeOfDay;
  dayPart?: DayPart;
  repeat?: Repeat;
  /** Set for a date that does not exist, such as February 30. */
  isImpossible?: true;
}

/**
 * The written form of a match, which determines the context it needs to count as a date.
 *
 * - `plain`: "Friday", "March 5", "3pm"
 * - `adverb`: "tomorrow", "in 3 days"; like `plain`, but never introduced by "on"
 * - `homograph`: "sun", "daily", "midnight"; also an ordinary noun or adjective
 * - `numberPair`: "3/4", "5:30"; also a fraction, ratio or reference
 * - `fragment`: "the 15th", "25/12"; more often not a date
 * - `bareHour`: "at 5"
 */
export type MatchForm = 'plain' | 'adverb' | 'homograph' | 'numberPair' | 'fragment' | 'bareHour';

export interface Match {
  /** Index of the first token after the match. */
  endIndex: number;
  form: MatchForm;
  fields: ScheduleFields;
}

export interface Matcher {
  /** The words that can start a match. A digit stands for every word that starts with it. */
  firstWords: string[];
  /** Returns the match that starts at `tokens[index]`, whose lowercase text is `word`, or null. */
  match: (word: string, tokens: Token[], index: number, options: DatePhraseOptions) => Match | null;
}

/** A match together with the words that introduce it: "due by Friday". */
export interface Mention extends Match {
  /** Index of the first token, introducing words included. */
  startIndex: number;
  /** The word directly before the match when it belongs to the mention, else an empty string. */
  preposition: string;
}
