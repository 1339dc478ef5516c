import { MissingRecord } from '@/components/MissingRecord';
import { Editor } from '../components/Editor';
import { useEstimateDraft } from '../hooks/useEstimateDraft';

export function EditorScreen({ id }: { id: string }) {
  const { estimate, ...draft } = useEstimateDraft(id);
  if (!estimate) return <MissingRecord kind="Estimate" backTo="/estimates" />;
  return <Editor key={id} estimate={estimate} {...draft} />;
}
