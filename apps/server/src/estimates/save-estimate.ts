import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { contentOf } from '@crm/domain/estimates/content';
import type { EstimateContent, Line } from '@crm/domain/estimates/content';
import { linesOf } from '@crm/domain/estimates/editing/lines';
import { contentFromDefaults } from '@crm/domain/estimates/editing/new-content';
import { sameContent } from '@crm/domain/estimates/editing/same-content';
import { canEdit } from '@crm/domain/estimates/lifecycle';
import type { EstimateInput } from '@crm/domain/estimates/records';
import { getTableColumns } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { onlyRow } from '../db/database';
import { conflict, invalid } from '../http/refusal';
import { clientSource, leadSource } from '../people/sources';
import { findForPut, getRow } from '../sync/source';
import { nextNumber } from '../team/numbers';
import { differsFromSent } from './revisions';
import { alreadySigned, contentColumns, updateEstimate, versionConflict } from './rows';
import { estimateSource } from './sources';
import { estimates } from './tables';
import type { EstimateRow } from './tables';

type Recipient = Pick<EstimateRow, 'leadId' | 'clientId'>;

const withoutBlanks = (line: Line) =>
  Object.fromEntries(Object.entries(line).filter(([, value]) => value != null));

function assertSharedLinesAgree({ options }: EstimateContent): void {
  const seen = new Map<string, Line>();
  for (const line of options.flatMap(linesOf)) {
    const twin = seen.get(line.id);
    if (twin && !isDeepStrictEqual(withoutBlanks(twin), withoutBlanks(line))) {
      const message = `“${line.name}” has one id in several options, so it must be the same in each. Give a line that differs its own id.`;
      throw invalid(message, 'options');
    }
    seen.set(line.id, line);
  }
}

async function assertRecipient(ctx: StaffContext, { leadId, clientId }: Recipient, before?: Recipient) {
  if (!leadId && !clientId) throw invalid('Choose a lead or a client for this estimate', 'leadId');
  if (leadId && leadId !== before?.leadId) await getRow(ctx, leadSource, leadId);
  if (clientId && clientId !== before?.clientId) await getRow(ctx, clientSource, clientId);
}

async function create(ctx: StaffContext, id: string, input: EstimateInput): Promise<EstimateRow> {
  const recipient = { leadId: input.leadId ?? null, clientId: input.clientId ?? null };
  await assertRecipient(ctx, recipient);
  const content = contentOf({ ...contentFromDefaults(ctx.company, randomUUID), ...input });
  assertSharedLinesAgree(content);
  const number = await nextNumber(ctx, 'lastEstimateNumber');
  const columns = contentColumns(content);
  const { content: _content, ...returned } = getTableColumns(estimates);
  const created = await ctx.tx
    .insert(estimates)
    .values({ ...recipient, ...columns, id, number, version: 1, authorId: ctx.member.id })
    .returning(returned);
  return { ...onlyRow(created), content };
}

async function change(ctx: StaffContext, before: EstimateRow, input: EstimateInput): Promise<EstimateRow> {
  const { leadId = before.leadId, clientId = before.clientId } = input;
  const content = contentOf({ ...before.content, ...input });
  const isReaddressed = leadId !== before.leadId || clientId !== before.clientId;
  // A call that would change nothing is a replay, whatever version it names.
  if (!isReaddressed && sameContent(content, before.content)) return before;

  if (!canEdit(before.status)) throw alreadySigned();
  if (input.baseVersion !== before.version) throw versionConflict();
  if (isReaddressed && before.revision > 0) {
    throw conflict('already_sent', 'A sent estimate stays with its client. Duplicate it for someone else.');
  }
  await assertRecipient(ctx, { leadId, clientId }, before);
  assertSharedLinesAgree(content);
  return updateEstimate(ctx, before, {
    ...contentColumns(content),
    leadId,
    clientId,
    version: before.version + 1,
    hasUnsentChanges: await differsFromSent(ctx, before, content),
  });
}

export async function saveEstimate(ctx: StaffContext, id: string, input: EstimateInput) {
  const before = await findForPut(ctx, estimateSource, id);
  return before ? change(ctx, before, input) : create(ctx, id, input);
}
