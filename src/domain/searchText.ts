import { deburr } from 'es-toolkit/string';

/** Accents of Latin, Greek and Cyrillic, and the vowel points of Hebrew and Arabic. */
const DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

/** Removes the differences that a search ignores: letter case, accents and typographic quotes. */
export function normalizeSearchText(text: string): string {
  const withoutDiacritics = text.normalize('NFKD').replace(DIACRITICS, '');
  return deburr(withoutDiacritics)
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .normalize('NFC');
}

/** Returns the words of `query`. A to-do matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
