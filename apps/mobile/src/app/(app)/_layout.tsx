import { useReopenDraft } from '@/estimates/editor/hooks/useReopenDraft';
import { SignedInLayout } from '@/navigation/SignedInLayout';

function DraftReopener() {
  useReopenDraft();
  return null;
}

export default function Layout() {
  return (
    <SignedInLayout>
      <DraftReopener />
    </SignedInLayout>
  );
}
