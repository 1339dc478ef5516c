// A spreadsheet runs a CSV cell that starts like a formula. A leading apostrophe keeps it text.
const FORMULA_LIKE = /^'*[=+\-@\t\r]/;

export const guardFormula = (text: string): string => (FORMULA_LIKE.test(text) ? `'${text}` : text);

/** Undoes `guardFormula`, and the ="007" by which other programs keep leading zeros. */
export function unguardFormula(text: string): string {
  if (text.startsWith("'") && FORMULA_LIKE.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
