import { createContext, type MentionContext } from './mentionContext';
import { isInRange } from './ranges';
import { isCapitalized } from './tokens';
import type { Mention, Token } from './types';
import { MONTHS, WEEKDAYS } from './vocabulary';
import { DETERMINERS, isContentWord, NUMBER_LABELS, UNITS } from './wordClasses';

const ACRONYM_PATTERN = /^[A-Z]{3}$/;
const COMMON_DENOMINATOR_PATTERN = /\/(?:[2-5]|8|10|16|32|64)$/;

/** "the Monday report", "a 3pm slot". */
function isInNounPhrase({ mention, previous }: MentionContext): boolean {
  // A capital "A" inside the text is a letter: "take vitamin A tomorrow".
  const isLetter = previous?.text === 'A' && mention.startIndex > 1;
  return previous !== undefined && !mention.preposition && !isLetter && DETERMINERS.has(previous.word);
}

/** "3/4 inch", "page 3/10". */
function isQuantity({ mention, lastToken, previous, next }: MentionContext): boolean {
  if (mention.form === 'numberPair' && !mention.preposition && NUMBER_LABELS.has(previous?.word ?? '')) return true;
  return next !== undefined && UNITS.has(next.word) && /\d$/.test(lastToken?.word ?? '');
}

/** "Luke 2:14": a capitalized word, then minutes that are neither a multiple of 5 nor the 59 of a deadline. */
function isCitation({ mention, previous, isConfirmed }: MentionContext): boolean {
  const { time } = mention.fields;
  if (!time || mention.form !== 'numberPair' || mention.preposition) return false;
  // "Train 17:42 tomorrow" is a timetable entry.
  if (isConfirmed && !time.isMeridiemInferred) return false;
  return time.minute % 5 !== 0 && time.minute !== 59 && isCapitalized(previous);
}

/** "watch Monday Night Football", "plan Taco Tuesday dinner": the mention is in a run of capitalized words. */
function isPartOfName(context: MentionContext): boolean {
  const { mention, firstToken, lastToken, previous, next } = context;
  if (!lastToken || lastToken.text === lastToken.word || context.hasTemporalPreposition) return false;
  if (mention.form === 'homograph' && ACRONYM_PATTERN.test(lastToken.text)) return true;
  // The first word of the text is capitalized in any case.
  if (!isCapitalized(lastToken) || mention.endIndex === 1) return false;

  const followsName = mention.startIndex > 1 && !mention.preposition && isCapitalized(previous);
  if (isCapitalized(next) || (followsName && context.precedesContentWord)) return true;

  // "Around the World in 80 Days". Weekdays and months are capitalized outside names too.
  const endsInCommonWord = firstToken !== lastToken && !WEEKDAYS.has(lastToken.word) && !MONTHS.has(lastToken.word);
  return mention.fields.date !== undefined && endsInCommonWord && (followsName || firstToken?.text === 'The');
}

/** True for "5/8" and "1:72"; false for "5/19" and "1:30", which are unusual as a fraction or ratio. */
function mayBeProportion({ mention, lastToken }: MentionContext): boolean {
  const { time } = mention.fields;
  return time ? time.minute % 15 !== 0 : COMMON_DENOMINATOR_PATTERN.test(lastToken?.word ?? '');
}

/** True when the form has a second meaning and the neighboring words do not rule it out. */
function isAmbiguous(context: MentionContext): boolean {
  const { mention, precedesContentWord, hasTemporalPreposition } = context;
  const startsText = mention.startIndex === 0;
  const mayDescribeNextWord = precedesContentWord && !(startsText && hasTemporalPreposition);
  switch (mention.form) {
    case 'plain':
    case 'adverb':
      return false;
    case 'homograph':
      return mayDescribeNextWord;
    case 'numberPair':
      return precedesContentWord && !startsText && !hasTemporalPreposition && mayBeProportion(context);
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

/** Drops the mentions that only look like a date or time. */
export function filterMentions(mentions: Mention[], tokens: Token[]): Mention[] {
  let isCaseMeaningful: boolean | undefined;

  return mentions.filter((mention, index) => {
    const previousMention = index > 0 ? mentions[index - 1] : undefined;
    const nextMention = mentions[index + 1];
    const context = createContext(mention, previousMention, nextMention, tokens);
    if (isInNounPhrase(context) || isQuantity(context) || isCitation(context) || isAddress(context)) return false;
    // A to-do has one due time, so a time range stays in the title.
    if (mention.fields.time && isInRange(mention, previousMention, nextMention, tokens)) return false;
    if (context.isConfirmed) return true;
    if (isAmbiguous(context)) return false;
    if (!isPartOfName(context)) return true;

    // In Title Case or ALL CAPS text, a capital letter does not indicate a name.
    isCaseMeaningful ??= tokens.some((token) => isContentWord(token.text));
    return !isCaseMeaningful;
  });
}
