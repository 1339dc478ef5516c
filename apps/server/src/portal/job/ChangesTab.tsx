import { dayIn, formatDay } from '@crm/domain/calendar';
import { changeOrderStatusLabels, describeDays } from '@crm/domain/change-orders/records';
import type { ChangeOrderStatus } from '@crm/domain/change-orders/records';
import type { Letterhead } from '@crm/domain/estimates/client-document';
import { taxLabel } from '@crm/domain/estimates/tax-label';
import type { ClientChangeOrder, JobView } from '@crm/domain/jobs/client-view';
import { limits } from '@crm/domain/limits';
import { formatMoney } from '@crm/domain/money';
import { Amounts } from './Amounts';

const looks: Record<ChangeOrderStatus, string> = {
  draft: '',
  sent: 'amber',
  approved: 'green',
  declined: 'red',
};

export const awaitingAnswer = ({ status, changeOrders }: JobView): ClientChangeOrder[] =>
  status === 'cancelled' ? [] : changeOrders.filter((order) => order.status === 'sent');

function Answer({ order: { id, sentAt } }: { order: ClientChangeOrder }) {
  return (
    <form class="stack decide" method="post">
      <input type="hidden" name="orderId" value={id} />
      <input type="hidden" name="sentAt" value={sentAt ?? ''} />
      <button class="button primary wide" name="decision" value="approved">
        Approve change
      </button>
      <details>
        <summary>Decline instead</summary>
        <div class="stack">
          <label class="field">
            <span>Reason (optional)</span>
            <textarea name="reason" rows={2} maxLength={limits.textLength} />
          </label>
          <button class="button wide" name="decision" value="declined">
            Decline change
          </button>
        </div>
      </details>
      <p class="problem" role="alert" />
    </form>
  );
}

function Lines({ lines }: Pick<ClientChangeOrder, 'lines'>) {
  return (
    <ul class="change-lines">
      {lines.map(({ name, description, qty, unit, amount }, index) => (
        <li key={index}>
          <div class="spread">
            <strong>{name}</strong>
            {amount && <span>{formatMoney(amount)}</span>}
          </div>
          <p class="muted prose">
            {[unit ? `${qty} ${unit}` : `Quantity ${qty}`, description].filter(Boolean).join('\n')}
          </p>
        </li>
      ))}
    </ul>
  );
}

export function ChangesTab({ job, company }: { job: JobView; company: Letterhead }) {
  const waiting = awaitingAnswer(job);
  const orders = [...waiting, ...job.changeOrders.filter((order) => !waiting.includes(order)).reverse()];
  return (
    <div class="stack job">
      {orders.length === 0 && (
        <p class="card muted">
          No changes have been proposed. Any that are will appear here for your approval.
        </p>
      )}
      {orders.map((order) => (
        <section key={order.id} class="card stack" aria-label={order.name}>
          <div class="spread">
            <h2>{order.name}</h2>
            <span class={`chip ${looks[order.status]}`}>
              {waiting.includes(order) ? 'Needs your answer' : changeOrderStatusLabels[order.status]}
            </span>
          </div>
          <p class="prose">{order.description}</p>
          {order.lines.length > 0 && <Lines lines={order.lines} />}
          <Amounts
            rows={[
              { label: 'Before tax', amount: order.amount },
              ...order.taxes.map((tax) => ({ label: taxLabel(tax), amount: tax.amount })),
            ]}
            total={{ label: `Change in price (${company.currency})`, amount: order.total }}
          />
          <p class="muted">
            {describeDays(order.daysAdded) ?? 'No change in timing'}.
            {order.decidedAt &&
              ` You ${order.status} this on ${formatDay(dayIn(order.decidedAt, company.timezone))}.`}
          </p>
          {waiting.includes(order) && <Answer order={order} />}
        </section>
      ))}
    </div>
  );
}
