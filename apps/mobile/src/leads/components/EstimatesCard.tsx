import { joinFacts } from '@crm/domain/join-facts';
import { formatMoney } from '@crm/domain/money';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { newestFirst } from '@/components/newest-first';
import { EstimateStatusChip } from '@/estimates/shared/EstimateStatusChip';
import { useRecords } from '@/offline/records';

/** The estimates of a lead or a client, if there are any. */
export function EstimatesCard({ of, id }: { of: 'leadId' | 'clientId'; id: string }) {
  const estimates = newestFirst(useRecords('estimates').filter((estimate) => estimate[of] === id));
  if (estimates.length === 0) return null;

  return (
    <Card flush title="Estimates">
      {estimates.map((estimate) => (
        <ListRow
          key={estimate.id}
          divider
          title={estimate.title || 'Untitled estimate'}
          subtitle={joinFacts(estimate.number !== null && `#${estimate.number}`, formatMoney(estimate.total))}
          trailing={<EstimateStatusChip estimate={estimate} />}
          onPress={() => router.push(`/estimates/${estimate.id}`)}
        />
      ))}
    </Card>
  );
}
