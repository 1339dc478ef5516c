// Turns the marks on a photo into plain shapes, so that the app, the portal and the PDF draw them alike.
import type { Mark } from './content';

/** Red edged with white shows on a light wall and on a dark roof. */
export const markColours = { ink: '#dc2626', edge: '#ffffff' } as const;

// Sizes are in units of a canvas whose longer side is 1,000.
const LONG_SIDE = 1000;
export const markStrokes = { ink: 10, edge: 18 } as const;
const ARROW_HEAD = 56;
const HEAD_ANGLE = Math.PI / 7;
const FONT_SIZE = 44;
const LINE_HEIGHT = 54;
const LABEL_PADDING = 14;
/** A generous mean for bold type; no renderer's own measure is at hand here. */
const LETTER_WIDTH = FONT_SIZE * 0.62;
const CAPITAL_WIDTH = FONT_SIZE * 0.78;
const FALLBACK_ASPECT = 4 / 3;

interface Point {
  x: number;
  y: number;
}

export interface MarkCanvas {
  width: number;
  height: number;
}

export interface MarkLabel {
  box: Point & MarkCanvas & { radius: number };
  fontSize: number;
  /** Each is centred on `x`, with its baseline at `y`. */
  lines: (Point & { text: string })[];
}

export interface MarkShapes extends MarkCanvas {
  /** SVG path data, to be stroked with the edge and then the ink. */
  paths: string[];
  labels: MarkLabel[];
}

const rounded = (value: number) => Math.round(value * 10) / 10;
const pair = ({ x, y }: Point) => `${rounded(x)} ${rounded(y)}`;
const within = (value: number, max: number) => Math.max(0, Math.min(value, max));

function arrowPath(from: Point, to: Point): string {
  const backwards = Math.atan2(from.y - to.y, from.x - to.x);
  const length = Math.min(ARROW_HEAD, Math.hypot(from.x - to.x, from.y - to.y));
  const barb = (turn: number) => ({
    x: to.x + length * Math.cos(backwards + turn),
    y: to.y + length * Math.sin(backwards + turn),
  });
  return `M${pair(from)}L${pair(to)}M${pair(barb(HEAD_ANGLE))}L${pair(to)}L${pair(barb(-HEAD_ANGLE))}`;
}

/** The ellipse inside the box that the drag spanned. A drag along one axis still rings something. */
function ellipsePath(from: Point, to: Point): string {
  const across = Math.abs(to.x - from.x) / 2;
  const down = Math.abs(to.y - from.y) / 2;
  const radii = { x: Math.max(across, down / 3), y: Math.max(down, across / 3) };
  const centre = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const left = pair({ x: centre.x - radii.x, y: centre.y });
  const right = pair({ x: centre.x + radii.x, y: centre.y });
  return `M${left}A${pair(radii)} 0 1 0 ${right}A${pair(radii)} 0 1 0 ${left}Z`;
}

const textWidth = (text: string) =>
  [...text].reduce(
    (width, letter) => width + (/[ -@[-ln-vx-~]/.test(letter) ? LETTER_WIDTH : CAPITAL_WIDTH),
    0,
  );

/** Breaks between words, and inside a word that is wider than the line. */
function wrap(text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(/\s+/)) {
    if (line !== '' && textWidth(`${line} ${word}`) > maxWidth) {
      lines.push(line);
      line = '';
    }
    for (const letter of line === '' ? word : ` ${word}`) {
      if (line !== '' && textWidth(line + letter) > maxWidth) {
        lines.push(line);
        line = '';
      }
      line += letter;
    }
  }
  return [...lines, line];
}

function labelAt(at: Point, text: string, canvas: MarkCanvas): MarkLabel {
  const texts = wrap(text, canvas.width * 0.9 - 2 * LABEL_PADDING);
  const width = rounded(Math.max(...texts.map(textWidth)) + 2 * LABEL_PADDING);
  const height = texts.length * LINE_HEIGHT + LABEL_PADDING;
  const x = rounded(within(at.x - width / 2, canvas.width - width));
  const y = rounded(within(at.y - height / 2, canvas.height - height));
  const firstBaseline = y + LABEL_PADDING / 2 + LINE_HEIGHT * 0.78;
  return {
    box: { x, y, width, height, radius: LABEL_PADDING },
    fontSize: FONT_SIZE,
    lines: texts.map((line, index) => ({
      text: line,
      x: rounded(x + width / 2),
      y: rounded(firstBaseline + index * LINE_HEIGHT),
    })),
  };
}

/** `aspect` is the photo's width ÷ height. */
export function markShapes(marks: readonly Mark[], aspect?: number | null): MarkShapes {
  const ratio = aspect ?? FALLBACK_ASPECT;
  const canvas = {
    width: rounded(LONG_SIDE * Math.min(1, ratio)),
    height: rounded(LONG_SIDE / Math.max(1, ratio)),
  };
  const place = ({ x, y }: Point) => ({ x: x * canvas.width, y: y * canvas.height });
  const shapes: MarkShapes = { ...canvas, paths: [], labels: [] };
  for (const mark of marks) {
    if (mark.kind === 'arrow') shapes.paths.push(arrowPath(place(mark.from), place(mark.to)));
    else if (mark.kind === 'circle') shapes.paths.push(ellipsePath(place(mark.from), place(mark.to)));
    else if (mark.text !== '') shapes.labels.push(labelAt(place(mark.at), mark.text, canvas));
  }
  return shapes;
}

// XML cannot hold control characters, even as references.
const escapeXml = (text: string) =>
  text.replace(/\p{Cc}/gu, '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

interface SvgOptions {
  /** How the photo beneath fills its frame, so that the marks are cropped as it is. */
  fit?: 'contain' | 'cover';
  fontFamily?: string;
}

/** A whole `<svg>` element to lay over the photo, or null when there is nothing to draw. */
export function marksSvg(
  marks: readonly Mark[] | null | undefined,
  aspect?: number | null,
  { fit = 'contain', fontFamily = 'sans-serif' }: SvgOptions = {},
): string | null {
  const { width, height, paths, labels } = markShapes(marks ?? [], aspect);
  if (paths.length + labels.length === 0) return null;
  const strokes = (['edge', 'ink'] as const).flatMap((layer) =>
    paths.map(
      (path) =>
        `<path d="${path}" fill="none" stroke="${markColours[layer]}" stroke-width="${markStrokes[layer]}" stroke-linecap="round" stroke-linejoin="round"/>`,
    ),
  );
  const texts = labels.flatMap(({ box, fontSize, lines }) => [
    `<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" rx="${box.radius}" fill="${markColours.ink}"/>`,
    ...lines.map(
      ({ x, y, text }) =>
        `<text x="${x}" y="${y}" text-anchor="middle" font-family="${escapeXml(fontFamily)}" font-size="${fontSize}" font-weight="bold" fill="${markColours.edge}">${escapeXml(text)}</text>`,
    ),
  ]);
  const scaling = fit === 'cover' ? 'slice' : 'meet';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid ${scaling}">${[...strokes, ...texts].join('')}</svg>`;
}
