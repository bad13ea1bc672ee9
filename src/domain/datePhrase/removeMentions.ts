import type { Mention, Token } from './types';
import { MONTHS, WEEKDAYS } from './vocabulary';

const SEPARATORS = new Set(',;:-–—|·，、،');
const CLOSING_PUNCTUATION = new Set('.!?)]。！？）');
const BRACKET_PAIRS = ['()', '[]', '（）'];

/** True for "Fri", "Sept" and "p.m", whose final period is part of the phrase. */
function isAbbreviation(word: string): boolean {
  return word.endsWith('.m') || (word.length <= 5 && (WEEKDAYS.has(word) || MONTHS.has(word)));
}

/** Joins the text on both sides of a removed phrase, without the punctuation that set the phrase off. */
function joinAroundGap(textBefore: string, textAfter: string): string {
  const left = textBefore.trimEnd();
  const right = textAfter.trimStart();
  const lastCharacter = left.slice(-1);
  const firstCharacter = right.slice(0, 1);
  const startsWithPunctuation = SEPARATORS.has(firstCharacter) || CLOSING_PUNCTUATION.has(firstCharacter);

  if (lastCharacter === '@') return joinAroundGap(left.slice(0, -1), textAfter);
  if (BRACKET_PAIRS.includes(lastCharacter + firstCharacter)) return joinAroundGap(left.slice(0, -1), right.slice(1));
  if (left === '') return startsWithPunctuation ? right.slice(1) : right;
  if (SEPARATORS.has(lastCharacter) && (right === '' || startsWithPunctuation)) {
    return left.slice(0, -1).trimEnd() + textAfter;
  }
  if (BRACKET_PAIRS.some((pair) => pair.startsWith(lastCharacter))) return left + right;
  return startsWithPunctuation || right !== textAfter ? left + textAfter : textBefore + right;
}

/** Returns `text` without `mentions`. Characters away from a removed phrase are unchanged. */
export function removeMentions(text: string, mentions: Mention[], tokens: Token[]): string {
  // Removing from the right keeps the offsets of earlier mentions valid.
  const title = mentions.reduceRight((remainingText, { startIndex, endIndex }) => {
    const firstToken = tokens[startIndex];
    const lastToken = tokens[endIndex - 1];
    if (!firstToken || !lastToken) return remainingText;

    const hasFinalPeriod = remainingText[lastToken.endOffset] === '.' && isAbbreviation(lastToken.word);
    const endOffset = lastToken.endOffset + (hasFinalPeriod ? 1 : 0);
    return joinAroundGap(remainingText.slice(0, firstToken.startOffset), remainingText.slice(endOffset));
  }, text);
  return title.trim();
}
