import { areDayAndTime } from './mentionContext';
import { getJoinedWord, getPreviousWord, getWordAfterDash } from './tokens';
import type { Mention, Token } from './types';
import { createWordSet, WEEKDAYS } from './vocabulary';

const RANGE_WORDS = createWordSet('to through until till til or and');
const NUMERIC_LIMIT_PATTERN = /^(?:\d{1,2}(?:[:/]\d{1,2})?(?:[ap]m|st|nd|rd|th)?|[ap]\.?m|noon)$/;

function areRangeLimits(first: Token | undefined, second: Token | undefined): boolean {
  if (!first || !second) return false;
  if (WEEKDAYS.has(first.word)) return WEEKDAYS.has(second.word);
  return NUMERIC_LIMIT_PATTERN.test(first.word) && NUMERIC_LIMIT_PATTERN.test(second.word);
}

function isRangeStart(mention: Mention, nextMention: Mention | undefined, tokens: Token[]): boolean {
  const { endIndex } = mention;
  const hasRangeWord = RANGE_WORDS.has(getJoinedWord(tokens, endIndex));
  if (!hasRangeWord && !getWordAfterDash(tokens, endIndex)) return false;

  const limitIndex = hasRangeWord ? endIndex + 1 : endIndex;
  if (nextMention && nextMention.startIndex <= limitIndex && areDayAndTime(mention, nextMention)) return false;
  return areRangeLimits(tokens[endIndex - 1], tokens[limitIndex]);
}

function isRangeEnd(mention: Mention, previousMention: Mention | undefined, tokens: Token[]): boolean {
  const firstIndex = mention.preposition ? mention.startIndex + 1 : mention.startIndex;
  const hasRangeWord = RANGE_WORDS.has(getPreviousWord(tokens, firstIndex));
  if (!hasRangeWord && !getWordAfterDash(tokens, firstIndex)) return false;

  const limitIndex = hasRangeWord ? firstIndex - 2 : firstIndex - 1;
  if (previousMention && previousMention.endIndex > limitIndex && areDayAndTime(mention, previousMention)) return false;
  return areRangeLimits(tokens[limitIndex], tokens[firstIndex]);
}

/** True for the mention in "2 to 4pm", "3pm or 4" and "March 5 - 9", but for neither one in "March 5 - 7pm". */
export function isInRange(
  mention: Mention,
  previousMention: Mention | undefined,
  nextMention: Mention | undefined,
  tokens: Token[],
): boolean {
  return isRangeStart(mention, nextMention, tokens) || isRangeEnd(mention, previousMention, tokens);
}
