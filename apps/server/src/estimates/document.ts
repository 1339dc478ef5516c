// Gathers what the portal and the PDF draw. The content passes through the client view, and nothing else does.
import { addDays, dayIn } from '@crm/domain/calendar';
import type { Company } from '@crm/domain/company/records';
import type { ClientDocument, Letterhead, Parties } from '@crm/domain/estimates/client-document';
import { clientView, photosIn } from '@crm/domain/estimates/client-view';
import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { loadMedia } from '../media/links';
import type { MediaRow } from '../media/links';
import { recipientOf } from './recipient';
import type { Recipient } from './recipient';
import { isOnOffer, lastSent } from './revisions';
import { statusOf } from './sources';
import { signatures } from './tables';
import type { EstimateRow } from './tables';

export type Evidence = typeof signatures.$inferSelect & { sha256: string };

export interface LoadedDocument {
  document: ClientDocument;
  evidence: Evidence | null;
  /** The logo and the photos, by key. */
  pictures: Map<string, MediaRow>;
}

export function letterheadOf(company: Company): Letterhead {
  const { name, logoKey, phone, email, address, licenceNumber, taxNumber, currency, timezone } = company;
  return { name, logoKey, phone, email, address, licenceNumber, taxNumber, currency, timezone };
}

export const partiesOf = (ctx: CompanyContext, { name, address }: Recipient): Parties => ({
  company: letterheadOf(ctx.company),
  client: { name, address },
});

async function withPictures(ctx: CompanyContext, document: ClientDocument, evidence: Evidence | null) {
  const keys = [document.company.logoKey ?? [], photosIn(document).map(({ key }) => key)].flat();
  const pictures = [...(await loadMedia(ctx, keys))].filter(([, { mime }]) => mime === 'image/jpeg');
  return { document, evidence, pictures: new Map(pictures) };
}

function signingOf(row: EstimateRow, evidence: Evidence | null): ClientDocument['signing'] {
  const { signature, signedAt, chosenOptionId: optionId, chosenAddOnIds: addOnIds, total } = row;
  if (!evidence || !signature || !signedAt || !optionId) return null;
  return { ...signature, optionId, addOnIds, total, signedAt, drawing: evidence.drawing };
}

/** What the client was last sent, or has signed. */
export async function sentDocument(ctx: CompanyContext, row: EstimateRow): Promise<LoadedDocument> {
  const { content, sentAt, sha256 } = await lastSent(ctx, row);
  const [stored] = row.signature
    ? await ctx.tx.select().from(signatures).where(eq(signatures.estimateId, row.id))
    : [];
  const evidence = stored ? { ...stored, sha256 } : null;
  const parties = evidence?.parties ?? partiesOf(ctx, await recipientOf(ctx, row));
  const status = statusOf(ctx, row);
  const document = {
    ...clientView(content),
    // A withdrawn offer is off the table, prices and all.
    ...(status === 'withdrawn' && { options: [], photos: [], paymentSchedule: [], terms: null }),
    ...parties,
    number: row.number,
    revision: row.revision,
    status,
    issuedOn: dayIn(sentAt, parties.company.timezone),
    signing: signingOf(row, evidence),
  };
  return withPictures(ctx, document, evidence);
}

/** For staff: what the client would get if it were sent now. */
export async function currentDocument(ctx: CompanyContext, row: EstimateRow): Promise<LoadedDocument> {
  if (row.status === 'signed' || isOnOffer(ctx, row)) return sentDocument(ctx, row);
  const document = {
    ...clientView(row.content),
    ...partiesOf(ctx, await recipientOf(ctx, row)),
    expiresAt: row.expiresAt ?? addDays(ctx.today, ctx.company.validityDays),
    number: row.number,
    revision: 0,
    status: 'draft' as const,
    issuedOn: ctx.today,
    signing: null,
  };
  return withPictures(ctx, document, null);
}
