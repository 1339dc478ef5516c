import type { SyncLog } from '@crm/domain/accounting/records';
import { formatInstant } from '@crm/domain/calendar';
import { joinFacts } from '@crm/domain/join-facts';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Loading } from '@/components/Loading';
import { RetryBanner } from '@/components/RetryBanner';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useSyncLog } from '../hooks/useSyncLog';
import { kinds } from '../kinds';
import { placeOf } from './ExchangeResult';

const filters = [
  { value: 'all', label: 'Everything' },
  { value: 'error', label: 'Problems' },
] as const;

const whenEmpty = {
  all: 'Nothing has been synced yet. Each record that goes out or comes in is listed here.',
  error: 'No problems have been logged.',
};

export function SyncLogCard() {
  const [filter, setFilter] = useState<'all' | 'error'>('all');
  const log = useSyncLog(filter === 'all' ? undefined : filter);
  const online = useOnline();

  return (
    <Card title="Sync log" testID="sync-log">
      <Segmented label="Show" options={filters} value={filter} onChange={setFilter} />
      {log.isPending && <Loading />}
      {log.data?.length === 0 && <Text color="muted">{whenEmpty[filter]}</Text>}
      {log.data?.map((entry) => (
        <Entry key={entry.id} entry={entry} />
      ))}
      {log.error && (
        <RetryBanner
          tone="danger"
          title="The log didn’t load"
          message={errorMessage(log.error)}
          onRetry={log.refetch}
        />
      )}
      {log.hasNextPage && (
        <Button
          label="Show older"
          variant="ghost"
          size="small"
          disabled={!online}
          loading={log.isFetchingNextPage}
          onPress={() => log.fetchNextPage()}
        />
      )}
    </Card>
  );
}

function Entry({ entry: { entity, direction, subject, row, result, message, at } }: { entry: SyncLog }) {
  const { timezone } = useCompany();
  const run = `${kinds[entity].title} ${direction === 'push' ? 'to' : 'from'} accounting`;
  return (
    <>
      <Divider />
      <Row align="flex-start">
        {result === 'ok' ? (
          <Icon name="check-circle-outline" color="brandText" />
        ) : (
          <Icon name="alert-circle-outline" color="dangerText" />
        )}
        <Stack grow gap="none">
          <Text variant="strong">{subject === null ? run : placeOf({ row, subject })}</Text>
          <Text>{message}</Text>
          <Text variant="caption" color="muted">
            {joinFacts(subject !== null && run, formatInstant(at, timezone))}
          </Text>
        </Stack>
      </Row>
    </>
  );
}
