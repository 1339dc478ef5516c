import { lt } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import { DAY, later } from '../runtime/durations';
import type { Services } from '../services';
import { receipts } from '../sync/tables';

/** A device that lost a reply may replay its write for this long and get the first answer. */
const RECEIPT_LIFE = 90 * DAY;

export async function keepUp({ database, now }: Services): Promise<void> {
  await database.unsafe.delete(sessions).where(lt(sessions.expiresAt, now().toISOString()));
  await database.unsafe
    .delete(receipts)
    .where(lt(receipts.createdAt, later(now(), -RECEIPT_LIFE).toISOString()));
  await database.maintain();
}
