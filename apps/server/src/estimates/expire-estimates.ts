import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Stages } from '../area';
import type { CompanyContext } from '../context';
import { updateEstimate } from './rows';
import { lapsed } from './status';
import { estimates } from './tables';

const BATCH = 100;

/** Reads already treat these as expired. Storing it puts it on the timeline and tells devices. */
export async function expireEstimates({ read, write }: Stages<CompanyContext>): Promise<void> {
  while ((await read(async (ctx) => ctx.tx.$count(estimates, lapsed(ctx)))) > 0) {
    await write(async (ctx) => {
      for (const row of await ctx.tx.select().from(estimates).where(lapsed(ctx)).limit(BATCH)) {
        await updateEstimate(ctx, row, { status: 'expired' }, { kind: 'expired' });
      }
    });
    await letOthersRun();
  }
}
