import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Editor } from '../components/Editor';
import { useEstimateDraft } from '../hooks/useEstimateDraft';

export function EditorScreen({ id }: { id: string }) {
  const { estimate, ...draft } = useEstimateDraft(id);
  if (estimate) return <Editor key={id} estimate={estimate} {...draft} />;
  return (
    <Screen title="Estimate" backTo="/estimates">
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title="This estimate isn’t here"
        message="It may have been deleted, or belong to someone else."
        action={{ label: 'See all estimates', onPress: () => router.replace('/estimates') }}
      />
    </Screen>
  );
}
