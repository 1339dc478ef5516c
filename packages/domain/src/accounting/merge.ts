// Decides, field by field, whether accounting's value replaces ours. Files carry no trustworthy time, so
// the decision rests on what the two sides have exchanged before.
import { quoted } from '../imports/table';
import { trackedColumns } from './columns';
import type { Column, Values } from './columns';
import type { Entity } from './records';

export interface Exchanged {
  /** Each field as it was when the two sides last held the same. */
  agreed: Values;
  /** Every version that accounting is known to have held. */
  held: Values[];
}

export const NOTHING_EXCHANGED: Exchanged = { agreed: {}, held: [] };

function comparable({ type }: Column, value: string | null | undefined): string {
  if (!value) return '';
  if (type === 'phone') return value.replace(/\D/g, '').replace(/^1(?=\d{10}$)/, '');
  return value
    .normalize()
    .replace(type === 'address' ? /[\s,]+/g : /\s+/g, ' ')
    .trim();
}

export const agreeOn = (column: Column, a: Values, b: Values): boolean =>
  a[column.field] === b[column.field] ||
  comparable(column, a[column.field]) === comparable(column, b[column.field]);

export const hasChangedSince = (entity: Entity, ours: Values, { agreed }: Exchanged): boolean =>
  trackedColumns(entity).some((column) => !agreeOn(column, ours, agreed));

function holding(entity: Entity, held: Values[], version: Values): Values[] {
  const given = trackedColumns(entity).filter(({ field }) => version[field]);
  return held.some((earlier) => given.every((column) => agreeOn(column, earlier, version)))
    ? held
    : [...held, version];
}

/** After accounting has taken our version whole, or we have taken theirs. */
export const afterHandOver = (entity: Entity, version: Values, { held }: Exchanged): Exchanged => ({
  agreed: version,
  held: holding(entity, held, version),
});

function whyKeepOurs(column: Column, ours: Values, theirs: Values, { agreed, held }: Exchanged) {
  if (column.role === 'ours') return 'Accounting cannot change it.';
  if (held.some((version) => agreeOn(column, version, theirs)))
    return 'Accounting’s value is not new, so ours is kept. To use it, enter it in the app.';
  return agreeOn(column, ours, agreed) ? null : 'Ours has not been sent to accounting yet, so it is kept.';
}

const shown = (value: string | null | undefined) => (value ? quoted(value) : 'blank');

interface Merge {
  changes: Values;
  /** A sentence for each change, and for each difference that remains. */
  changed: string[];
  kept: string[];
  exchanged: Exchanged;
}

export function merge(entity: Entity, ours: Values, theirs: Values, before: Exchanged): Merge {
  const outcome: Omit<Merge, 'exchanged'> = { changes: {}, changed: [], kept: [] };
  const agreed = { ...before.agreed };

  for (const column of trackedColumns(entity)) {
    const { field, heading } = column;
    if (!theirs[field]) continue;
    if (agreeOn(column, ours, theirs)) {
      agreed[field] = ours[field];
      continue;
    }
    const reason = whyKeepOurs(column, ours, theirs, before);
    const [here, there] = [shown(ours[field]), shown(theirs[field])];
    if (reason) {
      outcome.kept.push(`${heading} is ${here} here and ${there} in accounting. ${reason}`);
    } else {
      outcome.changes[field] = agreed[field] = theirs[field];
      outcome.changed.push(`${heading} changed from ${here} to ${there}.`);
    }
  }
  return { ...outcome, exchanged: { agreed, held: holding(entity, before.held, theirs) } };
}
