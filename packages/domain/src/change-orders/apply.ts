// Where the money of an approved change order goes.
import { addUp, stretchOf } from '../invoices/amounts';
import type { Amounts, BillLine } from '../invoices/amounts';
import type { Invoice } from '../invoices/records';
import { amountsOf, isUnbilled } from '../jobs/milestones';
import type { JobMilestone } from '../jobs/milestones';
import { greater, isNegative, isPositive, isZero, lesser, negate, subtract, sum, ZERO } from '../money';
import type { Decimal } from '../money';
import { changeOrderName } from './records';
import type { PricedChangeOrder } from './records';

export type ChangeLine = BillLine & { changeOrderId: string };

export interface AppliedChange<Issued> {
  /** A change order that gets an invoice of its own is added here as a milestone, with its own id. */
  milestones: JobMilestone[];
  credits: { invoice: Issued; credit: BillLine }[];
  /** What nothing unpaid was left to absorb. Its amounts are negative. */
  surplus: BillLine | null;
}

const withLine = (milestone: JobMilestone, line: BillLine): JobMilestone => ({
  ...milestone,
  lines: [...milestone.lines, line],
});

function addCharge(change: ChangeLine, milestones: readonly JobMilestone[]): JobMilestone[] {
  const final = milestones.filter(({ trigger }) => trigger !== 'change_order').at(-1);
  if (final && isUnbilled(final)) {
    return milestones.map((milestone) => (milestone === final ? withLine(final, change) : milestone));
  }
  const { changeOrderId: id, name } = change;
  return [...milestones, { id, name, trigger: 'change_order', lines: [change], state: 'unbilled' }];
}

/** `invoices` are the job's, oldest first. */
export function applyChange<Issued extends Pick<Invoice, 'balance'>>(
  change: ChangeLine,
  milestones: readonly JobMilestone[],
  invoices: readonly Issued[],
): AppliedChange<Issued> {
  if (isZero(change.total) && isZero(change.subtotal)) {
    return { milestones: [...milestones], credits: [], surplus: null };
  }
  if (!isNegative(change.total))
    return { milestones: addCharge(change, milestones), credits: [], surplus: null };

  let taken = ZERO;
  function takeUpTo(room: Decimal): BillLine | null {
    if (!isPositive(room) || taken === change.total) return null;
    const from = taken;
    taken = greater(change.total, subtract(taken, room));
    return { ...change, ...stretchOf(change, from, taken) };
  }

  const reduced = [...milestones].reverse().map((milestone) => {
    const line = isUnbilled(milestone) && takeUpTo(amountsOf(milestone).total);
    return line ? withLine(milestone, line) : milestone;
  });
  const credits = [...invoices].reverse().flatMap((invoice) => {
    const credit = takeUpTo(invoice.balance);
    return credit ? [{ invoice, credit }] : [];
  });
  return { milestones: reduced.reverse(), credits, surplus: takeUpTo(negate(change.total)) };
}

/** What a job has agreed to pay. */
interface Contract {
  milestones: JobMilestone[];
  contractValue: Decimal;
  daysAdded: number;
  surplus: Amounts;
  owedToClient: Decimal;
}

/** The contract once the client has approved a change order, and the credits that its invoices get. */
export function amend<Issued extends Pick<Invoice, 'balance'>>(
  before: Contract,
  order: PricedChangeOrder,
  invoices: readonly Issued[],
): { contract: Contract; credits: AppliedChange<Issued>['credits'] } {
  const change = { name: changeOrderName(order), changeOrderId: order.id, ...addUp([order]) };
  const { milestones, credits, surplus } = applyChange(change, before.milestones, invoices);
  const contract = {
    milestones,
    contractValue: sum([before.contractValue, order.amount]),
    daysAdded: before.daysAdded + order.daysAdded,
    surplus: surplus ? addUp([before.surplus, surplus]) : before.surplus,
    owedToClient: subtract(before.owedToClient, surplus?.total ?? ZERO),
  };
  return { contract, credits };
}

/** When a payment is reversed, what seemed owed to the client first goes to the balance that reopens. */
export function drawOnSurplus(
  { surplus, owedToClient }: { surplus: Amounts; owedToClient: Decimal },
  balance: Decimal,
): { credit: BillLine; surplus: Amounts; owedToClient: Decimal } | null {
  const drawn = lesser(owedToClient, balance);
  if (!isPositive(drawn)) return null;
  return {
    credit: { name: 'Change orders', changeOrderId: null, ...stretchOf(surplus, ZERO, negate(drawn)) },
    surplus: stretchOf(surplus, negate(drawn), surplus.total),
    owedToClient: subtract(owedToClient, drawn),
  };
}
