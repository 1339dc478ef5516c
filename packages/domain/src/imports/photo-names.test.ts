import { expect, test } from 'vitest';
import { matchPhotos } from './photo-names';

const item = (name: string, code: string | null = null, photos = 0) => ({
  id: name,
  name,
  code,
  photoKeys: Array<string>(photos).fill('key'),
});

function match(names: string[], items: ReturnType<typeof item>[]) {
  const { matched, skipped } = matchPhotos(
    names.map((name) => ({ name })),
    items,
  );
  return {
    matched: Object.fromEntries(matched.map(({ item, files }) => [item.name, files.map(({ name }) => name)])),
    skipped: skipped.map(({ file, reason }) => `${file.name}: ${reason}`),
  };
}

test('files match by code or name, whatever their case, accents and punctuation', () => {
  const items = [item('Ridge vent', 'RV-1'), item('Évier'), item('Copper pipe, ¾″')];
  expect(match(['rv_1.JPG', 'evier.heic', 'copper-pipe-3-4.png'], items).matched).toEqual({
    'Ridge vent': ['rv_1.JPG'],
    Évier: ['evier.heic'],
    'Copper pipe, ¾″': ['copper-pipe-3-4.png'],
  });
});

test('numbered files follow the plain one, unless the number belongs to a code', () => {
  const items = [item('Fan', 'F'), item('Big fan', 'F-2')];
  expect(match(['Fan (10).jpg', 'Fan 2.jpg', 'Fan.jpg', 'F-2.jpg'], items).matched).toEqual({
    Fan: ['Fan.jpg', 'Fan 2.jpg', 'Fan (10).jpg'],
    'Big fan': ['F-2.jpg'],
  });
});

test('a second photo of one code is not taken for a longer code', () => {
  expect(match(['RV-1 (2).jpg'], [item('Vent', 'RV-1'), item('Cap', 'RV-12')]).matched).toEqual({
    Vent: ['RV-1 (2).jpg'],
  });
});

test('a file that is left out says why', () => {
  expect(
    match(['IMG_0042.jpg', 'Twin.jpg', 'Full.jpg'], [item('Twin'), item('Twin'), item('Full', null, 6)])
      .skipped,
  ).toEqual([
    expect.stringMatching(/^Full.jpg: .*6 photos/),
    expect.stringMatching(/^IMG_0042.jpg: No item/),
    expect.stringMatching(/^Twin.jpg: Several/),
  ]);
});
