const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Whether every word of the query occurs in one of the texts, whatever its case or accents. */
export function matchesQuery(query: string, texts: readonly (string | null | undefined)[]): boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return true;
  const haystack = fold(texts.join(' '));
  return words.every((word) => haystack.includes(word));
}

/** A phone number is found with or without its punctuation. */
export function contactWords(person: { name: string; phone?: string | null; email?: string | null }) {
  return [person.name, person.phone, person.phone?.replace(/\D/g, ''), person.email];
}
