import { formatDay } from '@crm/domain/calendar';
import type { Letterhead } from '@crm/domain/estimates/client-document';
import { TEST_MODE_NOTICE } from '@crm/domain/invoices/labels';
import { isUnpaid } from '@crm/domain/invoices/records';
import type { InvoiceStatus } from '@crm/domain/invoices/records';
import { datedMovements } from '@crm/domain/jobs/client-view';
import type { ClientInvoice, JobView, WaysToPay } from '@crm/domain/jobs/client-view';
import { formatMoney, isPositive } from '@crm/domain/money';
import { Amounts } from './Amounts';
import { PayForm } from './PayForm';

const tones: Record<InvoiceStatus, string> = {
  sent: 'blue',
  partially_paid: 'amber',
  paid: 'green',
  overdue: 'red',
  void: '',
};

interface InvoicesTabProps {
  job: JobView;
  company: Letterhead;
  token: string;
}

function InvoiceCard({ invoice, job, company, token }: InvoicesTabProps & { invoice: ClientInvoice }) {
  const { id, number, status } = invoice;
  const { card } = job.waysToPay;
  const movements = datedMovements(invoice, company.timezone);
  return (
    <section class="card stack" aria-label={`Invoice ${number}`}>
      <div class="spread">
        <h2>Invoice {number}</h2>
        <span class={`chip ${tones[status]}`}>{invoice.statusLabel}</span>
      </div>
      <div class="spread">
        <span class="muted">Due {formatDay(invoice.dueDate)}</span>
        <a
          class="pdf"
          href={`/api/portal/${token}/invoices/${id}/pdf`}
          aria-label={`View PDF of invoice ${number}`}
        >
          View PDF
        </a>
      </div>
      <Amounts
        rows={[...invoice.lines, ...invoice.statement]}
        total={{ label: 'Balance', amount: invoice.balance }}
      />
      {movements.length > 0 && (
        <>
          <h3>Payments</h3>
          <Amounts rows={movements} />
        </>
      )}
      {card && isUnpaid(status) && <PayForm invoice={invoice} card={card} />}
    </section>
  );
}

function OtherWays({
  ways: { card, instructions, payLink },
  company,
}: {
  ways: WaysToPay;
  company: Letterhead;
}) {
  const hasOwn = Boolean(instructions ?? payLink);
  if (card && !hasOwn) return null;
  return (
    <section class="card stack">
      <h2>{card ? 'Other ways to pay' : 'How to pay'}</h2>
      {instructions && <p class="prose">{instructions}</p>}
      {payLink && (
        <a class={card ? 'button' : 'button primary'} href={payLink} target="_blank" rel="noreferrer">
          Pay online
        </a>
      )}
      {!hasOwn && (
        <p>
          Please contact {[company.name, company.phone, company.email].filter(Boolean).join(', ')} to arrange
          payment.
        </p>
      )}
    </section>
  );
}

export function InvoicesTab(props: InvoicesTabProps) {
  const { job, company } = props;
  const unpaid = job.invoices.filter(({ status }) => isUnpaid(status));
  const closed = job.invoices.filter(({ status }) => !isUnpaid(status)).reverse();
  const cards = (invoices: ClientInvoice[]) =>
    invoices.map((invoice) => <InvoiceCard key={invoice.id} invoice={invoice} {...props} />);
  return (
    <div class="stack job">
      {job.waysToPay.card?.mode === 'test' && <p class="banner amber">{TEST_MODE_NOTICE}</p>}
      {isPositive(job.owedToClient) && (
        <p class="banner">
          After the approved changes, {company.name} owes you {formatMoney(job.owedToClient)}.
        </p>
      )}
      {unpaid.length === 0 && <p class="banner green">You have nothing to pay right now.</p>}
      {cards(unpaid)}
      {unpaid.length > 0 && <OtherWays ways={job.waysToPay} company={company} />}
      {cards(closed)}
      {job.stillToBill.length > 0 && (
        <section class="card stack">
          <h2>Billed later</h2>
          <Amounts rows={job.stillToBill} />
        </section>
      )}
    </div>
  );
}
