import type { Visit } from '@crm/domain/visits/records';
import { describeSpan } from '@crm/domain/visits/times';
import { router } from 'expo-router';
import { useState } from 'react';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { confirm } from '@/components/dialog';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useRecord } from '@/offline/records';
import { useCompany } from '@/session/company';
import { useVisitSubject } from '../hooks/useVisits';
import { cancelVisit } from '../hooks/visit-actions';
import { VisitChips } from './VisitChips';
import { VisitFacts } from './VisitFacts';
import { VisitFormSheet } from './VisitFormSheet';

interface VisitSheetProps {
  /** As it was when tapped. The sheet shows later changes. */
  visit: Visit;
  /** Offers the way to the visit's job or lead. */
  linked?: boolean;
  onClose: () => void;
}

export function VisitSheet({ visit: tapped, linked, onClose }: VisitSheetProps) {
  const visit = useRecord('visits', tapped.id) ?? tapped;
  const { title, link, mayEdit } = useVisitSubject(visit);
  const { timezone } = useCompany();
  const [editing, setEditing] = useState(false);
  if (editing) return <VisitFormSheet visit={visit} onClose={onClose} />;

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel this visit?',
      message: 'It leaves the schedule. A client who expects it is told.',
      confirmLabel: 'Cancel visit',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isSure && (await attempt(() => cancelVisit(visit), 'Visit cancelled'))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        mayEdit && (
          <Row>
            <Button label="Cancel visit" variant="dangerGhost" onPress={cancel} />
            <Button grow label="Edit or move" icon="pencil-outline" onPress={() => setEditing(true)} />
          </Row>
        )
      }
    >
      <Text variant="heading">{describeSpan(visit, timezone)}</Text>
      <VisitChips visit={visit} />
      <VisitFacts visit={visit} />
      {linked && link && (
        <Button
          label={link.label}
          variant="secondary"
          size="small"
          onPress={() => {
            onClose();
            router.push(link.href);
          }}
        />
      )}
    </Sheet>
  );
}
