import { countDaysBetweenWeekdays } from '../calendar';
import { getJoinedWord, getWordAfterDash, skipWord } from '../tokens';
import type { Match, Matcher, MatchForm, Token } from '../types';
import { createWordSet, isDayPart, PLURAL_WEEKDAYS, WEEKDAYS } from '../vocabulary';

interface WeekdayList {
  weekdays: number[];
  endIndex: number;
}

const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const WORKDAYS = [1, 2, 3, 4, 5];
const WEEKEND_DAYS = [6, 7];
const LIST_SEPARATORS = ['.', ',', '.,', '&', '+', '/'];
const RANGE_WORDS = createWordSet('to through thru');

function parseWeekday(word: string): number | undefined {
  return WEEKDAYS.get(word) ?? PLURAL_WEEKDAYS.get(word);
}

function listWeekdayRange(firstWord: string, lastWord: string): number[] | null {
  const first = parseWeekday(firstWord);
  const last = parseWeekday(lastWord);
  if (!first || !last) return null;
  const dayCount = countDaysBetweenWeekdays(first, last);
  return ALL_WEEKDAYS.filter((weekday) => countDaysBetweenWeekdays(first, weekday) <= dayCount);
}

/** Returns the weekdays of one token: "mon", "mondays", "weekend", "mon-fri" or "mon/wed". */
function parseWeekdayGroup(word: string): number[] | null {
  if (word === 'weekday' || word === 'weekdays') return WORKDAYS;
  if (word === 'weekend' || word === 'weekends') return WEEKEND_DAYS;

  const [, firstWord, lastWord] = /^([a-z]+)[-–]([a-z]+)$/.exec(word) ?? [];
  if (firstWord && lastWord) return listWeekdayRange(firstWord, lastWord);

  const weekdays = word.split(/[-/]/).map(parseWeekday);
  return weekdays.every((weekday) => weekday !== undefined) ? weekdays : null;
}

/** Reads one list item whose first word is `word`: a weekday group, "Mon to Fri" or "Mon - Fri". */
function readListItem(word: string, tokens: Token[], index: number): WeekdayList | null {
  const hasRangeWord = RANGE_WORDS.has(getJoinedWord(tokens, index + 1));
  const lastWord = hasRangeWord ? getJoinedWord(tokens, index + 2) : getWordAfterDash(tokens, index + 1);
  const range = listWeekdayRange(word, lastWord);
  if (range) return { weekdays: range, endIndex: index + (hasRangeWord ? 3 : 2) };

  const weekdays = parseWeekdayGroup(word);
  return weekdays && { weekdays, endIndex: index + 1 };
}

/** Reads "Mon, Wed and Fri". */
function readWeekdayList(word: string, tokens: Token[], index: number): WeekdayList | null {
  const weekdays = new Set<number>();
  let endIndex = index;
  let item = readListItem(word, tokens, index);
  while (item) {
    for (const weekday of item.weekdays) weekdays.add(weekday);
    endIndex = item.endIndex;
    const itemIndex = getJoinedWord(tokens, endIndex, LIST_SEPARATORS) === 'and' ? endIndex + 1 : endIndex;
    item = readListItem(getJoinedWord(tokens, itemIndex, LIST_SEPARATORS), tokens, itemIndex);
  }
  return weekdays.size > 0 ? { weekdays: ALL_WEEKDAYS.filter((weekday) => weekdays.has(weekday)), endIndex } : null;
}

function createDailyMatch(endIndex: number, form: MatchForm): Match {
  return { endIndex, form, fields: { repeat: { recurrence: 'daily', weekdays: [] } } };
}

function createWeeklyMatch({ weekdays, endIndex }: WeekdayList, form: MatchForm): Match {
  return { endIndex, form, fields: { repeat: { recurrence: 'weekly', weekdays } } };
}

/** Matches the optional "on Mon and Thu" at `index`, after "weekly" or "every week". */
function matchAfterWeekly(tokens: Token[], index: number, form: MatchForm): Match {
  const listIndex = skipWord(tokens, index, 'on');
  const list = readWeekdayList(getJoinedWord(tokens, listIndex), tokens, listIndex);
  return list ? createWeeklyMatch(list, 'plain') : createWeeklyMatch({ weekdays: [], endIndex: index }, form);
}

function matchAfterEvery(tokens: Token[], index: number): Match | null {
  const word = getJoinedWord(tokens, index);
  if (word === 'day') return createDailyMatch(index + 1, 'adverb');
  if (word === 'week') return matchAfterWeekly(tokens, index + 1, 'adverb');
  // The match ends before the day part, which `appendDayPart` reads.
  if (isDayPart(word)) return createDailyMatch(index, 'adverb');

  const list = readWeekdayList(word, tokens, index);
  return list && createWeeklyMatch(list, 'adverb');
}

/** Matches "every day", "daily", "every week", "every Mon and Thu", "Tuesdays" and "weekdays". */
function matchRepeat(word: string, tokens: Token[], index: number): Match | null {
  if (word === 'every' || word === 'each') return matchAfterEvery(tokens, index + 1);
  if (word === 'daily' || word === 'everyday') return createDailyMatch(index + 1, 'homograph');
  if (word === 'weekly') return matchAfterWeekly(tokens, index + 1, 'homograph');

  const list = readWeekdayList(word, tokens, index);
  return list && createWeeklyMatch(list, 'homograph');
}

export const REPEAT_MATCHER: Matcher = {
  firstWords: ['every', 'each', 'daily', 'everyday', 'weekly', 'weekdays', 'weekends', ...PLURAL_WEEKDAYS.keys()],
  match: matchRepeat,
};
