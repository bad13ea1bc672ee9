import { getJoinedWord, getPreviousWord } from '../tokens';
import type { Match, Matcher, MatchForm, Token } from '../types';
import { CARDINAL_FIRST_WORDS, createWordSet, parseCardinal } from '../vocabulary';

type Meridiem = 'am' | 'pm';

const TIME_PATTERN = /^(\d{1,2})(?:([:.]?)([0-5]\d)(?::00)?)?([ap]\.?m)?$/;
const NAMED_HOURS = new Map([
  ['noon', 12],
  ['midday', 12],
  ['midnight', 24],
]);
const O_CLOCK_WORDS = createWordSet("o'clock o’clock oclock");
/** "at 7" is read as 19:00 and "at 8" as 08:00. */
const LAST_PM_BARE_HOUR = 7;
/** "5:30" is read as 17:30. The limit is lower because "6:30" is also a common 24-hour time. */
const LAST_PM_CLOCK_HOUR = 5;

export function parseMeridiem(word: string): Meridiem | undefined {
  if (word === 'am' || word === 'a.m') return 'am';
  return word === 'pm' || word === 'p.m' ? 'pm' : undefined;
}

export function applyMeridiem(hour: number, meridiem: Meridiem): number {
  return (hour % 12) + (meridiem === 'pm' ? 12 : 0);
}

function isTwelveHourValue(hour: number): boolean {
  return hour >= 1 && hour <= 12;
}

function createStatedMatch(hour: number, minute: number, endIndex: number, form: MatchForm): Match {
  return { endIndex, form, fields: { time: { hour, minute, isMeridiemInferred: false } } };
}

function createInferredMatch(hour: number, minute: number, endIndex: number, form: MatchForm): Match {
  const lastPmHour = form === 'numberPair' ? LAST_PM_CLOCK_HOUR : LAST_PM_BARE_HOUR;
  const inferredHour = hour <= lastPmHour ? applyMeridiem(hour, 'pm') : hour;
  return { endIndex, form, fields: { time: { hour: inferredHour, minute, isMeridiemInferred: true } } };
}

/** Matches an hour that is a token of its own: "3 pm", "three o'clock", "12 noon" and "at 3". */
function matchWholeHour(hour: number, tokens: Token[], index: number): Match | null {
  const nextWord = getJoinedWord(tokens, index + 1);
  const meridiem = parseMeridiem(nextWord);
  if (meridiem) return createStatedMatch(applyMeridiem(hour, meridiem), 0, index + 2, 'plain');
  if (O_CLOCK_WORDS.has(nextWord)) return createInferredMatch(hour, 0, index + 2, 'plain');

  const namedHour = NAMED_HOURS.get(nextWord);
  if (namedHour && hour === 12) return createStatedMatch(namedHour, 0, index + 2, 'plain');

  const followsAt = getPreviousWord(tokens, index) === 'at' || tokens[index]?.separator === '@';
  return followsAt ? createInferredMatch(hour, 0, index + 1, 'bareHour') : null;
}

/** Matches "3pm", "3:30 p.m.", "3.30pm", "330pm" and "15:00". */
function matchClockTime(word: string, tokens: Token[], index: number): Match | null {
  const groups = TIME_PATTERN.exec(word);
  if (!groups) return null;
  const [, hourDigits, delimiter, minuteDigits = '0', suffix] = groups;
  const hour = Number(hourDigits);
  const minute = Number(minuteDigits);

  const meridiem = parseMeridiem(suffix ?? getJoinedWord(tokens, index + 1));
  if (meridiem) {
    const isMeridiemRedundant = delimiter === ':' && applyMeridiem(hour, meridiem) === hour;
    if (!isTwelveHourValue(hour) && !isMeridiemRedundant) return null;
    return createStatedMatch(applyMeridiem(hour, meridiem), minute, index + (suffix ? 1 : 2), 'plain');
  }

  if (delimiter !== ':' || hour > 23) return null;
  return isTwelveHourValue(hour) && !word.startsWith('0')
    ? createInferredMatch(hour, minute, index + 1, 'numberPair')
    : createStatedMatch(hour, minute, index + 1, 'numberPair');
}

/** Matches a time of day. Midnight has hour 24, because it ends the day that it is named with. */
function matchTime(word: string, tokens: Token[], index: number): Match | null {
  const namedHour = NAMED_HOURS.get(word);
  if (namedHour) return createStatedMatch(namedHour, 0, index + 1, word === 'midnight' ? 'homograph' : 'plain');

  const hour = parseCardinal(word);
  return hour !== undefined && isTwelveHourValue(hour)
    ? matchWholeHour(hour, tokens, index)
    : matchClockTime(word, tokens, index);
}

export const TIME_MATCHER: Matcher = { firstWords: [...NAMED_HOURS.keys(), ...CARDINAL_FIRST_WORDS], match: matchTime };
