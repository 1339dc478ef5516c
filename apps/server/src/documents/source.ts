import { can } from '@crm/domain/permissions';
import { and, not, sql } from 'drizzle-orm';
import { onVisibleJob } from '../jobs/access';
import { onWorkingJob } from '../jobs/working-set';
import { defineSource } from '../sync/source';
import { documents } from './tables';

export const documentSource = defineSource('documents', {
  noun: 'document',
  table: documents,
  visible: (ctx) =>
    and(
      onVisibleJob(ctx, documents.jobId),
      can(ctx.member.role, 'prices') ? undefined : not(documents.priced),
    ),
  workingSet: (ctx) => onWorkingJob(ctx, documents.jobId),
  mediaKeys: sql`array[${documents.key}]`,
  present: (_ctx, rows) => rows,
});
