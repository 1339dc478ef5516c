// Inter covers Latin, Vietnamese, Greek and Cyrillic, with fractions and primes. Noto Emoji stands behind it.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import type { Font } from 'fontkit';
import type { TFontDictionary } from 'pdfmake/interfaces';

export const TEXT_FONT = 'Inter';
const EMOJI_FONT = 'Emoji';

const require = createRequire(import.meta.url);

/** One parsed font serves every document, since parsing it costs more than drawing one. */
function openFont(file: string): Font {
  const font = create(readFileSync(require.resolve(`@expo-google-fonts/${file}.ttf`))) as Font;
  // A glyph keeps the character that it was first asked for. Asked first as part of an accented letter it
  // keeps none, and later documents could not be searched or copied from.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
}

/** Inter would otherwise redraw what was typed: "2x4" as "2×4", and "->" as an arrow. */
function asTyped(font: Font): Font {
  const layout = font.layout.bind(font);
  font.layout = (text) => layout(text, { calt: false });
  return font;
}

const regular = asTyped(openFont('inter/400Regular/Inter_400Regular'));
const bold = asTyped(openFont('inter/700Bold/Inter_700Bold'));
const emoji = openFont('noto-emoji/400Regular/NotoEmoji_400Regular');

// pdfmake hands these to PDFKit, which takes a parsed font as well as the path that its types allow.
export const fonts = {
  [TEXT_FONT]: { normal: [regular], bold: [bold] },
  [EMOJI_FONT]: { normal: [emoji], bold: [emoji] },
} as unknown as TFontDictionary;

const graphemes = new Intl.Segmenter();

function runsOf(typed: string): string | { text: string; font?: string }[] {
  if (/^[\n -~]*$/.test(typed)) return typed;
  const tidy = typed
    .normalize()
    .replaceAll('\t', '    ')
    .replace(/[^\P{Cc}\n]|\uFE0F/gu, '');
  const runs: { text: string; font?: string }[] = [];
  for (const { segment } of graphemes.segment(tidy)) {
    const first = segment.codePointAt(0) ?? 0;
    const font =
      !regular.hasGlyphForCodePoint(first) && emoji.hasGlyphForCodePoint(first) ? EMOJI_FONT : undefined;
    const last = runs.at(-1);
    if (last && last.font === font) last.text += segment;
    else runs.push({ text: segment, font });
  }
  return runs;
}

/** A copy of pdfmake content in which each character has a font that can draw it. */
export function withFallbackFont<Node>(node: Node): Node {
  if (typeof node === 'string') {
    const text = runsOf(node);
    return (typeof text === 'string' ? text : { text }) as Node;
  }
  if (Array.isArray(node)) return node.map(withFallbackFont) as Node;
  if (typeof node !== 'object' || node === null) return node;
  const entries = Object.entries(node).map(([key, value]) => {
    if (typeof value !== 'string') return [key, withFallbackFont(value)];
    return [key, key === 'text' ? runsOf(value) : value];
  });
  return Object.fromEntries(entries) as Node;
}
