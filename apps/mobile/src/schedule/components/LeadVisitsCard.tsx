import type { Lead } from '@crm/domain/people/leads';
import type { Visit } from '@crm/domain/visits/records';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { isOpenLead } from '@/leads/stages';
import { useMember } from '@/session/company';
import { useVisitsOfLead } from '../hooks/useVisits';
import { VisitFormSheet } from './VisitFormSheet';
import { VisitRow } from './VisitRow';
import { VisitSheet } from './VisitSheet';

export function LeadVisitsCard({ lead }: { lead: Lead }) {
  const visits = useVisitsOfLead(lead.id);
  const me = useMember();
  const [adding, setAdding] = useState(false);
  const [opened, setOpened] = useState<Visit | null>(null);
  if (visits.length === 0 && !isOpenLead(lead)) return null;

  return (
    <Card flush title={visits.length > 0 ? 'Site visits' : undefined}>
      {visits.map((visit) => (
        <VisitRow key={visit.id} visit={visit} onPress={() => setOpened(visit)} />
      ))}
      {isOpenLead(lead) && (
        <ListRow
          divider={visits.length > 0}
          icon="calendar-plus"
          tone="info"
          title="Book a site visit"
          onPress={() => setAdding(true)}
        />
      )}
      {opened && <VisitSheet visit={opened} onClose={() => setOpened(null)} />}
      {adding && (
        <VisitFormSheet
          preset={{ subjectId: lead.id, memberIds: [me.id] }}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
