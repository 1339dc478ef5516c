import { pdfPages } from '@crm/testkit/estimates';
import { getDocumentProxy } from 'unpdf';
import { expect, it } from 'vitest';
import { drawPdf } from './frame';

async function draw(name: string, ...content: string[]) {
  const client = { label: 'Bill to', name, address: null };
  return (
    await drawPdf({ company: { name: 'Hale' }, name: 'Invoice 1', facts: [], title: 'Work', client, content })
  ).bytes;
}

const textOf = async (bytes: Buffer) => (await pdfPages(bytes)).join(' ');

/** Where each of these words is drawn, from the bottom left. */
async function placesOf(bytes: Buffer, words: string[]) {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const { items } = await page.getTextContent();
  return words.map((word) => {
    const [, , , , x, y] = items.find(({ str }) => str.includes(word)).transform;
    return { x, y };
  });
}

it('draws Chinese, Japanese and Korean names in documents that are made at once', async () => {
  const names = ['陳大文', '山田やまだ', '김민준'];
  const texts = await Promise.all(names.map(async (name) => textOf(await draw(name))));
  names.forEach((name, index) => expect(texts[index]?.replaceAll(' ', '')).toContain(name));
});

it.each(['محمد', 'דוד', 'प्रिया', 'সুমিত্রা', 'ਹਰਪ੍ਰੀਤ', 'પ્રિયા', 'முருகன்', 'శ్రీనివాస్', 'สมชาย'])(
  'has the letters of %s',
  async (name) => {
    const text = await textOf(await draw(name));
    expect(text).toContain(name[0]);
    expect(text).not.toContain('[?]');
  },
);

it('sets Hebrew from the right, and breaks its lines in reading order', async () => {
  const bytes = await draw('Dana', `אחת one שתיים two ${'מילה '.repeat(40)}end`);
  const [one, two, end] = await placesOf(bytes, ['one', 'two', 'end']);
  expect(one.x).toBeGreaterThan(two.x);
  expect([two.y === one.y, end.y < one.y]).toEqual([true, true]);
});

it('marks what no font has, and says so', async () => {
  expect(await textOf(await draw('Abebe አበበ'))).toMatch(
    /Abebe (\[\?\]){3}.*\[\?\] stands for a character that this PDF cannot draw/,
  );
});
