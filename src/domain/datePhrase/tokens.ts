import type { Token } from './types';

// Latin letters only: text in a script without spaces may touch a date, as in "开会3pm".
const ALPHANUMERIC = '[A-Za-z0-9\\u00C0-\\u024F\\u0300-\\u036F\\u1E00-\\u1EFF]+';
// Inner punctuation keeps "3/15", "today's", "sun-dried", file names and addresses in one token.
const INNER_PUNCTUATION = "(?::\\/\\/|[-–/:.'’_=?]|@(?!\\d))";
const WORD = `[$€£#+]?${ALPHANUMERIC}(?:${INNER_PUNCTUATION}${ALPHANUMERIC})*[%"”″]?`;
// A quotation is a single token, so nothing inside it matches.
const QUOTATION = '["“][^"“”]*["”]';
const TOKEN_PATTERN = new RegExp(`(${WORD}|${QUOTATION})`);

export function tokenizeText(text: string): Token[] {
  // The capture group puts the tokens at the odd indexes and the text between them at the even ones.
  const parts = text.split(TOKEN_PATTERN);
  const tokens: Token[] = [];
  let endOffset = 0;
  for (let index = 1; index < parts.length; index += 2) {
    const gap = parts[index - 1] ?? '';
    const tokenText = parts[index] ?? '';
    const startOffset = endOffset + gap.length;
    endOffset = startOffset + tokenText.length;
    const separator = gap === ' ' ? '' : gap.trim();
    tokens.push({ text: tokenText, word: tokenText.toLowerCase(), startOffset, endOffset, separator });
  }
  return tokens;
}

/**
 * Returns the word at `index` when whitespace or one of `separators` joins it to the previous token,
 * else an empty string.
 */
export function getJoinedWord(tokens: Token[], index: number, separators?: string[]): string {
  const token = tokens[index];
  return token && (token.separator === '' || separators?.includes(token.separator)) ? token.word : '';
}

/** Returns the word at `index` when a dash separates it from the previous token, else an empty string. */
export function getWordAfterDash(tokens: Token[], index: number): string {
  const token = tokens[index];
  return token && (token.separator === '-' || token.separator === '–') ? token.word : '';
}

/** Returns the word before `index` when only whitespace follows it, else an empty string. */
export function getPreviousWord(tokens: Token[], index: number): string {
  return index > 0 && tokens[index]?.separator === '' ? (tokens[index - 1]?.word ?? '') : '';
}

/** Returns `index + 1` when `word` is at `index`, else `index`. */
export function skipWord(tokens: Token[], index: number, word: string): number {
  return getJoinedWord(tokens, index) === word ? index + 1 : index;
}

export function hasWordPair(tokens: Token[], index: number, firstWord: string, secondWord: string): boolean {
  return getJoinedWord(tokens, index) === firstWord && getJoinedWord(tokens, index + 1) === secondWord;
}

/** True for "Sunday"; false for "sunday", "SUNDAY", "I" and "Sam's". */
export function isCapitalized(token: Token | undefined): boolean {
  return token !== undefined && /^[A-Z][a-z\u00DF-\u00FF]+$/.test(token.text);
}
