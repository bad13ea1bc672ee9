import { isInRange } from './ranges';
import { getPreviousWord, hasWordPair } from './tokens';
import type { Mention, Token } from './types';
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
  if (hasWordPair(tokens, endIndex, 'after', 'next')) return true;

  const previousWord = getPreviousWord(tokens, startIndex);
  if (preposition === 'from') return !hasRepeat;
  if (preposition === 'before' && PERIOD_PATTERN.test(previousWord)) return true;
  if (preposition) return hasRepeat && END_PREPOSITIONS.has(preposition);

  const isNthWeekday = fields.weekday !== undefined && parseOrdinal(previousWord) !== undefined;
  return isNthWeekday || REFERENCE_WORDS.has(previousWord);
}

/** True when a date in `mentions` is a reference point or one end of a range, so no due date can be suggested. */
export function hasIndirectDate(mentions: Mention[], tokens: Token[]): boolean {
  const hasRepeat = mentions.some((mention) => mention.fields.repeat);
  return mentions.some(
    (mention, index) =>
      !mention.fields.time &&
      (isIndirectDate(mention, tokens, hasRepeat) ||
        isInRange(mention, index > 0 ? mentions[index - 1] : undefined, mentions[index + 1], tokens)),
  );
}
