// What the messages about an estimate say.
import { formatDay } from '@crm/domain/calendar';
import { clientView } from '@crm/domain/estimates/client-view';
import { formatMoney } from '@crm/domain/money';
import type { CompanyContext } from '../context';
import type { MessageContent } from '../messages/content';
import { notifyStaff } from '../messages/notify-staff';
import type { EstimateRow } from './tables';

export const SIGNED_COPY = 'estimate_signed_copy';

export function offerMessage(
  { company }: CompanyContext,
  row: EstimateRow,
  { name, message, url }: { name: string; message: string | null | undefined; url: string },
): MessageContent {
  const { options } = clientView(row.content);
  const what = row.revision > 1 ? 'revised estimate' : 'estimate';
  const written = message?.trim() || company.estimateMessage?.trim();
  const facts = options.map(({ label, totals }): [string, string] => [
    label ?? 'Total',
    `${formatMoney(totals.total)} ${company.currency}`,
  ]);
  if (row.validThrough) facts.push(['Valid through', formatDay(row.validThrough)]);
  return {
    subject: `Your ${what} from ${company.name}: ${row.title}`,
    paragraphs: written ? [written] : [`Hello ${name},`, `Here is your ${what}. You can sign it online.`],
    short: written || `Here is your ${what} for ${row.title}.`,
    facts,
    action: { label: 'View your estimate', url },
  };
}

export function signedCopyMessage(
  { company }: CompanyContext,
  row: EstimateRow,
  url: string,
): MessageContent {
  return {
    subject: `Your signed contract with ${company.name}: ${row.title}`,
    paragraphs: ['Thank you. Your copy is attached, and the link below follows the job from here on.'],
    short: `Thank you for accepting ${row.title}. Your copy is here:`,
    facts: [['Total', `${formatMoney(row.total)} ${company.currency}`]],
    action: { label: 'Open your job', url },
  };
}

/** Tells the sender and the author what the client did. */
export function tellSender(
  ctx: CompanyContext,
  row: EstimateRow,
  { name, did, body }: { name: string; did: 'viewed' | 'signed' | 'declined'; body: string },
) {
  return notifyStaff(ctx, [row.senderId ?? row.authorId, row.authorId], {
    template: `estimate_${did}`,
    about: { kind: 'estimate', id: row.id },
    title: `${name} ${did} estimate ${row.number}`,
    body,
  });
}
