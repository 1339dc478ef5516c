import { formatIn } from '@crm/domain/calendar';
import { signingMethodLabels } from '@crm/domain/estimates/client-document';
import type { ClientDocument, Signing } from '@crm/domain/estimates/client-document';
import { formatMoney } from '@crm/domain/money';
import type { Content } from 'pdfmake/interfaces';
import type { Evidence } from '../../estimates/document';
import { colours, column, GAP, heading, INNER_WIDTH, label, muted, panel, together, WIDTH } from '../parts';

const HAND = { width: 220, height: 70 };
const LABEL_WIDTH = 96;

const rule = (width: number): Content => ({
  canvas: [{ type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth: 0.5, lineColor: colours.muted }],
  margin: [0, 0, 0, 3],
});

/** For a client who would rather sign the printed page. */
export function blankSignature({ options }: ClientDocument): Content {
  const width = (WIDTH - 4 * GAP) / 3;
  const labels = options.flatMap(({ label: name }) => (name ? `□  ${name}` : []));
  return together(
    heading('Acceptance'),
    muted(
      'Sign online from your link, or sign here and return this page. I accept this estimate and its terms.',
    ),
    labels.length > 0 ? { text: labels.join('        '), bold: true, margin: [0, 8, 0, 0] } : [],
    {
      margin: [0, 34, 0, 0],
      columnGap: 2 * GAP,
      columns: ['Name', 'Signature', 'Date'].map((name) => column(width, rule(width), label(name))),
    },
  );
}

function hand({ drawing, name }: Signing): Content {
  if (!drawing) return { text: name, fontSize: 20, margin: [0, 10, 0, 4] };
  if ('png' in drawing) return { image: drawing.png, fit: [HAND.width, HAND.height] };
  const scale = Math.min(HAND.width / drawing.width, HAND.height / drawing.height);
  const pen = `fill="none" stroke="${colours.text}" stroke-width="${1.2 / scale}" stroke-linecap="round" stroke-linejoin="round"`;
  const svg = `<svg viewBox="0 0 ${drawing.width} ${drawing.height}"><path d="${drawing.path}" ${pen}/></svg>`;
  return { svg, width: drawing.width * scale, height: drawing.height * scale };
}

export function signatureRecord(document: ClientDocument, signing: Signing, evidence: Evidence): Content {
  const { company, options, revision } = document;
  const option = options.find(({ id }) => id === signing.optionId);
  const extras = option?.addOns.filter(({ id }) => signing.addOnIds.includes(id)).map(({ name }) => name);
  const isOnScreen = evidence.consent !== null;
  const facts: [string, string | null | undefined | false][] = [
    ['Name', signing.name],
    ['Option', option?.label],
    ['Extras', extras?.join(', ')],
    ['Total', `${formatMoney(signing.total)} ${company.currency}`],
    [
      'Time',
      `${formatIn(signing.signedAt, company.timezone, 'MMM D, YYYY, h:mm:ss a z')} (${signing.signedAt})`,
    ],
    [
      'Signature',
      isOnScreen && (signing.drawing ? 'Drawn on screen' : 'Typed name, adopted as the signature'),
    ],
    ['Consent', evidence.consent],
    ['Recorded by', evidence.recordedBy && `${evidence.recordedBy}, for ${company.name}`],
    ['IP address', isOnScreen && evidence.ipAddress],
    ['Browser', isOnScreen && evidence.browser],
    ['Revision', String(revision)],
    ['Content SHA-256', evidence.sha256],
  ];
  const rows = facts.flatMap(([name, value]): Content[] =>
    value
      ? [
          {
            columns: [column(LABEL_WIDTH, muted(name)), column(INNER_WIDTH - LABEL_WIDTH, value)],
            margin: [0, 1.5],
          },
        ]
      : [],
  );
  return together(
    heading(signingMethodLabels[signing.method]),
    isOnScreen
      ? [hand(signing), rule(HAND.width), { text: signing.name, bold: true, margin: [0, 0, 0, 10] }]
      : [],
    panel({ stack: rows, fontSize: 8.5 }),
  );
}
