import { getJoinedWord, skipWords } from '../tokens';
import type { Match, Token } from '../types';
import { isDayPart } from '../vocabulary';

/** Extends `match` over a day part that follows it: "tomorrow morning", "at 7 in the evening". */
export function appendDayPart(match: Match, tokens: Token[]): Match {
  const dayPartIndex = Math.max(
    skipWords(tokens, match.endIndex, 'in', 'the'),
    skipWords(tokens, match.endIndex, 'at'),
  );
  const dayPart = getJoinedWord(tokens, dayPartIndex);
  if (!isDayPart(dayPart)) return match;
  // In "7am morning run" the day part belongs to the title.
  if (match.fields.time && dayPartIndex === match.endIndex) return match;

  return {
    endIndex: dayPartIndex + 1,
    // "sat morning" and "at 7 in the evening" have no second meaning.
    form: match.form === 'adverb' ? 'adverb' : 'plain',
    fields: { ...match.fields, dayPart },
  };
}
