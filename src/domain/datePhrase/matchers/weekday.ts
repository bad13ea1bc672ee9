import { findWeekdayOfNextWeek } from '../calendar';
import { getJoinedWord, hasWordPair, skipWord } from '../tokens';
import type { DatePhraseOptions, Match, Matcher, Token } from '../types';
import { createWordSet, WEEKDAYS } from '../vocabulary';

const HOMOGRAPHS = createWordSet('sat sun wed weds');

/** Matches "next Friday" and "next week on Friday". */
function matchAfterNext(tokens: Token[], index: number, options: DatePhraseOptions): Match | null {
  const weekdayIndex = getJoinedWord(tokens, index) === 'week' ? skipWord(tokens, index + 1, 'on') : index;
  const weekday = WEEKDAYS.get(getJoinedWord(tokens, weekdayIndex));
  if (!weekday) return null;
  return { endIndex: weekdayIndex + 1, form: 'plain', fields: { date: findWeekdayOfNextWeek(weekday, options) } };
}

/** Matches "this Friday" and "this coming Friday". */
function matchAfterThis(tokens: Token[], index: number): Match | null {
  const weekdayIndex = skipWord(tokens, index, 'coming');
  const weekday = WEEKDAYS.get(getJoinedWord(tokens, weekdayIndex));
  return weekday ? { endIndex: weekdayIndex + 1, form: 'plain', fields: { weekday } } : null;
}

/** Matches a weekday: alone, after "this" or "next", or before "next week". */
function matchWeekday(word: string, tokens: Token[], index: number, options: DatePhraseOptions): Match | null {
  if (word === 'next') return matchAfterNext(tokens, index + 1, options);
  if (word === 'this') return matchAfterThis(tokens, index + 1);

  const weekday = WEEKDAYS.get(word);
  if (!weekday) return null;

  const suffixIndex = skipWord(tokens, index + 1, 'of');
  if (hasWordPair(tokens, suffixIndex, 'next', 'week')) {
    return { endIndex: suffixIndex + 2, form: 'plain', fields: { date: findWeekdayOfNextWeek(weekday, options) } };
  }
  return { endIndex: index + 1, form: HOMOGRAPHS.has(word) ? 'homograph' : 'plain', fields: { weekday } };
}

export const WEEKDAY_MATCHER: Matcher = { firstWords: ['next', 'this', ...WEEKDAYS.keys()], match: matchWeekday };
