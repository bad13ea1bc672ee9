import { buildDate, findDateWithoutMonth, findDateWithoutYear, MONTHS_PER_YEAR } from '../calendar';
import { getJoinedWord, skipWord } from '../tokens';
import type { DatePhraseOptions, Match, Matcher, MatchForm, Token } from '../types';
import { DIGITS, MONTHS, ORDINALS, parseOrdinal } from '../vocabulary';
import { isContentWord } from '../wordClasses';
import { parseMeridiem } from './time';

const MONTH_FIRST_PATTERN = /^(\d{1,2})\/(\d{1,2})(?:\/(\d{2}|[12]\d{3}))?$/;
const YEAR_FIRST_PATTERN = /^([12]\d{3})[-/](\d{1,2})[-/](\d{1,2})$/;
const YEAR_PATTERN = /^(?:19|20)\d{2}$/;
/** The POSIX convention: two-digit years from 69 on are in the 20th century. */
const CENTURY_PIVOT = 69;
const DATE_SEPARATORS = ['.', ',', '.,'];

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
  const dayIndex = skipWord(tokens, index + 1, 'the');
  const day = parseDayOfMonth(getJoinedWord(tokens, dayIndex, DATE_SEPARATORS));
  // In "call Jan 5 pm" the number is an hour.
  if (day === undefined || parseMeridiem(getJoinedWord(tokens, dayIndex + 1))) return null;
  return { month, day, endIndex: dayIndex + 1 };
}

/** Reads "5 March" and "the 5th of March". */
function readDayThenMonth(word: string, tokens: Token[], index: number): MonthAndDay | null {
  const hasArticle = word === 'the';
  const monthIndex = skipWord(tokens, index + (hasArticle ? 2 : 1), 'of');
  const monthWord = getJoinedWord(tokens, monthIndex);
  const month = MONTHS.get(monthWord);
  if (!month) return null;
  const day = parseDayOfMonth(hasArticle ? getJoinedWord(tokens, index + 1) : word);
  // In "read chapter 2 March 5" the day is the second number.
  if (day === undefined || readMonthThenDay(monthWord, tokens, monthIndex)) return null;
  return { month, day, endIndex: monthIndex + 1 };
}

/** Matches a month name with a day, in either order, and an optional year. */
function matchNamedDate(word: string, tokens: Token[], index: number, { now }: DatePhraseOptions): Match | null {
  const monthAndDay = readMonthThenDay(word, tokens, index) ?? readDayThenMonth(word, tokens, index);
  if (!monthAndDay) return null;

  const { month, day, endIndex } = monthAndDay;
  const yearWord = getJoinedWord(tokens, endIndex, DATE_SEPARATORS);
  if (YEAR_PATTERN.test(yearWord)) return createMatch(buildDate(Number(yearWord), month, day), endIndex + 1, 'plain');

  // In "step 2 may fail", "may" is a verb.
  const form = tokens[endIndex - 1]?.text === 'may' && index > 0 ? 'homograph' : 'plain';
  return createMatch(findDateWithoutYear(month, day, now), endIndex, form);
}

/** Matches "3/15", "3/15/27", "3/15/2027" and "2027-03-15". */
function matchNumericDate(word: string, _tokens: Token[], index: number, { now }: DatePhraseOptions): Match | null {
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

/** Matches "the 15th", and "15th" unless it counts something, as in "2nd interview". */
function matchDayOfMonth(word: string, tokens: Token[], index: number, { now }: DatePhraseOptions): Match | null {
  const dayIndex = word === 'the' ? index + 1 : index;
  const day = parseOrdinal(word === 'the' ? getJoinedWord(tokens, dayIndex) : word);
  if (day === undefined || (word !== 'the' && isContentWord(getJoinedWord(tokens, index + 1)))) return null;
  return createMatch(findDateWithoutMonth(day, now), dayIndex + 1, 'fragment');
}

/** In priority order: "the 5th of March" is a named date, not a day of the current month. */
export const CALENDAR_DATE_MATCHERS: Matcher[] = [
  { firstWords: ['the', ...MONTHS.keys(), ...ORDINALS.keys(), ...DIGITS], match: matchNamedDate },
  { firstWords: ['the', ...DIGITS], match: matchDayOfMonth },
  { firstWords: DIGITS, match: matchNumericDate },
];
