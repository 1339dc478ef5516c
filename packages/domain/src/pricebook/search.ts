// One search for the app and the server. It looks terms up in the book's vocabulary, which is far
// smaller than its text, so a keystroke costs little however long the descriptions are.
import uFuzzy from '@leeoniya/ufuzzy';
import { otherNamesIn } from './trade-terms';
import { wordsOf } from './words';

export interface Searchable {
  name: string;
  code?: string | null;
  category?: string | null;
  description?: string | null;
}

/** Returns what matches every word of the query, best first; equals keep the order they were given in. */
export type Search<Thing> = (query: string) => Thing[];

const WEIGHT = { name: 8, code: 8, otherName: 7, category: 3, description: 1 };
const WEIGHT_BITS = 4;
const FIT = { whole: 4, start: 3, misspelt: 2, inside: 1 };
const MAX_TERMS = 12;
const SHORTEST_INSIDE = 3;
const SHORTEST_TYPO = 4;

const oneError = {
  intraSlice: [0, Infinity] as [number, number],
  intraIns: 1,
  intraSub: 1,
  intraTrn: 1,
  intraDel: 1,
} as const;
const speller = new uFuzzy({ intraMode: 1, intraRules: () => oneError });

const hasDigit = (word: string) => /\d/.test(word);
const singular = (term: string) => (term.length > 3 ? term.replace(/([^s])s$/, '$1') : term);

/** For each word, where it occurs: a thing's position with the weight of the field in its low bits. */
function indexWords<Thing>(things: readonly Thing[], textsOf: (thing: Thing) => readonly Searchable[]) {
  const postings = new Map<string, number[]>();
  const add = (words: readonly string[], position: number, weight: number) => {
    for (const word of words) {
      const posting = (position << WEIGHT_BITS) | weight;
      const known = postings.get(word);
      if (known) known.push(posting);
      else postings.set(word, [posting]);
    }
  };
  const categories = new Map<string, string[]>();
  const categoryWords = (category: string) => {
    const words = categories.get(category) ?? [...wordsOf(category), ...otherNamesIn(wordsOf(category))];
    categories.set(category, words);
    return words;
  };
  things.forEach((thing, position) => {
    for (const { name, code, category, description } of textsOf(thing)) {
      const nameWords = wordsOf(name);
      add(nameWords, position, WEIGHT.name);
      add(otherNamesIn(nameWords), position, WEIGHT.otherName);
      const codeWords = wordsOf(code ?? '');
      // "WH-40" is found as "wh40" too.
      add(codeWords.length > 1 ? [...codeWords, codeWords.join('')] : codeWords, position, WEIGHT.code);
      add(categoryWords(category ?? ''), position, WEIGHT.category);
      add(wordsOf(description ?? ''), position, WEIGHT.description);
    }
  });
  return postings;
}

/** Scans words that stand between spaces in one text, which is several times quicker than testing each. */
function wordsHolding(part: string, wordList: string): string[] {
  const words: string[] = [];
  for (let at = wordList.indexOf(part); at >= 0;) {
    const end = wordList.indexOf(' ', at);
    words.push(wordList.slice(wordList.lastIndexOf(' ', at) + 1, end));
    at = wordList.indexOf(part, end);
  }
  return words;
}

function fitOf(word: string, term: string): number {
  const at = word.indexOf(term);
  if (at === 0) return word.length === term.length ? FIT.whole : FIT.start;
  return at > 0 && term.length >= SHORTEST_INSIDE ? FIT.inside : 0;
}

/** `textsOf` may give several texts for one thing: a level set is found by any of its levels. */
export function createSearch<Thing>(
  things: readonly Thing[],
  textsOf: (thing: Thing) => readonly Searchable[],
): Search<Thing> {
  const postings = indexWords(things, textsOf);
  const vocabulary = [...postings.keys()];
  const wordList = ` ${vocabulary.join(' ')} `;
  // A wrong digit is another size or part, never a typo to forgive.
  const spellable = vocabulary.filter((word) => word.length >= SHORTEST_TYPO - 1 && !hasDigit(word));

  function scoreTerm(term: string, forgiving: boolean): Uint8Array {
    const scores = new Uint8Array(things.length);
    const credit = (word: string, fit: number) => {
      for (const posting of postings.get(word) ?? []) {
        const position = posting >> WEIGHT_BITS;
        scores[position] = Math.max(scores[position] ?? 0, fit * (posting & ((1 << WEIGHT_BITS) - 1)));
      }
    };
    const stem = singular(term);
    for (const word of wordsHolding(stem, wordList)) {
      const fit = word === term ? FIT.whole : fitOf(word, stem);
      if (fit > 0) credit(word, fit);
    }
    if (forgiving && term.length >= SHORTEST_TYPO && /^[a-z]{1,24}$/.test(term)) {
      for (const index of speller.filter(spellable, term) ?? []) {
        const word = spellable[index] ?? '';
        const isWholeWord = word.length <= term.length + 1 && speller.filter([term], word)?.length === 1;
        credit(word, isWholeWord ? FIT.misspelt : FIT.inside);
      }
    }
    return scores;
  }

  function rank(terms: readonly string[], forgiving: boolean): Thing[] {
    const totals = new Uint16Array(things.length).fill(1);
    for (const term of terms) {
      const scores = scoreTerm(term, forgiving);
      for (let position = 0; position < totals.length; position++) {
        const total = totals[position];
        const score = scores[position];
        totals[position] = total && score ? total + score : 0;
      }
    }
    // Totals are small integers, so buckets order the matches without a sort.
    const buckets: Thing[][] = [];
    for (let position = 0; position < totals.length; position++) {
      const total = totals[position];
      if (total) (buckets[total] ??= []).push(things[position] as Thing);
    }
    return ([] as Thing[]).concat(...buckets.filter(Boolean).reverse());
  }

  return (query) => {
    const terms = [...new Set(wordsOf(query))].slice(0, MAX_TERMS);
    if (terms.length === 0) return query.trim() === '' ? [...things] : [];
    const asTyped = rank(terms, false);
    return asTyped.length > 0 ? asTyped : rank(terms, true);
  };
}
