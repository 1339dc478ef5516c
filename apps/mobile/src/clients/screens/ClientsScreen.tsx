import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FilteredScreen } from '@/components/FilteredScreen';
import { contactWords } from '@/components/matches-query';
import { useFilteredList } from '@/components/useFilteredList';
import { ClientCard } from '../components/ClientCard';
import { ClientSheet } from '../components/ClientSheet';
import { useBalances, useClients } from '../hooks/useClients';

const labels = { current: 'Current', archived: 'Archived' };

export function ClientsScreen() {
  const balances = useBalances();
  const [adding, setAdding] = useState(false);
  const list = useFilteredList({
    items: useClients(),
    filters: ['current', 'archived'],
    labelOf: (filter) => labels[filter],
    isWithin: ({ archived }, filter) => archived === (filter === 'archived'),
    wordsOf: (client) => [...contactWords(client), ...client.addresses],
  });

  return (
    <FilteredScreen
      title="Clients"
      list={list}
      filterName="List"
      add={{ label: 'Add client', onPress: () => setAdding(true) }}
      renderItem={(client) => <ClientCard client={client} balance={balances.get(client.id)} />}
      minColumnWidth={340}
      empty={
        <EmptyState
          icon="card-account-details-outline"
          title="No clients yet"
          message="A lead becomes a client by signing an estimate. You can also add the clients you already have."
          action={{ label: 'Add a client', icon: 'plus', onPress: () => setAdding(true) }}
        />
      }
    >
      {adding && <ClientSheet onClose={() => setAdding(false)} />}
    </FilteredScreen>
  );
}
