import { getJoinedWord, hasWordPair, skipWord } from '../tokens';
import type { Match, Token } from '../types';
import { isDayPart } from '../vocabulary';

/** Extends `match` over a day part that follows it: "tomorrow morning", "at 7 in the evening". */
export function appendDayPart(match: Match, tokens: Token[]): Match {
  const { endIndex } = match;
  const dayPartIndex = hasWordPair(tokens, endIndex, 'in', 'the') ? endIndex + 2 : skipWord(tokens, endIndex, 'at');
  const dayPart = getJoinedWord(tokens, dayPartIndex);
  if (!isDayPart(dayPart)) return match;
  // In "7am morning run" the day part belongs to the title.
  if (match.fields.time && dayPartIndex === endIndex) return match;

  return {
    endIndex: dayPartIndex + 1,
    // "sat morning" and "at 7 in the evening" have no second meaning.
    form: match.form === 'adverb' ? 'adverb' : 'plain',
    fields: { ...match.fields, dayPart },
  };
}
