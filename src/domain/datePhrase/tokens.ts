import type { Token } from './types';

// Latin letters only: text in a script without spaces may touch a date, as in "开会3pm".
const ALPHANUMERIC = '[A-Za-z0-9\\u00C0-\\u024F\\u0300-\\u036F\\u1E00-\\u1EFF]+';
// Inner punctuation keeps "3/15", "today's", "sun-dried", file names and addresses in one token.
const INNER_PUNCTUATION = "(?::\\/\\/|[-–/:.'’_=?]|@(?!\\d))";
const WORD = `[$€£#+]?${ALPHANUMERIC}(?:${INNER_PUNCTUATION}${ALPHANUMERIC})*[%"”″]?`;
// A quotation is a single token, so nothing inside it matches.
const QUOTATION = '["“][^"“”]*["”]';
const TOKEN_PATTERN = new RegExp(`${WORD}|${QUOTATION}`, 'g');

const WHITESPACE_ONLY = [''];

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEndOffset = 0;
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const endOffset = match.index + match[0].length;
    tokens.push({
      text: match[0],
      word: match[0].toLowerCase(),
      startOffset: match.index,
      endOffset,
      separator: text.slice(previousEndOffset, match.index).trim(),
    });
    previousEndOffset = endOffset;
  }
  return tokens;
}

/** Returns the word at `index` when one of `separators` joins it to the previous token, else an empty string. */
export function getJoinedWord(tokens: Token[], index: number, separators: string[] = WHITESPACE_ONLY): string {
  const token = tokens[index];
  return token && separators.includes(token.separator) ? token.word : '';
}

/** Returns the word before `index` when only whitespace follows it, else an empty string. */
export function getPreviousWord(tokens: Token[], index: number): string {
  return tokens[index]?.separator === '' ? (tokens[index - 1]?.word ?? '') : '';
}

/** Returns the index after `words` when they appear in order at `index`, else `index`. */
export function skipWords(tokens: Token[], index: number, ...words: string[]): number {
  return words.every((word, offset) => getJoinedWord(tokens, index + offset) === word) ? index + words.length : index;
}

/** True for "Sunday"; false for "sunday", "SUNDAY", "I" and "Sam's". */
export function isCapitalized(token: Token | undefined): boolean {
  return token !== undefined && /^[A-Z][a-z\u00DF-\u00FF]+$/.test(token.text);
}
