import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { confirm } from '@/components/dialog';
import { MissingRecord } from '@/components/MissingRecord';
import { usePageTitle } from '@/components/usePageTitle';
import { useMember } from '@/session/company';
import { useEstimateDraft } from '../../editor/hooks/useEstimateDraft';
import { openEditor } from '../../shared/open-editor';
import { FullScreen } from '../components/FullScreen';
import { Presentation } from '../components/Presentation';
import { setPresented, usePresented } from '../lock';

/** The estimate as its client sees it, over the whole screen. */
export function PresentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { estimate, content } = useEstimateDraft(id);
  const member = useMember();
  const focused = useIsFocused();
  const presented = usePresented();
  const begin = useEffectEvent(() => {
    if (estimate && !presented) setPresented(id);
  });
  useEffect(() => begin(), [id]);
  usePageTitle(content.title || 'Your estimate');
  if (!estimate) return <MissingRecord kind="Estimate" backTo="/estimates" />;

  async function leave() {
    const sure = await confirm({
      title: `Hand this device back to ${member.name}`,
      message: 'The rest of the app is for staff.',
      confirmLabel: `I’m ${member.name}`,
      cancelLabel: 'Stay here',
    });
    if (!sure) return;
    setPresented(null);
    openEditor(id);
  }

  if (!focused || presented !== id) return null;
  return (
    <FullScreen onBack={leave}>
      <StatusBar style="light" />
      <Presentation estimate={estimate} content={content} onLeave={leave} />
    </FullScreen>
  );
}
