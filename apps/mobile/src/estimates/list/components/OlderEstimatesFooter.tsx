import { NEEDS_CONNECTION, useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { OlderEstimates } from '../hooks/useOlderEstimates';

export function OlderEstimatesFooter({ older }: { older: OlderEstimates }) {
  const online = useOnline();
  const explanation = `Estimates closed over a year ago are kept on the server.${online ? '' : ` ${NEEDS_CONNECTION}.`}`;
  return (
    <Stack gap="xs" align="center">
      {older.error && <Banner tone="danger" message={errorMessage(older.error)} />}
      {!older.exhausted && (
        <Button
          variant="ghost"
          icon="history"
          label="Find older estimates"
          disabled={!online}
          loading={older.loading}
          onPress={older.loadMore}
        />
      )}
      <Text variant="caption" color="faint" align="center">
        {older.exhausted ? 'There are no older ones.' : explanation}
      </Text>
    </Stack>
  );
}
