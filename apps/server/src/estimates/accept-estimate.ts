import type { Acceptance } from '@crm/contract/areas/estimates';
import type { FastifyRequest } from 'fastify';
import type { StaffContext } from '../context';
import { invalid } from '../http/refusal';
import { getRow } from '../sync/source';
import { assertSameChoice, concludeContract } from './conclude-contract';
import { fromStrokes } from './read-drawing';
import { freezeRevision, isOnOffer } from './revisions';
import { versionConflict } from './rows';
import { estimateSource } from './sources';

/** The client signs on a member's device, or a member records what the client agreed to elsewhere. */
export async function acceptEstimate(
  ctx: StaffContext,
  id: string,
  input: Acceptance,
  request: FastifyRequest,
) {
  const before = await getRow(ctx, estimateSource, id);
  if (before.status === 'signed') {
    assertSameChoice(before, input);
    return before;
  }
  if (input.baseVersion !== before.version) throw versionConflict();
  const isInPerson = input.method === 'in_person';
  if (isInPerson && !input.consent) throw invalid('Tick the box to agree before you sign', 'consent');

  const row = isOnOffer(ctx, before) ? before : await freezeRevision(ctx, before, 'Without a message');
  const drawing = isInPerson && input.drawing ? fromStrokes(input.drawing) : null;
  const recorded = { by: ctx.member.name, note: input.note };
  return concludeContract(ctx, row, { ...input, drawing, recorded }, request);
}
