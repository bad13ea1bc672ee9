import { filterMentions } from './filterMentions';
import { findMentions } from './findMentions';
import { hasIndirectDate } from './indirectDates';
import { mergeMentions } from './mergeMentions';
import { removeMentions } from './removeMentions';
import { resolvePhrase } from './resolvePhrase';
import { tokenizeText } from './tokens';
import type { DatePhrase, DatePhraseOptions } from './types';

export type { DatePhrase, DatePhraseOptions } from './types';

/**
 * Returns the due date, time and repeat that `text` names, with the title that remains without them.
 * Returns null when `text` names none, or is ambiguous. Runs in time linear in the length of `text`.
 */
export function parseDatePhrase(text: string, options: DatePhraseOptions): DatePhrase | null {
  const tokens = tokenizeText(text);
  const mentions = filterMentions(findMentions(tokens, options), tokens);
  if (mentions.length === 0 || hasIndirectDate(mentions, tokens)) return null;

  const fields = mergeMentions(mentions);
  return fields && resolvePhrase(fields, removeMentions(text, mentions, tokens), options.now);
}
