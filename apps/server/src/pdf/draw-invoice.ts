import { formatDay } from '@crm/domain/calendar';
import type { Letterhead } from '@crm/domain/estimates/client-document';
import type { StatementRow } from '@crm/domain/invoices/labels';
import { isUnpaid } from '@crm/domain/invoices/records';
import { datedMovements } from '@crm/domain/jobs/client-view';
import type { ClientInvoice } from '@crm/domain/jobs/client-view';
import { formatMoney } from '@crm/domain/money';
import type { Content } from 'pdfmake/interfaces';
import type { FileOutput } from '../area';
import { drawPdf } from './frame';
import { colours, figureRow, heading, label, muted, ruledTable, textBlocks, totalsTable } from './parts';

interface InvoiceDocument {
  company: Letterhead;
  logo?: Buffer;
  client: { name: string; address: string | null };
  jobTitle: string;
  invoice: ClientInvoice;
  portalUrl: string;
  paymentInstructions: string | null;
  payLink: string | null;
}

const AMOUNT_WIDTH = 100;

const tableOf = (title: string, rows: readonly StatementRow[]): Content =>
  ruledTable(
    figureRow(label(title), [['Amount', AMOUNT_WIDTH]], label('')),
    rows.map((row) => [figureRow(row.label, [[formatMoney(row.amount), AMOUNT_WIDTH]])]),
  );

const linkTo = (text: string, link: string): Content => ({
  text: [muted(`${text} `), { text: link, link, color: colours.brand }],
  margin: [0, 4, 0, 0],
});

const howToPay = ({ portalUrl, paymentInstructions, payLink }: InvoiceDocument): Content[] => [
  heading('How to pay'),
  ...textBlocks(paymentInstructions),
  payLink ? linkTo('Pay online:', payLink) : [],
  linkTo('See this invoice in your portal:', portalUrl),
];

export function drawInvoice(document: InvoiceDocument): Promise<FileOutput> {
  const { company, logo, client, jobTitle, invoice } = document;
  const movements = datedMovements(invoice, company.timezone);
  return drawPdf({
    company,
    logo,
    name: `Invoice ${invoice.number}`,
    facts: [
      ['Issued', formatDay(invoice.issueDate)],
      ['Due', formatDay(invoice.dueDate)],
      ['Status', invoice.statusLabel],
    ],
    title: jobTitle,
    client: { label: 'Bill to', ...client },
    content: [
      tableOf('Description', invoice.lines),
      totalsTable(
        invoice.statement.map((row) => [row.label, formatMoney(row.amount)]),
        [invoice.status === 'void' ? 'Void: nothing is due' : 'Balance due', formatMoney(invoice.balance)],
      ),
      movements.length > 0 ? [heading('Payments'), tableOf('Method and date', movements)] : [],
      isUnpaid(invoice.status) ? howToPay(document) : [],
    ],
  });
}
