import { createWordSet } from './vocabulary';

/** Words that start a noun phrase: "the Monday report" names a report. */
export const DETERMINERS = createWordSet('a an the my your our their some any');

/** Words that make the number before them a quantity. */
export const UNITS = createWordSet(`
  of off cup cups tsp tbsp teaspoon teaspoons tablespoon tablespoons oz ounce ounces lb lbs pound pounds g kg kilo
  ml l liter litre pint quart gal gallon inch inches ft foot feet yard yards mm cm km mile miles dozen percent
  hour hours hr min mins minute minutes dollars euros price pace ratio scale`);

/** Words that make the number after them a position or a measure: "page 3/10". */
export const NUMBER_LABELS = createWordSet('page part chapter episode step level verse size score ratio scale');

/** Words that make the date after them a reference point or a topic instead of the due date. */
export const REFERENCE_WORDS = createWordSet('last past previous other following since after about of to through thru');

const FUNCTION_WORDS = createWordSet(`
  a an the my your our their at on in by for from to with w without about after before until around
  re via and or but so then if when please i we is`);

/** True for a word that can be the noun that a preceding word modifies. */
export function isContentWord(word: string): boolean {
  return /^[a-z]/.test(word) && !FUNCTION_WORDS.has(word);
}
