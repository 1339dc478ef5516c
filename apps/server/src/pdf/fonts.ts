// Inter covers Latin, Vietnamese, Greek and Cyrillic, with fractions and primes. Noto stands behind it, for
// emoji and for other scripts.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import type { Font } from 'fontkit';
import { LRUCache } from 'lru-cache';
import type { TFontDictionary } from 'pdfmake/interfaces';

export const TEXT_FONT = 'Inter';
const EMOJI_FONT = 'Emoji';

/** Each is a Fontsource package. "sc" holds kana and the usual Chinese characters, traditional ones too. */
const SCRIPTS = 'sc kr arabic hebrew devanagari bengali gurmukhi gujarati tamil telugu thai'.split(' ');

const require = createRequire(import.meta.url);

const readFont = (file: string) => create(readFileSync(require.resolve(file))) as Font;

/**
 * A glyph keeps the character that it was first asked for. Asked first as part of an accented letter it
 * keeps none, and later documents could not be searched or copied from.
 */
function searchable(font: Font): Font {
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
}

/** Inter would otherwise redraw what was typed: "2x4" as "2×4", and "->" as an arrow. */
function asTyped(font: Font): Font {
  const layout = font.layout.bind(font);
  font.layout = (text) => layout(text, { calt: false });
  return font;
}

// One parsed font serves every document, since parsing it costs more than drawing one.
const openStatic = (file: string) => searchable(readFont(`@expo-google-fonts/${file}.ttf`));
const regular = asTyped(openStatic('inter/400Regular/Inter_400Regular'));
const bold = asTyped(openStatic('inter/700Bold/Inter_700Bold'));
const emoji = openStatic('noto-emoji/400Regular/NotoEmoji_400Regular');

export const isInTextFont = (text: string): boolean =>
  [...text.replace(/\s/g, '')].every((character) => bold.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

/** Fontsource cuts a font into small files, so a document opens only those that its letters are in. */
interface Slice {
  name: string;
  file: string;
  ranges: number[][];
}

function slicesOf(script: string): Slice[] {
  const folder = `@fontsource-variable/noto-sans-${script}`;
  return Object.entries(require(`${folder}/unicode.json`) as Record<string, string>).map(([subset, list]) => {
    const name = `noto-sans-${script}-${subset.replace(/[[\]]/g, '')}`;
    const ranges = list.split(',').map((range) =>
      range
        .slice(2)
        .split('-')
        .map((hex) => parseInt(hex, 16)),
    );
    return { name, file: `${folder}/files/${name}-wght-normal.woff2`, ranges };
  });
}

let slices: Slice[] | undefined;

// An open slice takes a few megabytes, and Chinese has a hundred.
const SLICES_PER_DOCUMENT = 60;
const openSlices = new LRUCache<Slice, Font>({
  max: 12,
  memoMethod: ({ name, file }) =>
    // PDFKit tells fonts apart by this name, which the slices of one font share.
    Object.defineProperty(searchable(readFont(file).getVariation({ wght: 400 })), 'postscriptName', {
      value: name,
    }),
});

/** The fonts of one document, which grow as its characters are looked up. */
export function createFontSet() {
  const families: Record<string, { normal: [Font]; bold: [Font] }> = {
    [TEXT_FONT]: { normal: [regular], bold: [bold] },
    [EMOJI_FONT]: { normal: [emoji], bold: [emoji] },
  };
  let room = SLICES_PER_DOCUMENT;

  function fontOf(slice: Slice): Font | undefined {
    if (!families[slice.name] && room-- > 0) {
      const font = openSlices.memo(slice);
      families[slice.name] = { normal: [font], bold: [font] };
    }
    return families[slice.name]?.normal[0];
  }

  return {
    // pdfmake hands these to PDFKit, which takes a parsed font as well as the path that its types allow.
    fonts: families as unknown as TFontDictionary,
    /** The name of a font that draws this user-perceived character, if we have one. */
    fontFor(grapheme: string): string | undefined {
      const points = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')].map(
        (character) => character.codePointAt(0) ?? 0,
      );
      const draws = (font?: Font) => points.every((point) => font?.hasGlyphForCodePoint(point));
      if (draws(regular)) return TEXT_FONT;
      if (draws(emoji)) return EMOJI_FONT;

      slices ??= SCRIPTS.flatMap(slicesOf);
      const [first = 0] = points;
      const spans = ({ ranges }: Slice) =>
        ranges.some(([from = 0, to = from]) => first >= from && first <= to);
      return slices.find((slice) => spans(slice) && draws(fontOf(slice)))?.name;
    },
  };
}
