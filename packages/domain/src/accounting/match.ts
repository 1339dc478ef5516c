// Finds the record that each pulled one is about: by our id, by accounting's id, then by what it says.
import { quoted } from '../imports/table';
import { trackedColumns } from './columns';
import type { Field, PulledRecord, Values } from './columns';
import { groupBy, keyOf, loosely, recognition } from './keys';
import { agreeOn } from './merge';
import type { Exchanged } from './merge';
import { nouns } from './records';
import type { Entity } from './records';

export interface Known extends Exchanged {
  id: string;
  /** Null once it has been deleted here. */
  ours: Values | null;
}

/** With neither a record nor a refusal, the row is new. */
export interface Match {
  theirs: PulledRecord;
  known?: Known;
  refusal?: string;
}

interface Version {
  known: Known;
  values: Values;
}

const isOpen = ({ known, refusal }: Match) => !known && !refusal;
const placeOf = ({ theirs }: Match) => (theirs.row ? `Row ${theirs.row}` : 'Another record');

function contradict(entity: Entity, a: Values, b: Values): boolean {
  return trackedColumns(entity).some((column) => {
    const [one, other] = [a[column.field], b[column.field]];
    if (column.role !== 'shared' || !one || !other) return false;
    return column.type === 'text' ? loosely(one) !== loosely(other) : !agreeOn(column, a, b);
  });
}

function matchByIds(entity: Entity, matches: Match[], [current, earlier]: [Version[], Version[]]): void {
  const versions = [...earlier, ...current];
  const byId = new Map(versions.map(({ known }) => [known.id, known]));
  const byTheirId = new Map(versions.map(({ known, values }) => [values.accountingId, known]));

  for (const match of matches.filter(isOpen)) {
    const { id, accountingId } = match.theirs;
    const holder = accountingId ? byTheirId.get(accountingId) : undefined;
    match.known = id ? byId.get(id.toLowerCase()) : holder;
    if (id && !match.known) {
      match.refusal = `No ${nouns[entity]} here has the CRM ID ${quoted(id)}. Correct it, or clear it.`;
    } else if (holder && holder !== match.known) {
      match.refusal = `The Accounting ID ${quoted(accountingId ?? '')} belongs to another ${nouns[entity]}.`;
    }
  }
}

/** Of rows that say the same, the first counts. Of rows that disagree, none does. */
function refuseSharedIds(entity: Entity, matches: Match[], idOf: (match: Match) => unknown): void {
  for (const [first, ...others] of groupBy(matches, (match) =>
    match.refusal ? null : idOf(match),
  ).values()) {
    const [second] = others;
    if (!first || !second) continue;
    const reason = (other: Match) => `${placeOf(other)} has the same ID. Give each ${nouns[entity]} one row.`;
    for (const match of others) match.refusal = reason(first);
    if (others.some(({ theirs }) => contradict(entity, first.theirs, theirs))) first.refusal = reason(second);
  }
}

function matchByKey(entity: Entity, open: Match[], versions: Version[], fields: Field[], taken: Set<Known>) {
  const { mayBeSame, repeats } = recognition[entity];
  const undecided = new Set<Match>();
  const wanted = groupBy(open, ({ theirs }) => keyOf(theirs, fields));
  if (wanted.size === 0) return undecided;
  const offered = groupBy(versions, ({ known, values }) => (taken.has(known) ? null : keyOf(values, fields)));

  for (const [key, rows] of wanted) {
    for (const match of rows) {
      const { theirs } = match;
      const fits = ({ known, values }: Version) =>
        !taken.has(known) &&
        !(theirs.accountingId && (known.ours ?? known.agreed).accountingId) &&
        mayBeSame(theirs, values);
      const candidates = offered.get(key) ?? [];
      const known = candidates.find(fits)?.known;
      if (!known) continue;
      if (!repeats && candidates.some((other) => other.known !== known && fits(other))) undecided.add(match);
      else taken.add((match.known = known));
    }
  }
  return undecided;
}

function matchByContent(entity: Entity, matches: Match[], generations: Version[][]): void {
  const taken = new Set(matches.flatMap(({ known }) => known ?? []));
  const undecided = recognition[entity].keys.flatMap((fields) =>
    generations.flatMap((versions) => [
      ...matchByKey(entity, matches.filter(isOpen), versions, fields, taken),
    ]),
  );
  for (const match of undecided.filter(isOpen)) {
    match.refusal = `Several ${entity} here fit this one. Give it the CRM ID of the one that is meant.`;
  }
}

function refuseRepeats(entity: Entity, matches: Match[]): void {
  const { keys, mayBeSame, repeats } = recognition[entity];
  if (repeats || !matches.some(isOpen)) return;
  const loosest = keys.at(-1) ?? [];
  for (const group of groupBy(matches, ({ theirs }) => keyOf(theirs, loosest)).values()) {
    const standing = group.filter(({ known, theirs }) => known ?? theirs.accountingId);
    for (const match of group.filter((other) => isOpen(other) && !other.theirs.accountingId)) {
      const twin = standing.find(
        ({ theirs }) => mayBeSame(theirs, match.theirs) && !contradict(entity, theirs, match.theirs),
      );
      if (twin) match.refusal = `${placeOf(twin)} is about the same ${nouns[entity]}.`;
      else standing.push(match);
    }
  }
}

/** One match for each pulled record, in order. No two that stand are about the same record. */
export function matchRecords(
  entity: Entity,
  pulled: readonly PulledRecord[],
  records: readonly Known[],
): Match[] {
  const matches = pulled.map((theirs): Match => ({ theirs, refusal: theirs.error }));
  const current = records.flatMap((known) => (known.ours ? [{ known, values: known.ours }] : []));
  const earlier = records.flatMap((known) => known.held.map((values) => ({ known, values })));

  matchByIds(entity, matches, [current, earlier]);
  refuseSharedIds(entity, matches, ({ known }) => known);
  refuseSharedIds(entity, matches, ({ theirs }) => theirs.accountingId);
  matchByContent(entity, matches, [current, earlier]);
  refuseRepeats(entity, matches);
  return matches;
}
