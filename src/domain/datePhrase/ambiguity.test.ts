import { parseDatePhrase } from '.';

/** Wednesday 3 March 2027, 10:00 local time. */
const OPTIONS = { now: new Date(2027, 2, 3, 10, 0), weekStart: 1 };

describe.each([
  ['no date', ['', '   ', 'fold the laundry', 'ask June about the van', '买牛奶']],
  ['two different dates', ['lunch Monday or Tuesday at noon', 'gym Mon Wed Fri', 'today plan 4/18', 'sat or sun hike']],
  ['two different times', ['9am pack and leave at 4pm']],
  ['a weekday that contradicts its date', ['party Monday, March 5']],
  ['a date range', ['trip March 5 - 9', 'trip 5 to 9 March', 'trip March 5 and 6']],
  ['an impossible date', ['party Feb 30 at 3pm', 'party 4/31', 'party 2/29/2027', 'party 25/12 7pm']],
  [
    'an indirect date',
    ['notes from Monday', 'bill for last Friday', 'pack two days before Friday', 'go Friday after next'],
  ],
  ['a quantity', ['1/3 cup of rice', 'get 3/8 washers', 'cut 3/4" pipe', 'finish page 3/12', 'build 1:48 glider']],
  ['a citation', ['Luke 2:14', 'memorize Matthew 18:21']],
  ['a noun phrase', ['print the Monday report', 'ask for a 4pm slot', 'dry it in the sun', 'meet on the 3rd floor']],
  ['a homograph', ['pack sun hats', 'retake SAT', 'midnight snack', 'write daily summary', 'step 2 may fail']],
  ['a name', ['record Monday Night Football', 'plan Taco Tuesday dinner', 'read Around the World in 80 Days']],
  ['a quotation', ['learn "Tomorrow" on piano', 'reply “see you Friday”']],
  [
    'part of a longer token',
    ["sort today's mail", 'email friday@example.com', 'open example.com/2027/03/05', '#monday'],
  ],
])('text with %s', (_kind, texts) => {
  it.each(texts)('returns null for "%s"', (text) => {
    expect(parseDatePhrase(text, OPTIONS)).toBeNull();
  });
});

describe('a date beside a false match', () => {
  it.each([
    'buy 1/2 gallon of milk',
    'read Luke 2:14',
    'pack sun hats',
    'book the 3pm train',
    'look at 3 apartments',
    'find 24/7 pharmacy',
    'watch "Tomorrow Never Dies"',
    'take vitamin A',
  ])('keeps "%s" as the title', (title) => {
    expect(parseDatePhrase(`${title} tomorrow`, OPTIONS)).toMatchObject({ date: '2027-03-04', time: null, title });
  });
});

describe('a date that resembles a false match', () => {
  it.each([
    ['call Sam Friday about the lease', 'call Sam about the lease'],
    ['Call Sam Tomorrow Re Lease', 'Call Sam Re Lease'],
    ['Friday Costco run', 'Costco run'],
    ['Dentist 10:30', 'Dentist'],
    ['Train 17:42 tomorrow', 'Train'],
    ['3/4 dentist', 'dentist'],
    ['dentist 3/15 checkup', 'dentist checkup'],
    ['team 15:00 meeting', 'team meeting'],
    ['call Jan 5 pm', 'call Jan'],
    ['read chapter 2 March 9', 'read chapter 2'],
    ['Friday 2nd interview', '2nd interview'],
  ])('removes the phrase from "%s"', (text, expected) => {
    expect(parseDatePhrase(text, OPTIONS)?.title).toBe(expected);
  });
});
