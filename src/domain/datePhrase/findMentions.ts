import { CALENDAR_DATE_MATCHERS } from './matchers/calendarDate';
import { appendDayPart } from './matchers/dayPart';
import { RELATIVE_DATE_MATCHERS } from './matchers/relativeDate';
import { REPEAT_MATCHER } from './matchers/repeat';
import { TIME_MATCHER } from './matchers/time';
import { WEEKDAY_MATCHER } from './matchers/weekday';
import { getPreviousWord } from './tokens';
import type { DatePhraseOptions, Match, Matcher, Mention, Token } from './types';
import { createWordSet } from './vocabulary';

const MATCHERS_BY_FIRST_WORD = groupByFirstWord([
  REPEAT_MATCHER,
  WEEKDAY_MATCHER,
  ...RELATIVE_DATE_MATCHERS,
  ...CALENDAR_DATE_MATCHERS,
  TIME_MATCHER,
]);

const SHARED_PREPOSITIONS = 'by before until till til for from due starting';
const TIME_PREPOSITIONS = createWordSet(`${SHARED_PREPOSITIONS} at around after`);
const DATE_PREPOSITIONS = createWordSet(`${SHARED_PREPOSITIONS} on`);
const ADVERB_PREPOSITIONS = createWordSet(`${SHARED_PREPOSITIONS} later`);
/** Words that may precede a preposition: "due by Friday", "at around 3pm". */
const PREPOSITION_PREFIXES = createWordSet('due starting at');
/** In "stop by tomorrow", "by" belongs to the verb. */
const VERBS_WITH_BY = createWordSet('stop stopping drop dropping come coming swing');

function groupByFirstWord(matchers: Matcher[]): ReadonlyMap<string, Matcher[]> {
  const groups = new Map<string, Matcher[]>();
  for (const matcher of matchers) {
    for (const word of matcher.firstWords) groups.set(word, [...(groups.get(word) ?? []), matcher]);
  }
  return groups;
}

function findMatch(
  matchers: Matcher[],
  word: string,
  tokens: Token[],
  index: number,
  options: DatePhraseOptions,
): Match | null {
  for (const matcher of matchers) {
    const match = matcher.match(word, tokens, index, options);
    if (match) return appendDayPart(match, tokens);
  }
  return null;
}

function getPrepositions({ fields, form }: Match): ReadonlySet<string> {
  if (fields.time) return TIME_PREPOSITIONS;
  return form === 'adverb' ? ADVERB_PREPOSITIONS : DATE_PREPOSITIONS;
}

function findPreposition(match: Match, tokens: Token[], index: number): string {
  const word = getPreviousWord(tokens, index);
  const isVerbParticle = word === 'by' && VERBS_WITH_BY.has(getPreviousWord(tokens, index - 1));
  return getPrepositions(match).has(word) && !isVerbParticle ? word : '';
}

function createMention(match: Match, tokens: Token[], index: number): Mention {
  const preposition = findPreposition(match, tokens, index);
  let startIndex = preposition ? index - 1 : index;
  if (preposition && PREPOSITION_PREFIXES.has(getPreviousWord(tokens, startIndex))) startIndex -= 1;
  if (tokens[startIndex]?.word === 'due' && getPreviousWord(tokens, startIndex) === 'is') startIndex -= 1;
  return { startIndex, endIndex: match.endIndex, preposition, form: match.form, fields: match.fields };
}

/** Returns every part of `tokens` that has the form of a date, time or repeat, in text order. */
export function findMentions(tokens: Token[], options: DatePhraseOptions): Mention[] {
  const mentions: Mention[] = [];
  let index = 0;
  while (index < tokens.length) {
    const word = tokens[index]?.word ?? '';
    const firstCharacter = word[0] ?? '';
    const isNumeric = firstCharacter <= '9' && firstCharacter >= '0';
    const matchers = MATCHERS_BY_FIRST_WORD.get(isNumeric ? firstCharacter : word);
    const match = matchers && findMatch(matchers, word, tokens, index, options);
    if (match) mentions.push(createMention(match, tokens, index));
    index = match ? match.endIndex : index + 1;
  }
  return mentions;
}
