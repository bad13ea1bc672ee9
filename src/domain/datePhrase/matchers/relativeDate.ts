import { addDays, addMonths, DAYS_PER_WEEK, toLocalDate } from '@/domain/dates';
import type { IsoDate } from '@/types/dates';

import { MONTHS_PER_YEAR } from '../calendar';
import { getJoinedWord } from '../tokens';
import type { DatePhraseOptions, Match, Matcher, Token } from '../types';
import { CARDINAL_FIRST_WORDS, createWordSet, isDayPart, parseCardinal } from '../vocabulary';

const TOMORROW_WORDS = createWordSet('tomorrow tmrw tmr tmw tomorow tommorow tommorrow');
const TONIGHT_WORDS = createWordSet('tonight tonite');
const APOSTROPHES = ["'", '’'];
const DATE_UNITS = createWordSet('day days week weeks month months year years');

/** `unit` is a member of `DATE_UNITS`. */
function addUnits(date: IsoDate, count: number, unit: string): IsoDate {
  if (unit.startsWith('day')) return addDays(date, count);
  if (unit.startsWith('week')) return addDays(date, count * DAYS_PER_WEEK);
  return addMonths(date, unit.startsWith('month') ? count : count * MONTHS_PER_YEAR);
}

/** Matches "today", "tonight", "this evening", "tomorrow" and "the day after tomorrow". */
function matchRelativeDay(word: string, tokens: Token[], index: number, { now }: DatePhraseOptions): Match | null {
  if (word === 'today') return { endIndex: index + 1, form: 'adverb', fields: { date: toLocalDate(now) } };
  if (TOMORROW_WORDS.has(word)) {
    return { endIndex: index + 1, form: 'adverb', fields: { date: addDays(toLocalDate(now), 1) } };
  }
  if (TONIGHT_WORDS.has(word)) {
    return { endIndex: index + 1, form: 'adverb', fields: { date: toLocalDate(now), dayPart: 'night' } };
  }
  if (word === 'this') {
    const dayPart = getJoinedWord(tokens, index + 1);
    if (!isDayPart(dayPart)) return null;
    return { endIndex: index + 2, form: 'adverb', fields: { date: toLocalDate(now), dayPart } };
  }

  const dayIndex = word === 'the' ? index + 1 : index;
  const isDayAfterTomorrow =
    tokens[dayIndex]?.word === 'day' &&
    getJoinedWord(tokens, dayIndex + 1) === 'after' &&
    TOMORROW_WORDS.has(getJoinedWord(tokens, dayIndex + 2));
  if (!isDayAfterTomorrow) return null;
  return { endIndex: dayIndex + 3, form: 'plain', fields: { date: addDays(toLocalDate(now), 2) } };
}

/** Matches "in 3 days", "in a week", "in 2 days' time" and "two months from now". */
function matchDateOffset(word: string, tokens: Token[], index: number, { now }: DatePhraseOptions): Match | null {
  const hasPrefix = word === 'in';
  const unitIndex = index + (hasPrefix ? 2 : 1);
  const unit = getJoinedWord(tokens, unitIndex);
  if (!DATE_UNITS.has(unit)) return null;

  const countWord = hasPrefix ? getJoinedWord(tokens, index + 1) : word;
  const count = countWord === 'a' ? 1 : parseCardinal(countWord);
  if (count === undefined) return null;

  const hasSuffix =
    getJoinedWord(tokens, unitIndex + 1) === 'from' && ['now', 'today'].includes(getJoinedWord(tokens, unitIndex + 2));
  if (!hasPrefix && !hasSuffix) return null;

  const hasTimeWord = getJoinedWord(tokens, unitIndex + 1, APOSTROPHES) === 'time';
  const endIndex = unitIndex + 1 + (hasSuffix ? 2 : 0) + (hasTimeWord ? 1 : 0);
  return { endIndex, form: 'adverb', fields: { date: addUnits(toLocalDate(now), count, unit) } };
}

export const RELATIVE_DATE_MATCHERS: Matcher[] = [
  { firstWords: ['today', 'this', 'the', 'day', ...TOMORROW_WORDS, ...TONIGHT_WORDS], match: matchRelativeDay },
  { firstWords: ['in', 'a', ...CARDINAL_FIRST_WORDS], match: matchDateOffset },
];
