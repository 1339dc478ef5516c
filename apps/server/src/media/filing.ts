import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { onlyRow } from '../db/database';
import { invalid } from '../http/refusal';
import type { MediaRow } from './links';
import { media } from './tables';

type Filing = NonNullable<MediaRow['filedAs']>;

const takenBy: Record<Filing, string> = {
  receipt: 'That file is the receipt of an expense, which stays private',
  job: 'That file is a photo or document of a job. Upload the receipt by itself.',
};

/** Hands a file that the caller may see over to a record. A receipt never doubles as a file that a crew or a client sees. */
export async function fileAs(
  ctx: CompanyContext,
  key: string,
  filedAs: Filing,
  field: string,
): Promise<MediaRow> {
  const row = onlyRow(await ctx.tx.select().from(media).where(eq(media.id, key)));
  if (row.filedAs && row.filedAs !== filedAs) throw invalid(takenBy[row.filedAs], field);
  if (!row.filedAs) await ctx.tx.update(media).set({ filedAs }).where(eq(media.id, key));
  return row;
}

export function assertPicture({ mime }: MediaRow, field: string): void {
  if (mime !== 'image/jpeg') throw invalid('That file is a PDF. Choose a picture.', field);
}
