import type { Estimate } from '@crm/domain/estimates/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { RecordAcceptanceSheet } from '../../signing/components/RecordAcceptanceSheet';
import { useTransports } from '../hooks/useTransports';
import { SendSheet } from './SendSheet';

/** An estimate's main action: Send, until a signature makes it the way to the job. */
export function SendButton({ estimate, grow }: { estimate: Estimate; grow?: boolean }) {
  const [sheet, setSheet] = useState<'send' | 'acceptance' | null>(null);
  const close = () => setSheet(null);
  const { jobId, revision, hasUnsentChanges } = estimate;
  // Asked ahead, so that the sheet opens with the right channels ticked.
  useTransports();

  return (
    <>
      {jobId ? (
        <Button
          grow={grow}
          label="Open job"
          onPress={() => router.push({ pathname: '/jobs/[id]', params: { id: jobId } })}
        />
      ) : (
        <Button
          grow={grow}
          label={revision > 0 && !hasUnsentChanges ? 'Resend' : 'Send'}
          onPress={() => setSheet('send')}
        />
      )}
      {sheet === 'send' && (
        <SendSheet estimate={estimate} onRecordAcceptance={() => setSheet('acceptance')} onClose={close} />
      )}
      {sheet === 'acceptance' && <RecordAcceptanceSheet estimate={estimate} onClose={close} />}
    </>
  );
}
