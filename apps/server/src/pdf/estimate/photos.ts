import type { ClientPhoto } from '@crm/domain/estimates/client-view';
import { marksSvg } from '@crm/domain/estimates/marks';
import type { Gradient } from '@crm/domain/pricebook/look';
import type { Column, Content } from 'pdfmake/interfaces';
import { glyphPath } from '../../media/glyph-paths';
import type { MediaRow } from '../../media/links';
import type { MediaSize } from '../../ports/media-store';
import { TEXT_FONT } from '../fonts';
import { column, GAP, muted } from '../parts';
import { withPrintableMarks } from './printable-marks';

/** Up to this width, a thumbnail prints at 170 dots an inch or more. */
const THUMBNAIL_POINTS = 175;
export const THUMBNAIL_WIDTH = 64;

/** Lays out a document's photos, and notes which files that takes. */
export function photoAlbum(pictures: Map<string, MediaRow>) {
  const needed = new Map<string, { fileId: string; size: MediaSize }>();

  function imageOf({ fileId }: MediaRow, points: number): string {
    const size = points > THUMBNAIL_POINTS ? 'medium' : 'thumbnail';
    needed.set(`${fileId}.${size}`, { fileId, size });
    return `${fileId}.${size}`;
  }

  function figure(photo: ClientPhoto, picture: MediaRow, boxWidth: number): Column {
    const aspect = (picture.width ?? 1) / (picture.height ?? 1);
    const width = Math.min(boxWidth, boxWidth * 0.75 * aspect);
    const height = width / aspect;
    const { marks, caption } = withPrintableMarks(photo);
    const svg = marksSvg(marks, aspect, { fontFamily: TEXT_FONT });
    // Upright photos stand close together, unless a caption needs the width.
    return column(
      caption ? boxWidth : width,
      { image: imageOf(picture, Math.max(width, height)), width, height },
      svg ? { svg, width, height, margin: [0, -height, 0, 0] } : [],
      caption ? muted(caption, { fontSize: 8, margin: [0, 3, 0, 0] }) : [],
    );
  }

  /** Whole photos with their marks and captions, as rows that each stay on one page. */
  function rows(photos: readonly ClientPhoto[], across: number, width: number): Content[] {
    const boxWidth = (width - GAP * (across - 1)) / across;
    const figures = photos.flatMap((photo) => {
      const picture = pictures.get(photo.key);
      return picture ? figure(photo, picture, boxWidth) : [];
    });
    return figures.flatMap((_, at): Content[] =>
      at % across === 0
        ? [
            {
              columns: figures.slice(at, at + across),
              columnGap: GAP,
              margin: [0, 5, 0, 3],
              unbreakable: true,
            },
          ]
        : [],
    );
  }

  /** A line's only photo stands small beside its words, unless it has marks or a caption to be read. */
  function thumbnail([photo, ...others]: readonly ClientPhoto[]): Column | undefined {
    const picture = photo && pictures.get(photo.key);
    if (!picture || others.length > 0 || photo.caption || photo.marks.length > 0) return undefined;
    const cover = { width: THUMBNAIL_WIDTH, height: THUMBNAIL_WIDTH * 0.75 };
    return column(THUMBNAIL_WIDTH, { image: imageOf(picture, THUMBNAIL_WIDTH), cover });
  }

  /** A photo cropped to the box, or else the tinted glyph. */
  function cover(
    photo: ClientPhoto | undefined,
    glyph: { icon: string; tint: Gradient },
    width: number,
    height: number,
  ): Content {
    const picture = photo && pictures.get(photo.key);
    if (picture) return { image: imageOf(picture, width), cover: { width, height } };
    const { icon, tint } = glyph;
    const size = height * 0.55;
    const place = `translate(${(width - size) / 2} ${(height - size) / 2}) scale(${size / 24})`;
    const shapes = `<rect width="${width}" height="${height}" rx="6" fill="${tint.from}"/><path transform="${place}" d="${glyphPath(icon)}" fill="${tint.ink}"/>`;
    return { svg: `<svg viewBox="0 0 ${width} ${height}">${shapes}</svg>`, width, height };
  }

  return { needed, rows, thumbnail, cover };
}

export type Album = ReturnType<typeof photoAlbum>;
