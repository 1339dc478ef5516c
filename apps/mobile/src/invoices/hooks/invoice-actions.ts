// Money never moves optimistically: each of these waits for the server's answer.
import type { CallInput } from '@crm/contract/client';
import type { Invoice, VoidOutcome } from '@crm/domain/invoices/records';
import { api } from '@/api/client';
import { rebaseUrl } from '@/api/server';
import { openInBrowser } from '@/components/open-in-browser';
import { applyRecord, syncNow } from '@/offline/sync';

const show = async (reply: Promise<Invoice>) => applyRecord('invoices', await reply);

export const recordPayment = (id: string, body: CallInput<'recordPayment'>['body']) =>
  show(api.recordPayment({ params: { id }, body }));

export const refundPayment = (id: string, body: CallInput<'refundPayment'>['body']) =>
  show(api.refundPayment({ params: { id }, body }));

export const reversePayment = (id: string, body: CallInput<'reversePayment'>['body']) =>
  show(api.reversePayment({ params: { id }, body }));

export const voidInvoice = (id: string, outcome: VoidOutcome) =>
  show(api.voidInvoice({ params: { id }, body: { outcome } }));

export async function sendReminder(id: string): Promise<void> {
  const { status, reason } = await api.remindInvoice({ params: { id } });
  void syncNow();
  if (status === 'failed') throw new Error(`The reminder did not go. ${reason ?? ''}`);
}

export const openInvoicePdf = (id: string): Promise<void> =>
  openInBrowser(api.getInvoicePdfUrl({ params: { id } }).then(({ url }) => rebaseUrl(url)));
