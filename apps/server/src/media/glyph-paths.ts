import { createRequire } from 'node:module';
import { glyphNames } from '@crm/domain/pricebook/look';

let paths: Map<string, string> | undefined;

const exportName = (glyph: string) =>
  `mdi-${glyph}`.replace(/-(\w)/g, (_, first: string) => first.toUpperCase());

/** The package holds 7,000 icons, so it is let go once the tiles' own are taken from it. */
function loadPaths(): Map<string, string> {
  const require = createRequire(import.meta.url);
  const icons = require('@mdi/js') as Record<string, string>;
  Reflect.deleteProperty(require.cache, require.resolve('@mdi/js'));
  return new Map(glyphNames.map((glyph) => [glyph, icons[exportName(glyph)] ?? '']));
}

/** SVG path data in a box of 24 by 24. */
export const glyphPath = (glyph: string): string => (paths ??= loadPaths()).get(glyph) ?? '';
