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
import { ClientCard } from '../components/ClientCard';
import { ClientSheet } from '../components/ClientSheet';
import { useBalances, useClients } from '../hooks/useClients';

const filters = [
  { value: 'current', label: 'Current' },
  { value: 'archived', label: 'Archived' },
] as const;

export function ClientsScreen() {
  const clients = useClients();
  const balances = useBalances();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const [filter, setFilter] = useStatusParam(['current', 'archived']);
  const shown = clients.filter(
    ({ archived, name, phone, email, addresses }) =>
      archived === (filter === 'archived') &&
      matchesQuery(query, [name, phone, phone?.replace(/\D/g, ''), email, ...addresses]),
  );

  return (
    <Screen
      title="Clients"
      scroll={false}
      toolbar={
        <>
          <Row>
            <SearchField grow value={query} onChangeText={setQuery} placeholder="Search clients" />
            <IconButton icon="plus" label="Add client" variant="primary" onPress={() => setAdding(true)} />
          </Row>
          <Pills label="Show" options={filters} value={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ClientCard client={item} balance={balances.get(item.id)} />}
        minColumnWidth={340}
        resetKey={`${filter}/${query}`}
        onRefresh={syncNow}
        empty={
          clients.length === 0 ? (
            <EmptyState
              icon="card-account-details-outline"
              title="No clients yet"
              message="A lead becomes a client by signing an estimate. You can also add the clients you already have."
              action={{ label: 'Add a client', icon: 'plus', onPress: () => setAdding(true) }}
            />
          ) : (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="No clients match"
              message="Try the other list, or fewer words."
            />
          )
        }
      />
      {adding && <ClientSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
