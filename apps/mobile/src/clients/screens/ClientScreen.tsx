import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Fact } from '@/components/Fact';
import { IconButton } from '@/components/IconButton';
import { MissingRecord } from '@/components/MissingRecord';
import { PendingChip } from '@/components/PendingChip';
import { PersonCard } from '@/components/PersonCard';
import { Screen } from '@/components/Screen';
import { EstimatesCard } from '@/leads/components/EstimatesCard';
import { syncNow } from '@/offline/sync';
import { BalanceCard } from '../components/BalanceCard';
import { ClientSheet } from '../components/ClientSheet';
import { JobsCard } from '../components/JobsCard';
import { RemoveButtons } from '../components/RemoveButtons';
import { useClient } from '../hooks/useClients';

export function ClientScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useClient(id);
  const seesBalance = useCan('invoices');
  const [editing, setEditing] = useState(false);
  if (!client) return <MissingRecord kind="Client" backTo="/clients" />;

  return (
    <Screen
      title="Client"
      backTo="/clients"
      onRefresh={syncNow}
      actions={<IconButton icon="pencil-outline" label="Edit client" onPress={() => setEditing(true)} />}
      footer={
        <Button
          label="Create estimate"
          icon="file-plus-outline"
          onPress={() => router.push(`/estimates/new?clientId=${id}`)}
        />
      }
    >
      <PersonCard
        person={client}
        chips={
          <>
            {client.archived && <Chip label="Archived" icon="archive-outline" />}
            <PendingChip collection="clients" id={id} />
          </>
        }
      >
        {client.addresses.map((address, index) => (
          <Fact key={index} label={index === 0 ? 'Address' : `Address ${index + 1}`} value={address} />
        ))}
      </PersonCard>
      {seesBalance && <BalanceCard clientId={id} />}
      <JobsCard clientId={id} />
      <EstimatesCard of="clientId" id={id} />
      <RemoveButtons client={client} />
      {editing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
