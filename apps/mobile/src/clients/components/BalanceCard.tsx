import { formatDay } from '@crm/domain/calendar';
import { formatMoney, sum } from '@crm/domain/money';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useUnpaidInvoices } from '../hooks/useClients';

export function BalanceCard({ clientId }: { clientId: string }) {
  const unpaid = useUnpaidInvoices()
    .filter((invoice) => invoice.clientId === clientId)
    .sort((a, b) => a.number - b.number);

  return (
    <Card
      flush
      title="Balance"
      action={<Text variant="total">{formatMoney(sum(unpaid.map(({ balance }) => balance)))}</Text>}
    >
      {unpaid.map(({ id, number, title, dueDate, balance }) => (
        <ListRow
          key={id}
          divider
          title={`Invoice ${number}`}
          subtitle={`${title} · due ${formatDay(dueDate)}`}
          trailing={<Text variant="strong">{formatMoney(balance)}</Text>}
          onPress={() => router.push(`/invoices/${id}`)}
        />
      ))}
    </Card>
  );
}
