import { joinFacts } from '@crm/domain/join-facts';
import type { Lead } from '@crm/domain/people/leads';
import { router } from 'expo-router';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { isOpenLead, stageLooks } from '@/leads/stages';

const SHOWN = 5;

export function OpenLeads({ leads }: { leads: Lead[] }) {
  const open = leads.filter(isOpenLead).slice(0, SHOWN);
  if (open.length === 0) {
    return (
      <Card title="Open leads">
        <Text color="muted">None right now. Add a lead when the next call comes in.</Text>
      </Card>
    );
  }

  return (
    <Card flush title="Open leads">
      {open.map(({ id, name, stage, address }) => (
        <ListRow
          key={id}
          divider
          leading={<Avatar name={name} size={36} />}
          title={name}
          subtitle={joinFacts(stageLooks[stage].label, address)}
          action={
            <Button
              label="Estimate"
              aria-label={`Estimate for ${name}`}
              variant="soft"
              size="small"
              onPress={() => router.push(`/estimates/new?leadId=${id}`)}
            />
          }
          onPress={() => router.push(`/leads/${id}`)}
        />
      ))}
    </Card>
  );
}
