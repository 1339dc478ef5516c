// pdfmake sets every line from left to right. This puts Arabic and Hebrew words in their reading order.
import { createRequire } from 'node:module';
import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

/** Unicode's embedding level at each index of the text. An odd one runs from right to left. */
export const levelsOf = (text: string): Uint8Array => bidi.getEmbeddingLevels(text).levels;

export const mirrored = (character: string): string => bidi.getMirroredCharacter(character) ?? character;

/** A word or less. pdfmake carries a run's own fields along to its pieces. */
interface Inline {
  text: string;
  x: number;
  width: number;
  bidiLevel?: number;
}

interface Line {
  inlines: Inline[];
}

const levelOf = ({ bidiLevel = 0 }: Inline) => bidiLevel;

/** Unicode's rule L2: each stretch above a level is ordered within itself, and an odd level then turns around. */
function inVisualOrder(inlines: Inline[], level = 0): Inline[] {
  const stretches: Inline[][] = [];
  for (const inline of inlines) {
    const last = stretches.at(-1);
    if (last?.[0] && levelOf(last[0]) > level && levelOf(inline) > level) last.push(inline);
    else stretches.push([inline]);
  }
  if (level % 2 === 1) stretches.reverse();
  return stretches.flatMap((stretch) =>
    stretch.some((inline) => levelOf(inline) > level) ? inVisualOrder(stretch, level + 1) : stretch,
  );
}

function reordered(line: Line): Line {
  if (!line.inlines.some(levelOf)) return line;
  const visible = line.inlines.slice(0, line.inlines.findLastIndex(({ text }) => text.trim() !== '') + 1);
  let next = visible[0]?.x ?? 0;
  // Copies, because a table's header is drawn again on each page.
  const inlines = inVisualOrder(visible).map((inline) => {
    const x = next;
    next += inline.width;
    return { ...inline, x };
  });
  return Object.assign(Object.create(line) as Line, { inlines });
}

type RenderLine = (line: Line, x: number, y: number) => void;

/** The order depends on where lines break, and pdfmake has no hook between breaking a line and drawing it. */
export function drawRightToLeft(): void {
  const { default: Renderer } = createRequire(import.meta.url)('pdfmake/js/Renderer.js') as {
    default: { prototype: { renderLine: RenderLine } };
  };
  const { renderLine } = Renderer.prototype;
  Renderer.prototype.renderLine = function (line, x, y) {
    renderLine.call(this, reordered(line), x, y);
  };
}
