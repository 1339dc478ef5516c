import type { Milestone } from '@crm/domain/estimates/content';
import type { Pricing } from '@crm/domain/estimates/pricing';
import { billSchedule } from '@crm/domain/estimates/schedule';
import { freezeMilestones } from '@crm/domain/jobs/milestones';
import type { CompanyContext } from '../context';
import { insertRow } from '../db/rows';
import { billMilestones } from './bill-milestones';
import { jobs } from './tables';

interface SignedContract {
  estimateId: string;
  clientId: string;
  title: string;
  address: string | null;
  authorId: string;
  pricing: Pricing;
  paymentSchedule: readonly Milestone[];
}

/** Makes the job and bills what is due on signing. */
export async function openJob(
  ctx: CompanyContext,
  { pricing, paymentSchedule, ...contract }: SignedContract,
): Promise<{ jobId: string }> {
  const job = await insertRow(ctx.tx, jobs, {
    ...contract,
    contractValue: pricing.contractValue,
    taxes: pricing.taxes.map(({ name, ratePercent }) => ({ name, ratePercent })),
    milestones: freezeMilestones(billSchedule(paymentSchedule, pricing)),
  });
  await billMilestones(ctx, job, ({ trigger }) => trigger === 'on_sign');
  return { jobId: job.id };
}
