import { visitKindLabels } from '@crm/domain/visits/records';
import type { Visit } from '@crm/domain/visits/records';
import { Chip } from '@/components/Chip';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { kindLooks } from '../kind-looks';

export function VisitChips({ visit: { id, kind } }: { visit: Visit }) {
  return (
    <Row wrap>
      <Chip label={visitKindLabels[kind]} {...kindLooks[kind]} />
      <PendingChip collection="visits" id={id} />
    </Row>
  );
}
