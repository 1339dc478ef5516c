import { leadStages } from '@crm/domain/people/leads';
import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { FilteredScreen } from '@/components/FilteredScreen';
import { contactWords } from '@/components/matches-query';
import { useFilteredList } from '@/components/useFilteredList';
import { LeadCard } from '../components/LeadCard';
import { useLeads } from '../hooks/useLeads';
import { stageLooks } from '../stages';

const addLead = () => router.push('/leads/new');

export function LeadsScreen() {
  const list = useFilteredList({
    items: useLeads(),
    filters: ['all', ...leadStages],
    labelOf: (filter) => (filter === 'all' ? 'All' : stageLooks[filter].label),
    isWithin: ({ stage }, filter) => filter === 'all' || stage === filter,
    wordsOf: (lead) => [...contactWords(lead), lead.address, lead.source],
  });

  return (
    <FilteredScreen
      title="Leads"
      list={list}
      filterName="Stage"
      add={{ label: 'Add lead', onPress: addLead }}
      renderItem={(lead) => <LeadCard lead={lead} />}
      empty={
        <EmptyState
          icon="account-plus-outline"
          title="No leads yet"
          message="A lead is anyone who may hire you. Every estimate starts from one."
          action={{ label: 'Add your first lead', icon: 'plus', onPress: addLead }}
        />
      }
    />
  );
}
