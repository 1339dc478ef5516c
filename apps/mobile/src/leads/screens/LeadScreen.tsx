import { dayIn, formatDay } from '@crm/domain/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Fact } from '@/components/Fact';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MissingRecord } from '@/components/MissingRecord';
import { PendingChip } from '@/components/PendingChip';
import { PersonCard } from '@/components/PersonCard';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { syncNow } from '@/offline/sync';
import { LeadVisitsCard } from '@/schedule/components/LeadVisitsCard';
import { useCompany } from '@/session/company';
import { EditLeadSheet } from '../components/EditLeadSheet';
import { EstimatesCard } from '../components/EstimatesCard';
import { FollowUpNote } from '../components/FollowUpNote';
import { MarkLostSheet } from '../components/MarkLostSheet';
import { NotesCard } from '../components/NotesCard';
import { ProgressCard } from '../components/ProgressCard';
import { useLead } from '../hooks/useLeads';
import { isOpenLead, stageLooks } from '../stages';

export function LeadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lead = useLead(id);
  const { timezone } = useCompany();
  const [sheet, setSheet] = useState<'edit' | 'lost' | null>(null);
  if (!lead) return <MissingRecord kind="Lead" backTo="/leads" />;

  return (
    <Screen
      title="Lead"
      backTo="/leads"
      onRefresh={syncNow}
      actions={<IconButton icon="pencil-outline" label="Edit lead" onPress={() => setSheet('edit')} />}
      footer={
        <Row>
          {isOpenLead(lead) && (
            <Button label="Mark lost" variant="secondary" onPress={() => setSheet('lost')} />
          )}
          <Button
            grow
            label="Create estimate"
            icon="file-plus-outline"
            onPress={() => router.push(`/estimates/new?leadId=${id}`)}
          />
        </Row>
      }
    >
      <PersonCard
        person={lead}
        chips={
          <>
            <Chip {...stageLooks[lead.stage]} />
            <FollowUpNote lead={lead} />
            <PendingChip collection="leads" id={id} />
          </>
        }
      >
        <Fact label="Address" value={lead.address} />
        <Fact label="Source" value={lead.source} />
        <Fact label="Added" value={formatDay(dayIn(lead.createdAt, timezone))} />
      </PersonCard>
      <EstimatesCard of="leadId" id={id} />
      <LeadVisitsCard lead={lead} />
      {lead.clientId && (
        <Card flush>
          <ListRow
            icon="card-account-details-outline"
            tone="pink"
            title="Client record"
            subtitle="Addresses and jobs"
            onPress={() => router.push(`/clients/${lead.clientId}`)}
          />
        </Card>
      )}
      <ProgressCard lead={lead} onMarkLost={() => setSheet('lost')} />
      <NotesCard key={id} lead={lead} />
      {sheet === 'edit' && <EditLeadSheet lead={lead} onClose={() => setSheet(null)} />}
      {sheet === 'lost' && <MarkLostSheet lead={lead} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
