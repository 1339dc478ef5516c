// Turns an upload into upright JPEGs of three sizes. Re-encoding drops all metadata, position included.
import { limits } from '@crm/domain/limits';
import sharp from 'sharp';
import type { Metadata, Sharp } from 'sharp';
import { Refusal } from '../http/refusal';
import type { MediaSize } from '../ports/media-store';
import { runInWorker } from '../runtime/worker';

const sizes: Record<MediaSize, { edge: number; quality: number }> = {
  full: { edge: 2048, quality: 82 },
  medium: { edge: 900, quality: 68 },
  thumbnail: { edge: 420, quality: 72 },
};

// sharp also reads SVG, which can hold script.
const ALLOWED_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

// Each picture is seen once, so sharp's cache would only hold memory.
sharp.cache(false);

const notAPicture = () =>
  new Refusal(
    415,
    'not_a_picture',
    'That file is not a picture, or is damaged. Use a JPEG, PNG, HEIC or WebP.',
    'file',
  );

async function decode(bytes: Buffer, { compression }: Metadata): Promise<Sharp> {
  if (compression !== 'hevc')
    return sharp(bytes, { limitInputPixels: limits.pixels, failOn: 'error' }).autoOrient();
  type Pixels = { width: number; height: number; data: Uint8ClampedArray };
  const { width, height, data } = await runInWorker<Pixels>('media/decode-heic', bytes);
  return sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: limits.pixels });
}

const fitted = (picture: Sharp, { edge }: { edge: number }) =>
  picture.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

async function resize(bytes: Buffer, metadata: Metadata) {
  const { data, info } = await fitted(await decode(bytes, metadata), sizes.full)
    .flatten({ background: '#ffffff' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const encode = (size: MediaSize) =>
    fitted(sharp(data, { raw: { width, height, channels } }), sizes[size])
      .jpeg({ quality: sizes[size].quality })
      .toBuffer();
  const [full, medium, thumbnail] = await Promise.all([
    encode('full'),
    encode('medium'),
    encode('thumbnail'),
  ]);
  return { mime: 'image/jpeg' as const, width, height, files: { full, medium, thumbnail } };
}

export async function preparePicture(bytes: Buffer) {
  if (bytes.length === 0) throw notAPicture();
  const metadata = await sharp(bytes, { limitInputPixels: false, unlimited: true })
    .metadata()
    .catch(() => null);
  if (!metadata || !ALLOWED_FORMATS.includes(metadata.format)) throw notAPicture();
  if (metadata.width * metadata.height > limits.pixels) {
    const message = `That picture is too large. The limit is ${limits.pixels / 1e6} megapixels.`;
    throw new Refusal(413, 'too_large', message, 'file');
  }
  return resize(bytes, metadata).catch(() => Promise.reject(notAPicture()));
}
