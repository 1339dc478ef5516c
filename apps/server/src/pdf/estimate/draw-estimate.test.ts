import { addEstimate, addLead, addPhoto, aLine, anOption } from '@crm/testkit/builders';
import { pdfPages, threeOptions } from '@crm/testkit/estimates';
import { serverForSuite } from '@crm/testkit/vitest';
import { getDocumentProxy } from 'unpdf';
import { expect, it } from 'vitest';

const server = serverForSuite();

async function draw(estimate) {
  const { api } = await server.newCompany();
  const input = typeof estimate === 'function' ? await estimate(api) : estimate;
  return api.getEstimatePdf({ params: await addEstimate(api, input) });
}

async function placedText(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
  const items = (await Promise.all(pages.map((page) => page.getTextContent()))).flatMap((text) => text.items);
  return items.map(({ str, width, transform: [, , , , x, y] }) => ({ str, right: x + width, y }));
}

it('opens with a comparison, follows with each option, and numbers the pages', async () => {
  const pages = await pdfPages(await draw(threeOptions()));
  expect(pages[0]).toMatch(/Compare your options.*\$2,285\.16.*\$2,869\.71.*Recommended.*\$4,499\.95/);
  expect(pages.slice(1).join(' ')).toMatch(
    /Better ★ Recommended What’s included.*50 gal high-recovery tank.*Total \(USD\) \$2,869\.71/,
  );
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
});

it('draws every line once, clear of header and footer, after a 90-line description', async () => {
  const names = (word, length) => Array.from({ length }, (_, index) => `${word}${index}z`);
  const [steps, items, words] = [names('Step', 90), names('Item', 30), names('Word', 1500)];
  const lines = [
    aLine({ description: steps.join('\n') }),
    ...items.map((name) => aLine({ name })),
    aLine({ description: words.join(' ') }),
  ];
  const placed = await placedText(
    await draw({ options: [anOption({ lines })], terms: names('Term', 1900).join(' ') }),
  );
  const drawn = placed.filter(({ str }) => /(Step|Item|Word|Term)\d/.test(str));
  expect(drawn.flatMap(({ str }) => str.trim().split(' '))).toEqual([
    ...steps,
    ...items,
    ...words,
    ...names('Term', 1900),
  ]);
  expect(drawn.filter(({ y }) => y < 54 || y > 792 - 54)).toEqual([]);
});

it('keeps a word that is wider than the page inside the margins', async () => {
  const word = 'W'.repeat(200);
  const option = () =>
    anOption({ label: word, lines: [aLine({ name: word, unit: word, section: word, description: word })] });
  const placed = await placedText(await draw({ title: word, terms: word, options: [option(), option()] }));
  expect(placed.filter(({ right }) => right > 612 - 40)).toEqual([]);
});

it('draws fractions, primes, accents and emoji as typed, in one document after another', async () => {
  for (const name of ['ễ Ł ñ', '¾″ × 10′ pipe, 90° 2x4 -> e L n', 'Труба 🔧']) {
    const pages = await pdfPages(
      await draw(async (api) => ({
        leadId: (await addLead(api, { name: 'Łukasz Nguyễn' })).id,
        options: [anOption({ lines: [aLine({ name })] })],
      })),
    );
    expect(pages[0]).toContain(name);
    expect(pages[0]).toContain('Łukasz Nguyễn');
  }
});

it('shows a line’s photo beside it, with its caption and marks', async () => {
  const [page] = await pdfPages(
    await draw(async (api) => {
      const key = await addPhoto(api);
      const marks = [{ kind: 'text', at: { x: 0.5, y: 0.5 }, text: 'Crack <b>' }];
      const lines = [aLine({ name: 'Sill', photoKeys: [key] }), aLine({ name: 'Paint' })];
      return { options: [anOption({ lines })], photoNotes: [{ key, caption: 'North window', marks }] };
    }),
  );
  expect(page).toMatch(/Sill.*Crack <b>.*North window.*Paint/);
});

it('numbers a label that needs another font, and puts its words in the caption', async () => {
  const [page] = await pdfPages(
    await draw(async (api) => {
      const key = await addPhoto(api);
      const marks = [{ kind: 'text', at: { x: 0.5, y: 0.5 }, text: '漏水' }];
      return { photoKeys: [key], photoNotes: [{ key, caption: 'Cellar', aspect: 1.33, marks }] };
    }),
  );
  expect(page).toMatch(/1 Cellar 1: 漏 ?水/);
});

it('fits eight lines with a photo each on the first page', async () => {
  const [page] = await pdfPages(
    await draw(async (api) => {
      const photoKeys = [await addPhoto(api)];
      const lines = Array.from({ length: 8 }, (_, n) => aLine({ name: `Fixture ${n}`, photoKeys }));
      return { options: [anOption({ lines })] };
    }),
  );
  expect(page).toContain('Fixture 7');
});

it('serves even a blank draft from a link that soon expires', async () => {
  const { api } = await server.newCompany();
  const { url } = await api.getEstimatePdfUrl({ params: await addEstimate(api, { title: '', options: [] }) });
  expect((await fetch(url)).headers.get('content-type')).toBe('application/pdf');
  server.clock.advance(16 * 60_000);
  expect((await fetch(url)).status).toBe(404);
});
