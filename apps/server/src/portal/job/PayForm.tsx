import { whyNotAmount } from '@crm/domain/invoices/standing';
import { testCards } from '@crm/domain/invoices/test-cards';
import type { ClientInvoice, WaysToPay } from '@crm/domain/jobs/client-view';

const spaced = (number: string) => number.replace(/\d{4}(?!$)/g, '$& ');

function TestCardField() {
  const [pays, declines] = testCards;
  return (
    <>
      <label class="field">
        <span>Test card number</span>
        {/* No name, so that the browser itself never submits what is typed here. */}
        <input class="card-number" inputMode="numeric" autoComplete="off" required />
      </label>
      <p class="muted">
        Do not enter a real card. {spaced(pays.number)} pays, and {spaced(declines.number)} is declined.
      </p>
    </>
  );
}

export function PayForm({ invoice, card }: { invoice: ClientInvoice; card: NonNullable<WaysToPay['card']> }) {
  if (invoice.cardInProgress) {
    return (
      <p class="banner amber">
        A card payment is going through, so do not pay again. Reload this page in a few minutes.
      </p>
    );
  }
  const tooSmall = whyNotAmount(invoice.balance, invoice.balance, 'card');
  if (tooSmall) return <p class="banner">{tooSmall} Please pay the rest another way.</p>;
  return (
    <form class="stack pay" method="post">
      <input type="hidden" name="invoiceId" value={invoice.id} />
      <input type="hidden" name="balance" value={invoice.balance} />
      <label class="field">
        <span>Amount to pay ({invoice.currency})</span>
        <input name="amount" inputMode="decimal" autoComplete="off" value={invoice.balance} required />
      </label>
      {card.mode === 'test' ? (
        <TestCardField />
      ) : (
        <iframe class="card-form" title="Card details" src={card.formUrl} />
      )}
      <p class="problem" role="alert" />
      <button class="button primary wide">Pay by card</button>
    </form>
  );
}
