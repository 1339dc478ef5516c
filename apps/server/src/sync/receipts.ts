import * as f from '@crm/domain/fields';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { StaffContext } from '../context';
import { conflict, invalid } from '../http/refusal';
import { receipts } from './tables';

/** Runs a write once for each Idempotency-Key. Its receipt commits with it, and answers every replay. */
export async function onceByKey(ctx: StaffContext, request: FastifyRequest, write: () => Promise<unknown>) {
  const header = request.headers['idempotency-key'];
  if (header === undefined) return write();
  const { data: id } = f.id.safeParse(header);
  if (!id) throw invalid('Idempotency-Key must be a UUID');

  const call = `${request.method} ${request.url}`;
  const [receipt] = await ctx.tx.select().from(receipts).where(eq(receipts.id, id));
  if (receipt?.memberId === ctx.member.id && receipt.call === call) return receipt.response;
  if (receipt) throw conflict('key_reused', 'That Idempotency-Key was used for another call');

  const response = await write();
  await ctx.tx.insert(receipts).values({ id, memberId: ctx.member.id, call, response });
  return response;
}
