import type { EstimateSummary } from '@crm/domain/estimates/records';
import { attempt } from '@/components/attempt';
import { confirm } from '@/components/dialog';
import { enqueue } from '@/offline/outbox';
import { dropRefusedChanges } from '@/offline/removal';

/** Asks first. Resolves to whether the draft is gone. */
export async function deleteDraft({ id, title }: Pick<EstimateSummary, 'id' | 'title'>): Promise<boolean> {
  const isSure = await confirm({
    title: `Delete ${title ? `“${title}”` : 'this draft'}?`,
    message: 'It can’t be brought back.',
    confirmLabel: 'Delete draft',
    destructive: true,
  });
  if (!isSure) return false;
  return attempt(async () => {
    if (!(await dropRefusedChanges('estimates', id))) return;
    const effects = [{ collection: 'estimates', id, remove: true } as const];
    await enqueue('deleteEstimate', { params: { id } }, { label: `Delete draft ${title}`.trim(), effects });
  }, 'Draft deleted');
}
