import type { Estimate } from '@crm/domain/estimates/records';
import { router } from 'expo-router';
import { View } from 'react-native';
import { attempt } from '@/components/attempt';
import { choose } from '@/components/dialog';
import { Divider } from '@/components/Divider';
import { goBack } from '@/components/go-back';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { toast } from '@/components/toast';
import { useCostsHidden } from '@/pricebook/hooks/useCostsHidden';
import { useEstimateDocument } from '../../sending/hooks/useEstimateDocument';
import { deleteDraft } from '../../shared/delete-draft';
import { useRecipient } from '../../shared/useRecipient';
import type { SheetProps } from '../editing';
import { useCreateEstimate } from '../hooks/useCreateEstimate';

interface Action {
  icon: IconName;
  title: string;
  run: () => unknown;
  when?: boolean;
  tone?: 'danger';
}

export function MenuSheet({ estimate, content, show, onClose }: SheetProps & { estimate: Estimate }) {
  const { id, leadId, clientId, status } = estimate;
  const { sharePdf, openClientPage } = useEstimateDocument(id);
  const [costsHidden, setCostsHidden] = useCostsHidden();
  const person = useRecipient(estimate);
  const create = useCreateEstimate();
  const isEditable = status !== 'signed';

  async function duplicate() {
    const whom = await choose({
      title: 'Who is the copy for?',
      options: [
        { value: 'same', label: person.name },
        { value: 'other', label: 'Someone else', variant: 'secondary' },
      ],
    });
    if (whom === 'other') router.push({ pathname: '/estimates/new', params: { duplicateOf: id } });
    if (whom !== 'same') return;
    const copyId = await create({ leadId, clientId, duplicateOf: content });
    router.replace({ pathname: '/estimates/[id]', params: { id: copyId } });
    toast.success('You are now editing the copy');
  }

  async function remove() {
    if (await deleteDraft(estimate)) goBack('/estimates');
  }

  const actions: Action[] = [
    {
      icon: 'presentation',
      title: 'Present to the client',
      when: isEditable,
      run: () => router.push({ pathname: '/estimates/[id]/present', params: { id } }),
    },
    { icon: 'web', title: 'See the client’s page', run: openClientPage },
    { icon: 'share-variant-outline', title: 'Share the PDF', run: sharePdf },
    { icon: 'format-title', title: 'Rename', when: isEditable, run: () => show({ place: 'title' }) },
    {
      icon: 'image-text',
      title: 'Description and cover photo',
      when: isEditable && content.options.length === 1,
      run: () => show({ place: 'option' }),
    },
    {
      icon: 'tag-arrow-up-outline',
      title: 'Refresh prices',
      when: isEditable,
      run: () => show({ place: 'refresh' }),
    },
    { icon: 'file-star-outline', title: 'Save as template', run: () => show({ place: 'template' }) },
    { icon: 'content-copy', title: 'Duplicate', run: duplicate },
    {
      icon: 'trash-can-outline',
      title: 'Delete draft',
      tone: 'danger',
      when: status === 'draft',
      run: remove,
    },
  ];

  function press({ run }: Action) {
    onClose();
    void attempt(async () => run());
  }

  return (
    <Sheet title={estimate.number === null ? 'Estimate' : `Estimate ${estimate.number}`} onClose={onClose}>
      <SwitchRow
        label="Hide costs and margins"
        hint="For when a client is looking"
        value={costsHidden}
        onChange={setCostsHidden}
      />
      <Divider />
      <View>
        {actions
          .filter(({ when = true }) => when)
          .map((action) => (
            <ListRow
              key={action.title}
              flush
              chevron={false}
              icon={action.icon}
              tone={action.tone}
              title={action.title}
              onPress={() => press(action)}
            />
          ))}
      </View>
    </Sheet>
  );
}
