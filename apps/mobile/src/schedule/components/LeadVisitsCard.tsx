import type { Lead } from '@crm/domain/people/leads';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { isOpenLead } from '@/leads/stages';
import { useMember } from '@/session/company';
import { useVisitsOf } from '../hooks/useVisits';
import { VisitFormSheet } from './VisitFormSheet';
import { VisitRows } from './VisitRows';

export function LeadVisitsCard({ lead }: { lead: Lead }) {
  const visits = useVisitsOf('leadId', lead.id);
  const me = useMember();
  const [adding, setAdding] = useState(false);
  if (visits.length === 0 && !isOpenLead(lead)) return null;

  return (
    <Card flush title={visits.length > 0 ? 'Site visits' : undefined}>
      <VisitRows visits={visits} />
      {isOpenLead(lead) && (
        <ListRow
          divider={visits.length > 0}
          icon="calendar-plus"
          tone="info"
          title="Book a site visit"
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <VisitFormSheet
          preset={{ subjectId: lead.id, memberIds: [me.id] }}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
