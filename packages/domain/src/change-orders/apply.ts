// Where the money of an approved change order goes.
import { addUp, stretchOf } from '../invoices/amounts';
import type { Amounts, BillLine } from '../invoices/amounts';
import type { Invoice } from '../invoices/records';
import { amountsOf, isUnbilled } from '../jobs/milestones';
import type { JobMilestone } from '../jobs/milestones';
import { compare, isNegative, isPositive, isZero, lesser, negate, subtract, sum, ZERO } from '../money';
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

const negated = ({ total, taxes }: Amounts): Amounts =>
  addUp([{ total: negate(total), taxes: taxes.map((tax) => ({ ...tax, amount: negate(tax.amount) })) }]);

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

  let left: Amounts = change;
  /** `filling` is what to take when the room runs out first. */
  function takeUpTo(room: Decimal, filling = stretchOf(left, ZERO, negate(room))): BillLine | null {
    if (!isPositive(room) || isZero(left.total)) return null;
    const part = compare(negate(left.total), room) > 0 ? filling : left;
    left = addUp([left, negated(part)]);
    return { ...change, ...part };
  }

  // An emptied milestone gets no invoice, so it is emptied tax by tax and the rest of the change moves on.
  function reduce(all: readonly JobMilestone[], state: JobMilestone['state']): JobMilestone[] {
    const reduced = [...all].reverse().map((milestone) => {
      const amounts = amountsOf(milestone);
      const line = milestone.state === state && takeUpTo(amounts.total, negated(amounts));
      return line ? withLine(milestone, line) : milestone;
    });
    return reduced.reverse();
  }

  const lessUnbilled = reduce(milestones, 'unbilled');
  const credits = [...invoices].reverse().flatMap((invoice) => {
    const credit = takeUpTo(invoice.balance);
    return credit ? [{ invoice, credit }] : [];
  });
  // The client never paid what was written off, so none of that is owed back.
  const lessWrittenOff = reduce(lessUnbilled, 'written_off');
  return { milestones: lessWrittenOff, credits, surplus: takeUpTo(negate(change.total)) };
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
