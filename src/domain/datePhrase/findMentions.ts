import { matchDayOfMonth, matchNamedDate, matchNumericDate } from './matchers/calendarDate';
import { appendDayPart } from './matchers/dayPart';
import { matchDateOffset, matchRelativeDay } from './matchers/relativeDate';
import { matchRepeat } from './matchers/repeat';
import { matchTime } from './matchers/time';
import { matchWeekday } from './matchers/weekday';
import { getPreviousWord } from './tokens';
import type { DatePhraseOptions, Match, Matcher, Mention, Token } from './types';
import { createWordSet } from './vocabulary';

/** In priority order: "the 5th of March" is a named date before it is a day of the month. */
const MATCHERS: Matcher[] = [
  matchRepeat,
  matchRelativeDay,
  matchWeekday,
  matchDateOffset,
  matchNamedDate,
  matchDayOfMonth,
  matchNumericDate,
  matchTime,
];

const SHARED_PREPOSITIONS = 'by before until till til for from due starting';
const TIME_PREPOSITIONS = createWordSet(`${SHARED_PREPOSITIONS} at around after`);
const DATE_PREPOSITIONS = createWordSet(`${SHARED_PREPOSITIONS} on`);
const ADVERB_PREPOSITIONS = createWordSet(`${SHARED_PREPOSITIONS} later`);
/** Words that may precede a preposition: "due by Friday", "at around 3pm". */
const PREPOSITION_PREFIXES = createWordSet('due starting at');
/** In "stop by tomorrow", "by" belongs to the verb. */
const VERBS_WITH_BY = createWordSet('stop stopping drop dropping come coming swing');

function findMatch(word: string, tokens: Token[], index: number, options: DatePhraseOptions): Match | null {
  for (const matcher of MATCHERS) {
    const match = matcher(word, tokens, index, options);
    if (match) return appendDayPart(match, tokens);
  }
  return null;
}

function getPrepositions({ fields, form }: Match): ReadonlySet<string> {
  if (fields.time) return TIME_PREPOSITIONS;
  return form === 'adverb' ? ADVERB_PREPOSITIONS : DATE_PREPOSITIONS;
}

function createMention(match: Match, tokens: Token[], index: number): Mention {
  const preposition = getPreviousWord(tokens, index);
  const prefix = getPreviousWord(tokens, index - 1);
  if (!getPrepositions(match).has(preposition) || (preposition === 'by' && VERBS_WITH_BY.has(prefix))) {
    return { ...match, startIndex: index, preposition: '' };
  }
  return { ...match, startIndex: index - (PREPOSITION_PREFIXES.has(prefix) ? 2 : 1), preposition };
}

/** Returns every part of `tokens` that has the form of a date, time or repeat, in text order. */
export function findMentions(tokens: Token[], options: DatePhraseOptions): Mention[] {
  const mentions: Mention[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    const match = index >= nextIndex ? findMatch(token.word, tokens, index, options) : null;
    if (!match) return;
    mentions.push(createMention(match, tokens, index));
    nextIndex = match.endIndex;
  });
  return mentions;
}
