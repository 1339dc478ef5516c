import { dayIn, instantAt } from '@crm/domain/calendar';
import { leadStages, type Lead, type LeadInput } from '@crm/domain/people/leads';
import { can } from '@crm/domain/permissions';
import { attempt } from '@/components/attempt';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { Fact } from '@/components/Fact';
import { Pills } from '@/components/Pills';
import { Select } from '@/components/Select';
import { useRecords } from '@/offline/records';
import { useCompany } from '@/session/company';
import { useReachesAll } from '@/navigation/useRole';
import { changeLead } from '../hooks/save-lead';
import { isOpenLead, stageLooks } from '../stages';

const FOLLOW_UP_CLOCK = '09:00';
const stageOptions = leadStages.map((value) => ({ value, label: stageLooks[value].label }));

export function ProgressCard({ lead, onMarkLost }: { lead: Lead; onMarkLost: () => void }) {
  const { timezone } = useCompany();
  const mayReassign = useReachesAll('leads');
  const owners = useRecords('members')
    .filter(({ id, active, role }) => id === lead.ownerMemberId || (active && can(role, 'leads')))
    .map(({ id, name }) => ({ value: id, label: name }));
  const change = (values: LeadInput) => attempt(() => changeLead(lead, values));

  return (
    <Card title="Stage">
      <Pills
        label="Stage"
        wrap
        options={stageOptions}
        value={lead.stage}
        onChange={(stage) => (stage === 'lost' ? onMarkLost() : change({ stage, lostReason: null }))}
      />
      {lead.stage === 'lost' && <Fact label="Why it was lost" value={lead.lostReason} />}
      {isOpenLead(lead) && (
        <DateField
          label="Next follow-up"
          value={lead.nextFollowUpAt && dayIn(lead.nextFollowUpAt, timezone)}
          onChange={(day) =>
            change({ nextFollowUpAt: instantAt(day, FOLLOW_UP_CLOCK, timezone).toISOString() })
          }
          onClear={() => change({ nextFollowUpAt: null })}
        />
      )}
      {mayReassign && owners.length > 1 && (
        <Select
          label="Handled by"
          options={owners}
          value={lead.ownerMemberId}
          onChange={(ownerMemberId) => change({ ownerMemberId })}
        />
      )}
    </Card>
  );
}
