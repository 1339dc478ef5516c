// Turns a drawn signature into the form that is stored. Nothing is kept as it arrived.
import type { StoredDrawing } from '@crm/domain/estimates/client-document';
import type { Drawing } from '@crm/domain/estimates/records';
import { invalid } from '../http/refusal';

const PNG_URL = 'data:image/png;base64,';
const LARGEST_PICTURE = { width: 900, height: 400 };
const MAX_PIXELS = 25_000_000;
const MAX_COORDINATE = 10_000;
const PATH_MARGIN = 4;

const unreadable = () =>
  invalid(
    'The drawing could not be read. Send {width, height, strokes}, a PNG data URL, or SVG path data with absolute M, L, Q and C commands.',
    'drawing',
  );

export function fromStrokes({ width, height, strokes }: Drawing): StoredDrawing | null {
  const inside = (value: number, max: number) => Math.round(Math.min(Math.max(value, 0), max) * 10) / 10;
  const path = strokes
    .filter((points) => points.length > 0)
    .map((points) => points.map(([x, y]) => `${inside(x, width)} ${inside(y, height)}`))
    // A lone point is a dot, which only shows as a line to itself.
    .map((points) => `M${points[0]}L${(points.length > 1 ? points.slice(1) : points).join(' ')}`)
    .join('');
  return path === '' ? null : { width, height, path };
}

/** A curve is followed through its control points, which is close enough at the size of a pen stroke. */
function fromPathData(data: string): StoredDrawing | null {
  if (!/^M[\d\s.,MLQCZz-]+$/.test(data)) throw unreadable();
  const strokes = data.split('M').map((stroke) => {
    const numbers = (stroke.match(/-?(?:\d+\.?\d*|\.\d+)/g) ?? []).map(Number);
    if (numbers.length % 2 !== 0) throw unreadable();
    return numbers.flatMap((x, at): [number, number][] => (at % 2 === 0 ? [[x, numbers[at + 1] ?? 0]] : []));
  });
  const extent = (axis: 0 | 1) =>
    strokes.flat().reduce((most, point) => Math.max(most, point[axis]), 0) + PATH_MARGIN;
  const [width, height] = [extent(0), extent(1)];
  if (Math.max(width, height) > MAX_COORDINATE) throw unreadable();
  return fromStrokes({ width, height, strokes });
}

async function fromPng(url: string): Promise<StoredDrawing> {
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(Buffer.from(url.slice(PNG_URL.length), 'base64'), { limitInputPixels: MAX_PIXELS });
    if ((await picture.metadata()).format !== 'png') throw unreadable();
    const { data, info } = await picture
      .resize({ ...LARGEST_PICTURE, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .png()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, png: PNG_URL + data.toString('base64') };
  } catch {
    throw unreadable();
  }
}

export async function readDrawing(given: Drawing | string | null | undefined): Promise<StoredDrawing | null> {
  if (!given) return null;
  if (typeof given !== 'string') return fromStrokes(given);
  return given.startsWith(PNG_URL) ? fromPng(given) : fromPathData(given.trim());
}
