import { sql } from 'drizzle-orm';
import { onVisibleJob } from '../jobs/access';
import { onWorkingJob } from '../jobs/working-set';
import { defineSource } from '../sync/source';
import { photos } from './tables';

export const photoSource = defineSource('photos', {
  noun: 'photo',
  table: photos,
  visible: (ctx) => onVisibleJob(ctx, photos.jobId),
  workingSet: (ctx) => onWorkingJob(ctx, photos.jobId),
  mediaKeys: sql`array[${photos.key}]`,
  present: (_ctx, rows) => rows,
});
