import { contentOf } from '@crm/domain/estimates/content';
import type { EstimateSummary } from '@crm/domain/estimates/records';
import { router } from 'expo-router';
import { api } from '@/api/client';
import { attempt } from '@/components/attempt';
import { choose } from '@/components/dialog';
import { getRecord } from '@/offline/records';
import { useCreateEstimate } from '../../editor/hooks/useCreateEstimate';
import { openEstimatePdf } from '../../sending/hooks/useEstimateDocument';
import { deleteDraft } from '../../shared/delete-draft';

const show = (id: string) => router.push({ pathname: '/estimates/[id]', params: { id } });

/** What a card in the list can do. One that is only on the server opens as its PDF. */
export function useEstimateMenu({ id, title, status, leadId, clientId }: EstimateSummary, person: string) {
  const create = useCreateEstimate();

  async function duplicate() {
    const source = getRecord('estimates', id) ?? (await api.getEstimate({ params: { id } }));
    show(await create({ leadId, clientId, duplicateOf: contentOf(source) }));
  }

  async function showMenu() {
    const options = [
      { value: 'duplicate', label: `Duplicate for ${person}`, variant: 'secondary', when: true },
      {
        value: 'other',
        label: 'Duplicate for someone else',
        variant: 'secondary',
        when: getRecord('estimates', id),
      },
      { value: 'delete', label: 'Delete', variant: 'dangerGhost', when: status === 'draft' },
    ] as const;
    const action = await choose({
      title: title || 'Untitled estimate',
      options: options.filter(({ when }) => when),
    });
    if (action === 'duplicate') await attempt(duplicate);
    if (action === 'other') router.push({ pathname: '/estimates/new', params: { duplicateOf: id } });
    if (action === 'delete') await deleteDraft({ id, title });
  }

  return {
    showMenu,
    open: () => (getRecord('estimates', id) ? show(id) : void attempt(() => openEstimatePdf(id))),
  };
}
