import { useReopenDraft } from '@/estimates/editor/hooks/useReopenDraft';
import { PresentationGate } from '@/estimates/present/components/PresentationGate';
import { SignedInLayout } from '@/navigation/SignedInLayout';

function DraftReopener() {
  useReopenDraft();
  return null;
}

export default function Layout() {
  return (
    <PresentationGate>
      <SignedInLayout>
        <DraftReopener />
      </SignedInLayout>
    </PresentationGate>
  );
}
