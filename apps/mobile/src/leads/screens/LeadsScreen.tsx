import { leadStages } from '@crm/domain/people/leads';
import { router } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { matchesQuery } from '@/components/matches-query';
import { Pills } from '@/components/Pills';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useStatusParam } from '@/navigation/useStatusParam';
import { syncNow } from '@/offline/sync';
import { LeadCard } from '../components/LeadCard';
import { useLeads } from '../hooks/useLeads';
import { stageLooks } from '../stages';

const filters = ['all', ...leadStages] as const;
const addLead = () => router.push('/leads/new');

export function LeadsScreen() {
  const leads = useLeads();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useStatusParam(filters);

  const found = leads.filter(({ name, phone, email, address, source }) =>
    matchesQuery(query, [name, phone, phone?.replace(/\D/g, ''), email, address, source]),
  );
  const within = (stage: typeof filter) =>
    stage === 'all' ? found : found.filter((lead) => lead.stage === stage);
  const options = filters.map((value) => ({
    value,
    label: value === 'all' ? 'All' : stageLooks[value].label,
    detail: String(within(value).length),
  }));

  return (
    <Screen
      title="Leads"
      scroll={false}
      toolbar={
        <>
          <Row>
            <SearchField grow value={query} onChangeText={setQuery} placeholder="Search leads" />
            <IconButton icon="plus" label="Add lead" variant="primary" onPress={addLead} />
          </Row>
          <Pills label="Stage" options={options} value={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        data={within(filter)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LeadCard lead={item} />}
        minColumnWidth={320}
        resetKey={`${filter}/${query}`}
        onRefresh={syncNow}
        empty={
          leads.length === 0 ? (
            <EmptyState
              icon="account-plus-outline"
              title="No leads yet"
              message="A lead is anyone who may hire you. Every estimate starts from one."
              action={{ label: 'Add your first lead', icon: 'plus', onPress: addLead }}
            />
          ) : (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="No leads match"
              message="Try another stage, or fewer words."
            />
          )
        }
      />
    </Screen>
  );
}
