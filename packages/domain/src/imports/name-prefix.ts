import { joinCategory } from '../pricebook/categories';

// The colon of a ratio or a time ("3:1 mix") and of a web address divides nothing.
const DIVIDER = /:(?![\d/])|(?<!\d):(?!\/)/;

/** "Roofing: Ridge vent" as a category and a name, or null when the name has no such prefix. */
export function splitPrefix(fullName: string): { category: string; name: string } | null {
  const parts = fullName.split(DIVIDER);
  const name = parts.pop()?.trim();
  const category = joinCategory(...parts);
  return name && category ? { category, name } : null;
}
