import { formatMoney, type Decimal } from '@crm/domain/money';
import type { Client } from '@crm/domain/people/clients';
import { router } from 'expo-router';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';

export function ClientCard({ client, balance }: { client: Client; balance?: Decimal }) {
  return (
    <Card flush style={{ flexGrow: 1, justifyContent: 'center' }}>
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={[client.phone ?? client.email, client.addresses[0]].filter(Boolean).join('\n')}
        trailing={balance && <Chip tone="warning" label={`Owes ${formatMoney(balance)}`} />}
        onPress={() => router.push(`/clients/${client.id}`)}
      />
    </Card>
  );
}
