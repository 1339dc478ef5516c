// Rules that a job's photos and documents share.
import type { Permission } from '@crm/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Stages } from '../area';
import { demand } from '../context';
import type { PortalContext, StaffContext } from '../context';
import { invalid, notFound } from '../http/refusal';
import { fileAs } from '../media/filing';
import { loadMedia } from '../media/links';
import type { MediaSize } from '../ports/media-store';
import { assertNotDeleted } from '../sync/deleted';
import { getRow } from '../sync/source';
import type { AnySource } from '../sync/source';
import { jobOfLink } from './rows';
import { jobSource } from './source';

interface JobFile {
  jobId: string;
  key: string;
  clientVisible: boolean;
}

type JobFileColumns = Record<keyof JobFile, AnyPgColumn>;

/** Checks the job and the file of a new record, and hands the file over to it. */
export async function admitJobFile(
  ctx: StaffContext,
  source: Pick<AnySource, 'collection' | 'noun'>,
  id: string,
  { jobId, key }: Partial<JobFile>,
) {
  await assertNotDeleted(ctx, source, id);
  if (!jobId) throw invalid('Choose a job', 'jobId');
  if (!key) throw invalid('Upload the file first, and name its key', 'key');
  const job = await getRow(ctx, jobSource, jobId);
  return { job, file: await fileAs(ctx, key, 'job', 'key') };
}

/** Who sees a record follows from its job and its file, so neither changes. */
export function assertSameFile(noun: string, before: JobFile, { jobId, key }: Partial<JobFile>): void {
  if (jobId && jobId !== before.jobId) throw invalid(`A ${noun} cannot move to another job`, 'jobId');
  if (key && key !== before.key) throw invalid(`A ${noun} keeps its file. Add a new ${noun} instead.`, 'key');
}

/** Restating the present value, or "hidden" for a new record, needs no permission. */
export function demandToShowOrHide(
  ctx: StaffContext,
  permission: Permission,
  before: JobFile | undefined,
  { clientVisible }: Partial<JobFile>,
): void {
  if (clientVisible !== undefined && clientVisible !== (before?.clientVisible ?? false))
    demand(ctx, permission);
}

export const shownToClient = (table: JobFileColumns, jobId: string) =>
  and(eq(table.jobId, jobId), eq(table.clientVisible, true));

/** Looks the record up at every request, unlike a signed link, so hiding it takes effect at once. */
export async function readShownFile<Row extends JobFile>(
  { read, services }: Stages<PortalContext>,
  findOnJob: (ctx: PortalContext, jobId: string) => Promise<Row[]>,
  size: MediaSize = 'full',
) {
  const { row, file } = await read(async (ctx) => {
    const [found] = await findOnJob(ctx, (await jobOfLink(ctx)).id);
    const stored = found && (await loadMedia(ctx, [found.key])).get(found.key);
    if (!found || !stored) throw notFound('file');
    return { row: found, file: stored };
  });
  return { row, mime: file.mime, bytes: await services.mediaStore.read(file.fileId, size) };
}
