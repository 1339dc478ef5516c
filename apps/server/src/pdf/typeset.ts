// Cuts users' text into runs that each have one font and one direction.
import type { Content } from 'pdfmake/interfaces';
import { createFontSet, TEXT_FONT } from './fonts';
import { muted } from './parts';
import { levelsOf, mirrored } from './right-to-left';

const MISSING = '[?]';
const MISSING_NOTE = `${MISSING} stands for a character that this PDF cannot draw. The estimate or invoice online shows the exact text.`;

interface Run {
  text: string;
  font: string;
  bidiLevel: number;
}

const graphemes = new Intl.Segmenter();

function runsOf(typed: string, fontFor: (grapheme: string) => string | undefined): string | Run[] {
  if (/^[\n -~]*$/.test(typed)) return typed;
  const tidy = typed
    .normalize()
    .replaceAll('\t', '    ')
    .replace(/[^\P{Cc}\n]|\uFE0F/gu, '');
  const levels = levelsOf(tidy);
  const runs: Run[] = [];
  let continuesWord = false;

  for (const { segment, index } of graphemes.segment(tidy)) {
    if (/^\p{Bidi_Control}$/u.test(segment)) continue;
    const bidiLevel = levels[index] ?? 0;
    const found = segment === '\n' ? TEXT_FONT : fontFor(segment);
    const font = found ?? TEXT_FONT;
    const text = found ? (bidiLevel % 2 === 1 ? mirrored(segment) : segment) : MISSING;
    // A font turns a right-to-left word around by itself. Everything else near one is placed singly.
    const isLetter = /^\p{L}/u.test(text);
    const last = runs.at(-1);
    const joins =
      last?.font === font && last.bidiLevel === bidiLevel && (bidiLevel === 0 || (isLetter && continuesWord));
    if (joins) last.text += text;
    else runs.push({ text, font, bidiLevel });
    continuesWord = isLetter;
  }
  return runs;
}

/** One for each document. */
export function createTypesetter() {
  const { fonts, fontFor } = createFontSet();
  let isMissingAny = false;

  function find(grapheme: string) {
    const font = fontFor(grapheme);
    isMissingAny ||= !font;
    return font;
  }

  /** A copy of pdfmake content in which each character has a font that can draw it, or is marked as missing. */
  function typeset<Node>(node: Node): Node {
    if (typeof node === 'string') {
      const text = runsOf(node, find);
      return (typeof text === 'string' ? text : { text }) as Node;
    }
    if (Array.isArray(node)) return node.map(typeset) as Node;
    if (typeof node !== 'object' || node === null) return node;
    const entries = Object.entries(node).map(([key, value]) => {
      if (typeof value !== 'string') return [key, typeset(value)];
      return [key, key === 'text' ? runsOf(value, find) : value];
    });
    return Object.fromEntries(entries) as Node;
  }

  /** Says what the marks mean, if what has been typeset so far has any. */
  const note = (): Content =>
    isMissingAny ? muted(MISSING_NOTE, { fontSize: 8.5, margin: [0, 12, 0, 0] }) : [];

  return { fonts, typeset, note };
}
