import { getJoinedWord, getPreviousWord } from './tokens';
import type { Mention, ScheduleFields, Token } from './types';
import { createWordSet, parseOrdinal } from './vocabulary';
import { REFERENCE_WORDS } from './wordClasses';

const END_PREPOSITIONS = createWordSet('until till til by before');
const PERIOD_PATTERN = /^(?:day|night|week|month|year)s?$/;

/**
 * True when the words around a date make it something other than the due date:
 * "last Friday", "first Monday", "two days before Friday", "Friday after next", "every day until Friday".
 */
function isIndirectDate(mention: Mention, tokens: Token[], hasRepeat: boolean): boolean {
  const { fields, preposition, startIndex, endIndex } = mention;
  if (fields.time) return false;
  if (getJoinedWord(tokens, endIndex) === 'after' && getJoinedWord(tokens, endIndex + 1) === 'next') return true;

  const previousWord = getPreviousWord(tokens, startIndex);
  if (preposition === 'from') return !hasRepeat;
  if (preposition === 'before' && PERIOD_PATTERN.test(previousWord)) return true;
  if (preposition) return hasRepeat && END_PREPOSITIONS.has(preposition);

  const isNthWeekday = fields.weekday !== undefined && parseOrdinal(previousWord) !== undefined;
  return isNthWeekday || REFERENCE_WORDS.has(previousWord);
}

function hasConflict(first: ScheduleFields, second: ScheduleFields): boolean {
  return (Object.keys(second) as (keyof ScheduleFields)[]).some(
    (key) => key in first && JSON.stringify(first[key]) !== JSON.stringify(second[key]),
  );
}

/** Returns the combined fields of `mentions`, or null when they disagree or one is an indirect date. */
export function mergeMentions(mentions: Mention[], tokens: Token[]): ScheduleFields | null {
  const hasRepeat = mentions.some((mention) => mention.fields.repeat);
  const mergedFields: ScheduleFields = {};
  for (const mention of mentions) {
    if (isIndirectDate(mention, tokens, hasRepeat) || hasConflict(mergedFields, mention.fields)) return null;
    Object.assign(mergedFields, mention.fields);
  }
  return mergedFields;
}
