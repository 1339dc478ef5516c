import { dayIn, formatDay } from '@crm/domain/calendar';
import type { ClientDocument } from '@crm/domain/estimates/client-document';
import type { ClientOption } from '@crm/domain/estimates/client-view';
import type { Content } from 'pdfmake/interfaces';
import type { FileOutput } from '../../area';
import type { LoadedDocument } from '../../estimates/document';
import type { MediaStore } from '../../ports/media-store';
import { drawPdf } from '../frame';
import { colours, heading, muted, panel, textBlocks, together, WIDTH } from '../parts';
import { comparison } from './comparison';
import { optionInFull } from './option';
import { photoAlbum } from './photos';
import type { Album } from './photos';
import { blankSignature, signatureRecord } from './signature';

function factsOf({ issuedOn, expiresAt, revision, signing, company }: ClientDocument) {
  const facts: [string, string][] = [['Issued', formatDay(issuedOn)]];
  if (revision > 1) facts.push(['Revision', String(revision)]);
  if (signing) facts.push(['Signed', formatDay(dayIn(signing.signedAt, company.timezone))]);
  else if (expiresAt) facts.push(['Valid through', formatDay(expiresAt)]);
  return facts;
}

/** A heading that is never left at the foot of a page without the start of its blocks. */
const headed = (title: string, [first, ...rest]: Content[]): Content =>
  first ? [together(heading(title), first), ...rest] : [];

const optionTitle = (text: string, note: string): Content => ({
  text: [
    { text, bold: true, fontSize: 15 },
    { text: note, bold: true, color: colours.brand },
  ],
  margin: [0, 0, 0, 4],
});

const OPTION_GAP = 28;
const OPTION_ROOM = 300;

/** An option starts a new page only when little of this one is left. The blank box holds the room, then gives it back. */
const withRoomBelow = (title: Content): Content => ({
  stack: [
    together(title, { canvas: [{ type: 'rect', x: 0, y: 0, w: 0, h: OPTION_ROOM, lineColor: 'white' }] }),
  ],
  margin: [0, OPTION_GAP, 0, -OPTION_ROOM],
});

function body(document: ClientDocument, album: Album): Content[] {
  const { options, photos, signing } = document;
  const sitePhotos = headed('Photos', album.rows(photos, 3, WIDTH));
  const inFull = (option: ClientOption) => optionInFull(document, option, album);
  if (signing || options.length < 2) {
    const option = options.find(({ id }) => id === signing?.optionId) ?? options[0];
    const title = option?.label ? optionTitle(option.label, '   Your choice') : [];
    return [title, option ? inFull(option) : [], sitePhotos];
  }
  const inTurn = options.map((option): Content => [
    withRoomBelow(optionTitle(option.label ?? '', option.recommended ? '   ★ Recommended' : '')),
    ...inFull(option),
  ]);
  return [comparison(options, album), sitePhotos, ...inTurn];
}

export async function drawEstimate(store: MediaStore, loaded: LoadedDocument): Promise<FileOutput> {
  const { document, evidence, pictures } = loaded;
  const { company, signing, status } = document;
  const album = photoAlbum(pictures);
  const isClosed = status === 'expired' || status === 'declined' || status === 'withdrawn';
  const notice = { text: `This estimate ${status === 'expired' ? 'has' : 'was'} ${status}.`, bold: true };
  const content: Content[] = [
    isClosed ? { stack: [panel(notice)], margin: [0, 0, 0, 10] } : [],
    ...body(document, album),
    headed(
      'Terms',
      textBlocks(document.terms).map((text) => muted(text, { fontSize: 8.5 })),
    ),
    signing && evidence ? signatureRecord(document, signing, evidence) : [],
    signing || isClosed ? [] : blankSignature(document),
  ];

  const logo = pictures.get(company.logoKey ?? '');
  const files = [...album.needed].map(
    async ([name, { fileId, size }]) => [name, await store.read(fileId, size)] as const,
  );
  const images = new Map(await Promise.all(files));
  return drawPdf({
    company,
    logo: logo && (await store.read(logo.fileId, 'thumbnail')),
    name: `${signing ? 'Contract' : 'Estimate'} ${document.number}`,
    facts: factsOf(document),
    title: document.title,
    client: { label: 'Prepared for', ...document.client },
    content,
    images,
  });
}
