import { inArray } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { CompanyContext } from '../context';
import { workingJobs } from './source';
import { jobs } from './tables';

/** On a job id column of another table: the rows whose job is in a device's first copy. */
export const onWorkingJob = (ctx: CompanyContext, jobId: AnyPgColumn) =>
  inArray(jobId, ctx.tx.select({ id: jobs.id }).from(jobs).where(workingJobs(ctx)));
