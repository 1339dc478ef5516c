// Other names that the trades use for the same thing. They are written as `wordsOf` splits them.
const groups = [
  ['ac', 'a c', 'air conditioner', 'air conditioning'],
  ['ahu', 'air handler'],
  ['tstat', 'thermostat'],
  ['wh', 'hwh', 'water heater'],
  ['prv', 'pressure reducing valve'],
  ['ro', 'reverse osmosis'],
  ['gfci', 'gfi', 'ground fault'],
  ['afci', 'arc fault'],
  ['outlet', 'receptacle'],
  ['ev', 'electric vehicle'],
  ['drywall', 'sheetrock'],
  ['lvp', 'vinyl plank'],
  ['pt', 'pressure treated'],
  ['gutter', 'eavestrough'],
  ['labor', 'labour'],
];

const ANY_TERM = new RegExp(`\\b(${groups.flat().join('|')})s?\\b`, 'g');

const otherWords = new Map(
  groups.flatMap((terms) => {
    const words = terms.flatMap((term) => term.split(' ')).filter((word) => word.length > 1);
    return terms.map((term) => [term, [...new Set(words)]]);
  }),
);

/** The words of every name for what these words name: "ac" and "conditioning" for "central air conditioner". */
export const otherNamesIn = (words: readonly string[]): string[] =>
  [...words.join(' ').matchAll(ANY_TERM)].flatMap(([, term = '']) => otherWords.get(term) ?? []);
