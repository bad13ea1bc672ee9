import { getJoinedWord, getPreviousWord } from './tokens';
import type { Mention, Token } from './types';
import { createWordSet } from './vocabulary';
import { isContentWord } from './wordClasses';

export interface MentionContext {
  mention: Mention;
  firstToken: Token | undefined;
  lastToken: Token | undefined;
  /** The neighboring tokens, unless punctuation separates them or they belong to another mention. */
  previous: Token | undefined;
  next: Token | undefined;
  /** True when `next` is a content word, which the mention may be describing. */
  precedesContentWord: boolean;
  /** True when the mention has a preposition that mostly introduces a date or time. */
  hasTemporalPreposition: boolean;
  /** True when an adjacent mention completes this one. */
  isConfirmed: boolean;
}

const GENERAL_PREPOSITIONS = createWordSet('for from');

/** True when exactly one of the mentions is a time. */
export function areDayAndTime(first: Mention, second: Mention): boolean {
  return (first.fields.time === undefined) !== (second.fields.time === undefined);
}

/** "sat 10:30", "Sat 3/6": a day and a time, or a weekday and its date, confirm each other when adjacent. */
function areComplementary(first: Mention | undefined, second: Mention | undefined): boolean {
  if (!first || first.endIndex !== second?.startIndex) return false;
  if (first.fields.weekday && !second.fields.weekday) return true;
  return areDayAndTime(first, second);
}

export function createContext(
  mention: Mention,
  previousMention: Mention | undefined,
  nextMention: Mention | undefined,
  tokens: Token[],
): MentionContext {
  const { startIndex, endIndex, preposition } = mention;
  const previousWord = previousMention?.endIndex === startIndex ? '' : getPreviousWord(tokens, startIndex);
  const nextWord = nextMention?.startIndex === endIndex ? '' : getJoinedWord(tokens, endIndex);
  return {
    mention,
    firstToken: tokens[startIndex],
    lastToken: tokens[endIndex - 1],
    previous: previousWord ? tokens[startIndex - 1] : undefined,
    next: nextWord ? tokens[endIndex] : undefined,
    precedesContentWord: isContentWord(nextWord),
    hasTemporalPreposition: preposition !== '' && !GENERAL_PREPOSITIONS.has(preposition),
    isConfirmed: areComplementary(previousMention, mention) || areComplementary(mention, nextMention),
  };
}
