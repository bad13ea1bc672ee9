import { addToDate, type DateUnit } from '../calendar';
import type { DatePhraseOptions, Match, Token } from '../types';
import { getJoinedWord, skipWords } from '../tokens';
import { createWordSet, isDayPart, parseCardinal } from '../vocabulary';

const TOMORROW_WORDS = createWordSet('tomorrow tmrw tmr tmw tomorow tommorow tommorrow');
const TONIGHT_WORDS = createWordSet('tonight tonite');
const DATE_UNITS: DateUnit[] = ['day', 'week', 'month', 'year'];

/** Matches "today", "tonight", "this evening", "tomorrow" and "the day after tomorrow". */
export function matchRelativeDay(
  word: string,
  tokens: Token[],
  index: number,
  { now }: DatePhraseOptions,
): Match | null {
  if (word === 'today' || TOMORROW_WORDS.has(word)) {
    return { endIndex: index + 1, form: 'adverb', fields: { date: addToDate(now, word === 'today' ? 0 : 1, 'day') } };
  }
  if (TONIGHT_WORDS.has(word)) {
    return { endIndex: index + 1, form: 'adverb', fields: { date: addToDate(now, 0, 'day'), dayPart: 'night' } };
  }
  if (word === 'this') {
    const dayPart = getJoinedWord(tokens, index + 1);
    if (!isDayPart(dayPart)) return null;
    return { endIndex: index + 2, form: 'adverb', fields: { date: addToDate(now, 0, 'day'), dayPart } };
  }

  const dayIndex = word === 'the' ? index + 1 : index;
  const isDayAfterTomorrow =
    tokens[dayIndex]?.word === 'day' &&
    getJoinedWord(tokens, dayIndex + 1) === 'after' &&
    TOMORROW_WORDS.has(getJoinedWord(tokens, dayIndex + 2));
  if (!isDayAfterTomorrow) return null;
  return { endIndex: dayIndex + 3, form: 'adverb', fields: { date: addToDate(now, 2, 'day') } };
}

/** Matches "in 3 days", "in a week" and "two months from now". */
export function matchDateOffset(
  word: string,
  tokens: Token[],
  index: number,
  { now }: DatePhraseOptions,
): Match | null {
  const hasPrefix = word === 'in';
  const countWord = hasPrefix ? getJoinedWord(tokens, index + 1) : word;
  const count = countWord === 'a' ? 1 : parseCardinal(countWord);
  if (count === undefined) return null;

  const unitIndex = index + (hasPrefix ? 2 : 1);
  const unitWord = getJoinedWord(tokens, unitIndex);
  const unit = DATE_UNITS.find((candidate) => unitWord === candidate || unitWord === `${candidate}s`);
  if (!unit) return null;

  const hasSuffix =
    getJoinedWord(tokens, unitIndex + 1) === 'from' && ['now', 'today'].includes(getJoinedWord(tokens, unitIndex + 2));
  if (!hasPrefix && !hasSuffix) return null;
  return { endIndex: unitIndex + (hasSuffix ? 3 : 1), form: 'adverb', fields: { date: addToDate(now, count, unit) } };
}
