import { buildDate, findDateWithoutMonth, findDateWithoutYear } from '../calendar';
import { getJoinedWord, skipWords } from '../tokens';
import type { DatePhraseOptions, Match, MatchForm, Token } from '../types';
import { MONTHS, parseOrdinal } from '../vocabulary';
import { parseMeridiem } from './time';

const MONTH_FIRST_PATTERN = /^(\d{1,2})\/(\d{1,2})(?:\/(\d{2}|[12]\d{3}))?$/;
const YEAR_FIRST_PATTERN = /^([12]\d{3})[-/](\d{1,2})[-/](\d{1,2})$/;
const YEAR_PATTERN = /^(?:19|20)\d{2}$/;
/** The POSIX convention: two-digit years from 69 on are in the 20th century. */
const CENTURY_PIVOT = 69;
const MONTHS_PER_YEAR = 12;
const DATE_SEPARATORS = ['', '.', ',', '.,'];

interface MonthAndDay {
  month: number;
  day: number;
  endIndex: number;
}

function createMatch(date: string | null, endIndex: number, form: MatchForm): Match {
  return { endIndex, form, fields: date ? { date } : { isImpossible: true } };
}

function parseYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function parseDayOfMonth(word: string): number | undefined {
  return /^\d{1,2}$/.test(word) ? Number(word) : parseOrdinal(word);
}

/** Reads "March 5", "Mar. 5th" and "March the fifth". */
function readMonthThenDay(word: string, tokens: Token[], index: number): MonthAndDay | null {
  const month = MONTHS.get(word);
  if (!month) return null;
  const dayIndex = skipWords(tokens, index + 1, 'the');
  const day = parseDayOfMonth(getJoinedWord(tokens, dayIndex, DATE_SEPARATORS));
  // In "call Jan 5 pm" the number is an hour.
  if (day === undefined || parseMeridiem(getJoinedWord(tokens, dayIndex + 1))) return null;
  return { month, day, endIndex: dayIndex + 1 };
}

/** Reads "5 March" and "the 5th of March". */
function readDayThenMonth(word: string, tokens: Token[], index: number): MonthAndDay | null {
  const hasArticle = word === 'the';
  const day = parseDayOfMonth(hasArticle ? getJoinedWord(tokens, index + 1) : word);
  if (day === undefined) return null;
  const monthIndex = skipWords(tokens, index + (hasArticle ? 2 : 1), 'of');
  const monthWord = getJoinedWord(tokens, monthIndex);
  const month = MONTHS.get(monthWord);
  // In "read chapter 2 March 5" the day is the second number.
  if (!month || readMonthThenDay(monthWord, tokens, monthIndex)) return null;
  return { month, day, endIndex: monthIndex + 1 };
}

/** Matches a month name with a day, in either order, and an optional year. */
export function matchNamedDate(word: string, tokens: Token[], index: number, { now }: DatePhraseOptions): Match | null {
  const monthAndDay = readMonthThenDay(word, tokens, index) ?? readDayThenMonth(word, tokens, index);
  if (!monthAndDay) return null;

  const { month, day, endIndex } = monthAndDay;
  const yearWord = getJoinedWord(tokens, endIndex, DATE_SEPARATORS);
  return YEAR_PATTERN.test(yearWord)
    ? createMatch(buildDate(Number(yearWord), month, day), endIndex + 1, 'plain')
    : createMatch(findDateWithoutYear(month, day, now), endIndex, 'plain');
}

/** Matches "3/15", "3/15/27", "3/15/2027" and "2027-03-15". */
export function matchNumericDate(
  word: string,
  _tokens: Token[],
  index: number,
  { now }: DatePhraseOptions,
): Match | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(word);
  if (yearFirst) {
    return createMatch(buildDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])), index + 1, 'plain');
  }

  const monthFirst = MONTH_FIRST_PATTERN.exec(word);
  if (!monthFirst) return null;
  const month = Number(monthFirst[1]);
  const day = Number(monthFirst[2]);
  if (monthFirst[3]) return createMatch(buildDate(parseYear(monthFirst[3]), month, day), index + 1, 'plain');
  if (month > MONTHS_PER_YEAR) return createMatch(null, index + 1, 'fragment');
  return createMatch(findDateWithoutYear(month, day, now), index + 1, 'numberPair');
}

/** Matches "the 15th". */
export function matchDayOfMonth(
  word: string,
  tokens: Token[],
  index: number,
  { now }: DatePhraseOptions,
): Match | null {
  const day = word === 'the' ? parseOrdinal(getJoinedWord(tokens, index + 1)) : undefined;
  return day === undefined ? null : createMatch(findDateWithoutMonth(day, now), index + 2, 'fragment');
}
