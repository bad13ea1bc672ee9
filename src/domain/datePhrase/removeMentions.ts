import type { Mention, Token } from './types';
import { MONTHS, WEEKDAYS } from './vocabulary';

interface Span {
  startOffset: number;
  endOffset: number;
}

const INNER_SEPARATORS = new Set(['', '.', ',', '.,', '@', '-', '–']);
const SEPARATORS = new Set(',;:-–—|·，、،');
const CLOSING_PUNCTUATION = new Set('.!?)]。！？）');
/** Punctuation that touches the phrase or stands alone. The sign of "-5" and the dot of ".env" are neither. */
const LEADING_PUNCTUATION_PATTERN = /^(?:[-–—,;:.!?，、。！？،]+|\s+[-–—,;:|·](?=\s|$))/;
const CLOSING_BRACKETS = new Map([
  ['(', ')'],
  ['[', ']'],
  ['（', '）'],
]);

/** True for "Fri", "Sept" and "p.m", whose final period is part of the phrase. */
function isAbbreviation(word: string): boolean {
  return word.endsWith('.m') || (word.length <= 5 && (WEEKDAYS.has(word) || MONTHS.has(word)));
}

/** Joins the text on both sides of a removed phrase, without the punctuation that set the phrase off. */
function joinAroundGap(textBefore: string, textAfter: string): string {
  const left = textBefore.trimEnd();
  if (left === '') return textAfter.replace(LEADING_PUNCTUATION_PATTERN, '');

  const right = textAfter.trimStart();
  const firstCharacter = right.charAt(0);
  const startsWithPunctuation = SEPARATORS.has(firstCharacter) || CLOSING_PUNCTUATION.has(firstCharacter);
  const lastCharacter = left.slice(-1);
  const closingBracket = CLOSING_BRACKETS.get(lastCharacter);
  if (closingBracket === firstCharacter) return joinAroundGap(left.slice(0, -1), right.slice(1));
  if (closingBracket) return left + joinAroundGap('', right).trimStart();
  if (lastCharacter === '@') return joinAroundGap(left.slice(0, -1), textAfter);
  if (SEPARATORS.has(lastCharacter) && (right === '' || startsWithPunctuation)) {
    return left.slice(0, -1).trimEnd() + textAfter;
  }
  return startsWithPunctuation || right !== textAfter ? left + textAfter : textBefore + right;
}

/** Returns the character ranges of `mentions`. Adjacent mentions, as in "Fri, March 5 @ 3pm", share one range. */
function findSpans(text: string, mentions: Mention[], tokens: Token[]): Span[] {
  const spans: Span[] = [];
  let span: Span | undefined;
  let previousEndIndex = 0;
  for (const { startIndex, endIndex } of mentions) {
    const firstToken = tokens[startIndex];
    const lastToken = tokens[endIndex - 1];
    if (!firstToken || !lastToken) continue;

    const hasFinalPeriod = text.charAt(lastToken.endOffset) === '.' && isAbbreviation(lastToken.word);
    const endOffset = lastToken.endOffset + (hasFinalPeriod ? 1 : 0);
    if (span && startIndex === previousEndIndex && INNER_SEPARATORS.has(firstToken.separator)) {
      span.endOffset = endOffset;
    } else {
      span = { startOffset: firstToken.startOffset, endOffset };
      spans.push(span);
    }
    previousEndIndex = endIndex;
  }
  return spans;
}

/** Returns `text` without `mentions`. Characters away from a removed phrase are unchanged. */
export function removeMentions(text: string, mentions: Mention[], tokens: Token[]): string {
  // Removing from the right keeps the offsets of earlier spans valid.
  return findSpans(text, mentions, tokens)
    .reduceRight((title, span) => joinAroundGap(title.slice(0, span.startOffset), title.slice(span.endOffset)), text)
    .trim();
}
