import { getJoinedWord, getPreviousWord, isCapitalized } from './tokens';
import type { Mention, ScheduleFields, Token } from './types';
import { createWordSet, MONTHS, WEEKDAYS } from './vocabulary';
import { DETERMINERS, isContentWord, NUMBER_LABELS, UNITS } from './wordClasses';

interface MentionContext {
  mention: Mention;
  ownTokens: Token[];
  /** The neighboring tokens, when only whitespace separates them from the mention. */
  previous: Token | undefined;
  next: Token | undefined;
  /** True when a content word follows, which the mention may be describing. */
  precedesContentWord: boolean;
  /** True when a preposition that rarely introduces anything but a date or time is present. */
  hasTemporalPreposition: boolean;
}

const GENERAL_PREPOSITIONS = createWordSet('for from');
const RANGE_WORDS = createWordSet('to until till til or and');
const RANGE_SEPARATORS = ['-', '–'];
const TIME_LIKE_PATTERN = /^(?:\d{1,2}(?::\d\d)?(?:[ap]m)?|[ap]\.?m|noon)$/;

function createContext(mention: Mention, tokens: Token[]): MentionContext {
  const { startIndex, endIndex, preposition } = mention;
  const nextWord = getJoinedWord(tokens, endIndex);
  return {
    mention,
    ownTokens: tokens.slice(startIndex, endIndex),
    previous: getPreviousWord(tokens, startIndex) ? tokens[startIndex - 1] : undefined,
    next: nextWord ? tokens[endIndex] : undefined,
    precedesContentWord: isContentWord(nextWord),
    hasTemporalPreposition: preposition !== '' && !GENERAL_PREPOSITIONS.has(preposition),
  };
}

/** "the Monday report", "a 3pm slot". */
function isInNounPhrase({ mention, previous }: MentionContext): boolean {
  // A capital "A" inside the text is a letter: "take vitamin A tomorrow".
  const isLetter = previous?.text === 'A' && mention.startIndex > 1;
  return previous !== undefined && !mention.preposition && !isLetter && DETERMINERS.has(previous.word);
}

/** "3/4 inch", "page 3/10". */
function isQuantity({ mention, ownTokens, previous, next }: MentionContext): boolean {
  if (mention.form === 'numberPair' && !mention.preposition && NUMBER_LABELS.has(previous?.word ?? '')) return true;
  return next !== undefined && UNITS.has(next.word) && /\d$/.test(ownTokens.at(-1)?.word ?? '');
}

/** "Luke 2:14": a capitalized word, then minutes that nobody schedules. */
function isCitation({ mention, previous }: MentionContext): boolean {
  const minute = mention.fields.time?.minute;
  if (mention.form !== 'numberPair' || mention.preposition || minute === undefined) return false;
  return minute % 5 !== 0 && minute !== 59 && isCapitalized(previous);
}

/** "Monday Night Football", "Black Friday deals": the mention continues a run of capitalized words. */
function isPartOfName(context: MentionContext): boolean {
  const { mention, ownTokens, previous, next } = context;
  const lastToken = ownTokens.at(-1);
  if (!lastToken || context.hasTemporalPreposition || /^\d/.test(ownTokens[0]?.word ?? '')) return false;
  if (mention.form === 'homograph' && /^[A-Z]{3}$/.test(lastToken.text)) return true;
  if (!isCapitalized(lastToken)) return false;

  // The first word of the text is capitalized in any case, and so are weekdays and months.
  const followsName = mention.startIndex > 1 && !mention.preposition && isCapitalized(previous);
  const isCommonWord = !WEEKDAYS.has(lastToken.word) && !MONTHS.has(lastToken.word) && !mention.fields.repeat;
  return isCapitalized(next) || (followsName && context.precedesContentWord) || (isCommonWord && ownTokens.length > 1);
}

/** True when the form has a second meaning and the neighboring words do not rule it out. */
function isAmbiguous({ mention, precedesContentWord, hasTemporalPreposition }: MentionContext): boolean {
  const startsText = mention.startIndex === 0;
  const mayDescribeNextWord = precedesContentWord && !(startsText && hasTemporalPreposition);
  switch (mention.form) {
    case 'plain':
    case 'adverb':
      return false;
    case 'homograph':
      return mayDescribeNextWord;
    case 'numberPair':
      return precedesContentWord && !startsText && !hasTemporalPreposition;
    case 'fragment':
      return mayDescribeNextWord || !hasTemporalPreposition;
    case 'bareHour':
      return true;
  }
}

/** "at 5 Main Street", "on the 3rd floor": a date beside these does not make them a date or time. */
function isAddress({ mention, next, precedesContentWord }: MentionContext): boolean {
  if (mention.form === 'bareHour') return isCapitalized(next);
  return mention.form === 'fragment' && precedesContentWord && mention.preposition !== '' && mention.startIndex > 0;
}

/** "2 to 4pm", "3pm or 4pm". A to-do has one due time, so a range stays in the title. */
function isInTimeRange({ fields, startIndex, endIndex, preposition }: Mention, tokens: Token[]): boolean {
  if (!fields.time) return false;
  const timeIndex = preposition ? startIndex + 1 : startIndex;
  const followsDash = getJoinedWord(tokens, timeIndex, RANGE_SEPARATORS) !== '';
  const wordBeforeDash = followsDash ? (tokens[timeIndex - 1]?.word ?? '') : '';
  const rangeStart = RANGE_WORDS.has(getPreviousWord(tokens, timeIndex))
    ? getPreviousWord(tokens, timeIndex - 1)
    : wordBeforeDash;
  const rangeEnd = RANGE_WORDS.has(getJoinedWord(tokens, endIndex))
    ? getJoinedWord(tokens, endIndex + 1)
    : getJoinedWord(tokens, endIndex, RANGE_SEPARATORS);
  return TIME_LIKE_PATTERN.test(rangeStart) || TIME_LIKE_PATTERN.test(rangeEnd);
}

function getKind({ time, repeat, weekday }: ScheduleFields): string {
  if (time) return 'time';
  if (repeat) return 'repeat';
  return weekday ? 'weekday' : 'date';
}

/** "sat 10:30": adjacent mentions of different kinds confirm each other. */
function areComplementary(first: Mention | undefined, second: Mention | undefined): boolean {
  if (!first || !second) return false;
  return first.endIndex === second.startIndex && getKind(first.fields) !== getKind(second.fields);
}

/** Drops the mentions that only look like a date or time. */
export function filterMentions(mentions: Mention[], tokens: Token[]): Mention[] {
  // In Title Case or ALL CAPS text, a capital letter does not indicate a name.
  const isCaseMeaningful = tokens.some((token) => isContentWord(token.text));

  return mentions.filter((mention, index) => {
    const context = createContext(mention, tokens);
    if (isInNounPhrase(context) || isQuantity(context) || isAddress(context) || isInTimeRange(mention, tokens)) {
      return false;
    }
    if (areComplementary(mentions[index - 1], mention) || areComplementary(mention, mentions[index + 1])) return true;
    return !isAmbiguous(context) && !isCitation(context) && !(isCaseMeaningful && isPartOfName(context));
  });
}
