// Draws a company's document: letterhead, running header, footer and page numbers. It is heavy to load, so
// import it, and whatever imports it, only when a PDF is asked for.
import type { Letterhead } from '@crm/domain/estimates/client-document';
import { joinFacts } from '@crm/domain/join-facts';
import pdfmake from 'pdfmake';
import type { Content } from 'pdfmake/interfaces';
import type { FileOutput } from '../area';
import { PDF_CREATOR } from './creator';
import { TEXT_FONT } from './fonts';
import { colours, column, GAP, label, MARGIN, muted, shortened, WIDTH } from './parts';
import { drawRightToLeft } from './right-to-left';
import { createTypesetter } from './typeset';

pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);
drawRightToLeft();

const PAGE_WIDTH = WIDTH + 2 * MARGIN;
const FACTS_WIDTH = 190;
const RUNNING_TEXT_LENGTH = 70;
const LOGO = 'logo';

interface Sheet {
  company: Letterhead;
  logo?: Buffer;
  /** Such as "Estimate 1042". It names the file too. */
  name: string;
  /** Dates and the like, under the name. */
  facts: [label: string, value: string][];
  title: string;
  client: { label: string; name: string; address: string | null };
  content: Content[];
  /** JPEGs, by the names that the content's images use. */
  images?: Map<string, Buffer>;
}

function letterhead({ company, logo, name, facts }: Sheet): Content {
  const { address, phone, email, licenceNumber, taxNumber } = company;
  const details = [
    [address],
    [phone, email],
    [licenceNumber && `Licence ${licenceNumber}`, taxNumber && `Tax number ${taxNumber}`],
  ].flatMap((parts) => joinFacts(...parts) || []);
  const sender: Content[] = [
    logo ? { image: LOGO, fit: [150, 44], margin: [0, 0, 0, 6] } : [],
    { text: company.name, bold: true, fontSize: 13 },
    details.map((text) => muted(text, { fontSize: 8.5 })),
  ];
  const particulars: Content[] = [
    { text: name, bold: true, fontSize: 17, color: colours.brand, margin: [0, 0, 0, 2] },
    facts.map(([what, value]) => ({ text: [muted(`${what} `), value] })),
  ];
  return {
    columnGap: GAP,
    columns: [
      column(WIDTH - FACTS_WIDTH - GAP, ...sender),
      column(FACTS_WIDTH, { stack: particulars, alignment: 'right' }),
    ],
  };
}

function opening({ title, client }: Sheet): Content {
  const recipient = [label(client.label), { text: client.name, bold: true }, muted(client.address ?? '')];
  return {
    margin: [0, 22, 0, 14],
    columnGap: GAP,
    columns: [
      column(WIDTH - FACTS_WIDTH - GAP, { text: title, bold: true, fontSize: 19, lineHeight: 1 }),
      column(FACTS_WIDTH, { stack: recipient, alignment: 'right' }),
    ],
  };
}

function runningLine(left: string, right: string, top: number): Content {
  const text = shortened(left.replace(/\s+/g, ' '), RUNNING_TEXT_LENGTH);
  return {
    margin: [MARGIN, top, MARGIN, 0],
    fontSize: 8,
    color: colours.muted,
    columns: [column(WIDTH - 100, text), { text: right, alignment: 'right' }],
  };
}

export async function drawPdf(sheet: Sheet): Promise<FileOutput> {
  const { company, name, title, logo } = sheet;
  const jpegs = [...(sheet.images ?? []), ...(logo ? [[LOGO, logo] as const] : [])];
  const { fonts, typeset, note } = createTypesetter();
  // createPdf takes these at once, so another document's cannot come between.
  pdfmake.setFonts(fonts);
  const pdf = pdfmake.createPdf({
    pageSize: 'LETTER',
    pageMargins: [MARGIN, 54, MARGIN, 54],
    language: 'en',
    info: { title: `${name}: ${title}`, author: company.name, creator: PDF_CREATOR },
    defaultStyle: { font: TEXT_FONT, fontSize: 9.5, lineHeight: 1.1, color: colours.text },
    images: Object.fromEntries(
      jpegs.map(([key, bytes]) => [key, `data:image/jpeg;base64,${bytes.toString('base64')}`]),
    ),
    background: () => ({ canvas: [{ type: 'rect', x: 0, y: 0, w: PAGE_WIDTH, h: 8, color: colours.brand }] }),
    header: (page) => (page === 1 ? null : typeset(runningLine(title, name, 26))),
    footer: (page, pages) => typeset(runningLine(company.name, `Page ${page} of ${pages}`, 18)),
    content: [...typeset([letterhead(sheet), opening(sheet), ...sheet.content]), note()],
  });
  return { name: `${name}.pdf`, mime: 'application/pdf', bytes: await pdf.getBuffer() };
}
