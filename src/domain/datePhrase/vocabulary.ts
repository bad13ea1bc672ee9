import type { DayPart } from './types';

/** Returns the set of the whitespace-separated words in `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Maps each whitespace-separated entry to its 1-based position. `|` separates spellings of one entry. */
function createNumberMap(entries: string): ReadonlyMap<string, number> {
  return new Map(
    [...createWordSet(entries)].flatMap((entry, index) => entry.split('|').map((word) => [word, index + 1] as const)),
  );
}

export const WEEKDAYS = createNumberMap(`
  monday|mon tuesday|tue|tues wednesday|wed|weds thursday|thu|thur|thurs friday|fri saturday|sat sunday|sun`);

export const PLURAL_WEEKDAYS = createNumberMap('mondays tuesdays wednesdays thursdays fridays saturdays sundays');

export const MONTHS = createNumberMap(`
  january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
  september|sep|sept october|oct november|nov december|dec`);

const CARDINALS = createNumberMap(`
  one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty
  twenty-one twenty-two twenty-three twenty-four twenty-five twenty-six twenty-seven twenty-eight twenty-nine thirty`);

export const ORDINALS = createNumberMap(`
  first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth
  twenty-first twenty-second twenty-third twenty-fourth twenty-fifth twenty-sixth twenty-seventh twenty-eighth
  twenty-ninth thirtieth thirty-first`);

export const DIGITS = [...'0123456789'];
export const CARDINAL_FIRST_WORDS = [...DIGITS, ...CARDINALS.keys()];

const DAY_PARTS = createWordSet('morning afternoon evening night');

export function isDayPart(word: string): word is DayPart {
  return DAY_PARTS.has(word);
}

/** Returns the value of "7" or "seven". */
export function parseCardinal(word: string): number | undefined {
  return /^\d{1,3}$/.test(word) ? Number(word) : CARDINALS.get(word);
}

/** Returns the value of "7th" or "seventh". */
export function parseOrdinal(word: string): number | undefined {
  return /^\d{1,2}(?:st|nd|rd|th)$/.test(word) ? parseInt(word, 10) : ORDINALS.get(word);
}
