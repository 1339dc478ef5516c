// Runs in the browser: the forms of the job's tabs.
import type { CardOutcome } from '@crm/domain/invoices/records';
import { readTypedDecimal } from '@crm/domain/money';
import { onSubmit } from '../browser/forms';
import { post } from '../browser/post';
import { cardTokenOf } from './card-token';

const PENDING_CHECKS = 4;
const PENDING_WAIT_MS = 1500;

// crypto.randomUUID is missing on a page that is served over plain HTTP.
function newId(): string {
  const hex = [...crypto.getRandomValues(new Uint8Array(16))].map((byte) =>
    byte.toString(16).padStart(2, '0'),
  );
  return hex.join('').replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

async function pay(
  { invoiceId, balance, amount: typed = '' }: Record<string, string>,
  form: HTMLFormElement,
) {
  const amount = readTypedDecimal(typed);
  if (amount === null) throw new Error(`Enter an amount, like ${balance}`);
  // The id stays until the card is declined, so trying again after a lost reply cannot charge twice.
  const id = (form.dataset.paymentId ??= newId());
  const body = { id, amount, balance, cardToken: await cardTokenOf(form) };

  for (let checks = 0; checks < PENDING_CHECKS; checks++) {
    const { status, reason } = await post<CardOutcome>(`/invoices/${invoiceId}/pay`, body);
    if (status === 'succeeded') break;
    if (status === 'failed') {
      delete form.dataset.paymentId;
      throw new Error(`${reason ?? 'Your card was declined.'} You were not charged.`);
    }
    await new Promise((resume) => setTimeout(resume, PENDING_WAIT_MS));
  }
  location.reload();
}

export function enhanceJob(): void {
  onSubmit('form.pay', pay);
  onSubmit('form.decide', async ({ orderId, ...answer }) => {
    await post(`/change-orders/${orderId}/decision`, answer);
    location.reload();
  });
  onSubmit('form.rate', async ({ stars, comment }) => {
    await post('/rating', { stars: Number(stars), comment });
    location.reload();
  });
}
