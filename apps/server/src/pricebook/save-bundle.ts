import { bundleChanges, partsProblem } from '@crm/domain/pricebook/edits';
import type { Bundle, BundleInput } from '@crm/domain/pricebook/records';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { invalid } from '../http/refusal';
import { findRow } from '../sync/source';
import { kindsOf, otherKind } from './kinds';
import { bundleSource } from './sources';
import { bundles } from './tables';

export async function saveBundle(ctx: StaffContext, id: string, input: BundleInput): Promise<Bundle> {
  const before = await findRow(ctx, bundleSource, id);
  const changes = bundleChanges(input);
  const { name = before?.name, kind = before?.kind, parts = before?.parts ?? [] } = changes;
  if (name === undefined) throw invalid('Enter a name', 'name');
  if (kind === undefined) throw invalid('Choose a level set or a kit', 'kind');

  const kinds = await kindsOf(ctx, [id, ...parts.map((part) => part.id)]);
  if ((kinds.get(id) ?? kind) !== kind) throw otherKind();
  const problem = partsProblem(kind, parts, (partId) => kinds.get(partId));
  if (problem) throw invalid(problem, 'parts');

  const values = { ...changes, name, kind, parts };
  return before ? updateRow(ctx.tx, bundles, id, values) : insertRow(ctx.tx, bundles, { ...values, id });
}
