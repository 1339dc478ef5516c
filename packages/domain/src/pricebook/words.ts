const NOT_ASCII = /[^ -~\n]/;
const ACCENTS = /[\u0300-\u036f]/g;
const FRACTIONS = /[¼-¾⅐-⅞]/g;
// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  '×': 'x',
  '⁄': '/',
};
const UNSPLIT = /[łøđßœæ×⁄]/g;

// A word keeps the slash or point between its digits, so that "3/4" and "2.5" stay whole.
const WORD = /(?:[a-z\u00c0-\u1fff\u3040-\ud7ff]|\d(?:[./](?=\d))?)+/g;

/** Lower case and without accents: "Évier ¾″" becomes "evier 3/4′′". */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(FRACTIONS, ' $&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT, (letter) => PLAIN[letter] ?? letter);
}

export const wordsOf = (text: string): string[] => fold(text).match(WORD) ?? [];

/** Sorts as a person expects: without regard to case or accents, and "5 gal" before "40 gal". */
export const sortKey = (text: string): string =>
  fold(text).replace(/\d+/g, (digits) => digits.padStart(9, '0'));

export const byText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
