import { readFileSync } from 'node:fs';
import { limits } from '@crm/domain/limits';
import { addPhoto, aPicture, newId } from '@crm/testkit/builders';
import { fileBody } from '@crm/testkit/http-client';
import { serverForSuite } from '@crm/testkit/vitest';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { HOUR } from '../runtime/durations';

const server = serverForSuite();
let owner;
beforeAll(async () => {
  owner = await server.newCompany();
});

const upload = (bytes, query?) => owner.api.uploadMedia({ body: fileBody(bytes, 'a.jpg'), query });
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** Blue, 96 × 128, with a red top-left quarter. The HEIC fixture is the same picture. */
const corner = () =>
  sharp(
    Buffer.from(
      '<svg width="96" height="128"><rect width="96" height="128" fill="blue"/><rect width="48" height="64" fill="red"/></svg>',
    ),
  );

async function expectUpright({ url, width, height }) {
  const pixels = await sharp(await download(url))
    .resize(2, 2, { fit: 'fill' })
    .raw()
    .toBuffer();
  expect([width, height, ...[0, 3, 6, 9].map((red) => pixels[red] > 128)]).toEqual([
    96,
    128,
    true,
    false,
    false,
    false,
  ]);
}

it.each([
  [3, (picture) => picture.rotate(180)],
  [5, (picture) => picture.flop().rotate(270)],
  [6, (picture) => picture.rotate(270)],
])('sets a photo with orientation %i upright, and drops its position', async (orientation, turn) => {
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } };
  const links = await upload(
    await turn(corner()).withExif(gps).withMetadata({ orientation }).jpeg().toBuffer(),
  );
  await expectUpright(links);
  for (const url of [links.url, links.thumbnailUrl]) {
    expect((await sharp(await download(url)).metadata()).exif).toBeUndefined();
  }
});

it('reads the type from the bytes, HEIC included', async () => {
  await expectUpright(await upload(readFileSync(new URL('fixtures/corner.heic', import.meta.url))));
  await expectUpright(await upload(await corner().webp().toBuffer()));
});

it('resizes a large photo and makes a thumbnail', async () => {
  const { width, thumbnailUrl } = await upload(await aPicture('green', 4000, 3000));
  expect([width, (await sharp(await download(thumbnailUrl)).metadata()).width]).toEqual([2048, 420]);
});

it.each(['', 'plain text', '%PDF-1.7', '<svg width="9" height="9"><script>alert(1)</script></svg>'])(
  'refuses %j as a picture',
  (content) => expect(upload(content)).rejects.toMatchObject({ status: 415, field: 'file' }),
);

it('refuses an upload past the limit, and names it', async () => {
  const message = 'That file is too large. The limit is 40 MB.';
  await expect(upload(Buffer.alloc(limits.uploadBytes + 1))).rejects.toMatchObject({ status: 413, message });
  await expect(upload(Buffer.alloc(limits.uploadBytes * 1.5))).rejects.toMatchObject({
    status: 413,
    message,
  });
});

it('refuses too many pixels from the header alone', async () => {
  const jpeg = await aPicture('green', 8, 8);
  const size = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt32BE((20_000 << 16) + 20_000, size);
  await expect(upload(jpeg)).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('megapixels'),
  });
});

it('serves a document only as a PDF, where no script may run', async () => {
  const { headers } = await fetch(
    (await upload('%PDF-<script>alert(1)</script>', { accept: 'document' })).url,
  );
  expect([headers.get('content-type'), headers.get('x-content-type-options')]).toEqual([
    'application/pdf',
    'nosniff',
  ]);
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

it('never changes what a key shows', async () => {
  const key = newId();
  await upload(await aPicture('green', 30, 20), { key });
  expect(await upload(await aPicture('red', 50, 50), { key })).toMatchObject({ key, width: 30 });
});

it('lets links expire', async () => {
  const { url } = await upload(await aPicture());
  server.clock.advance(HOUR);
  expect((await fetch(url)).status).toBe(404);
});

it('shows a file only to those who see a record with it', async () => {
  const [field, stranger] = [await owner.hire('field'), await server.newCompany()];
  const key = await addPhoto(owner.api);
  await expect(field.api.getMedia({ params: { key } })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.api.updateCompany({ body: { logoKey: key } })).rejects.toMatchObject({
    code: 'unknown_media',
  });
  await owner.api.updateCompany({ body: { logoKey: key } });
  expect((await field.api.getMedia({ params: { key } })).key).toBe(key);
});
