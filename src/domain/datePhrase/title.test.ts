import * as fc from 'fast-check';

import { parseDatePhrase } from '.';

/** Wednesday 3 March 2027, 10:00 local time. */
const OPTIONS = { now: new Date(2027, 2, 3, 10, 0), weekStart: 1 };

describe('the remaining title', () => {
  it.each([
    ['call Sam on Friday', 'call Sam'],
    ['essay is due by next Tuesday', 'essay'],
    ['leave at around 4pm', 'leave'],
    ['book a table for tomorrow at 7pm with Ana', 'book a table with Ana'],
  ])('omits the prepositions of the phrase in "%s"', (text, expected) => {
    expect(parseDatePhrase(text, OPTIONS)?.title).toBe(expected);
  });

  it.each(['turn the heating on', 'stop by', 'check in'])('keeps the particle of "%s"', (title) => {
    expect(parseDatePhrase(`${title} tomorrow`, OPTIONS)?.title).toBe(title);
  });

  it.each([
    ['Tomorrow: buy milk', 'buy milk'],
    ['tomorrow - buy milk', 'buy milk'],
    ['buy milk - tomorrow', 'buy milk'],
    ['buy milk (tomorrow 3pm)', 'buy milk'],
    ['buy milk (oat, tomorrow)', 'buy milk (oat)'],
    ['buy milk (tomorrow, oat)', 'buy milk (oat)'],
    ['buy milk, tomorrow, and eggs', 'buy milk, and eggs'],
    ['fly Fri., Mar. 12 at 6:05 a.m. to Denver', 'fly to Denver'],
  ])('omits the punctuation of the phrase in "%s"', (text, expected) => {
    expect(parseDatePhrase(text, OPTIONS)?.title).toBe(expected);
  });

  it.each([
    ['Call the vet tomorrow. Ask about shots', 'Call the vet. Ask about shots'],
    ['is the pool open tomorrow?', 'is the pool open?'],
    ['tomorrow .env cleanup', '.env cleanup'],
    ['开会3pm讨论预算', '开会讨论预算'],
  ])('keeps the other characters of "%s"', (text, expected) => {
    expect(parseDatePhrase(text, OPTIONS)?.title).toBe(expected);
  });

  describe.each(['🎂 cake for 👨‍👩‍👧', '准备会议资料', 'اتصل بأمي', 'פגישה עם דני', 'İzmir  café', `Jo's "big" day`])(
    'with "%s"',
    (title) => {
      it.each([`${title} tomorrow at 5pm`, `tomorrow at 5pm ${title}`])('is unchanged in "%s"', (text) => {
        expect(parseDatePhrase(text, OPTIONS)?.title).toBe(title);
      });
    },
  );

  it('is empty when the text is only a phrase', () => {
    expect(parseDatePhrase('on Friday at 5pm', OPTIONS)?.title).toBe('');
  });

  it('is a subsequence of the text for any mix of date words and punctuation', () => {
    const words =
      'every next the on at by in due is 2 31st 3/4 5:30 pm days sat Friday May tonight milk , . - @ ( ) " 🎂 会'.split(
        ' ',
      );
    const part = fc.tuple(fc.constantFrom(...words), fc.constantFrom(' ', ' ', ''));

    fc.assert(
      fc.property(fc.array(part, { maxLength: 7 }), (parts) => {
        const text = parts.flat().join('');
        const unmatchedCharacters = [...(parseDatePhrase(text, OPTIONS)?.title ?? '')];
        for (const character of text) {
          if (character === unmatchedCharacters[0]) unmatchedCharacters.shift();
        }

        expect(unmatchedCharacters).toEqual([]);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
