/** "Dana Reyes · 18 Alder Street", without the facts that are missing. */
export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');
