import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useRecord } from '@/offline/records';
import { useEstimateDocument } from '../hooks/useEstimateDocument';
import { SendButton } from './SendButton';

/** The right of the editor's footer. */
export function EstimateActions({ estimateId }: { estimateId: string }) {
  const estimate = useRecord('estimates', estimateId);
  const { openPdf, busy } = useEstimateDocument(estimateId);
  if (!estimate) return null;
  return (
    <Row>
      <Button
        variant="secondary"
        label={estimate.status === 'signed' ? 'PDF' : 'Preview'}
        disabled={busy}
        onPress={openPdf}
      />
      <SendButton estimate={estimate} />
    </Row>
  );
}
