import type { ImportResult } from '@crm/domain/imports/records';
import { Card } from '@/components/Card';
import { figure } from '@/components/count-of';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

type Counted = Pick<ImportResult, 'created' | 'updated' | 'unchanged'> & { problems: { refused: boolean }[] };

export function Tally({ result }: { result: Counted }) {
  const counts = [
    { label: 'New', count: result.created, color: 'brandText' },
    { label: 'Updated', count: result.updated, color: 'text' },
    { label: 'Unchanged', count: result.unchanged, color: 'text' },
    { label: 'Refused', count: result.problems.filter(({ refused }) => refused).length, color: 'dangerText' },
  ] as const;
  return (
    <Card testID="import-tally">
      <Row gap="xs">
        {counts.map(({ label, count, color }) => (
          <Stack key={label} grow gap="none" align="center" accessible>
            <Text variant="title" color={count > 0 ? color : 'faint'}>
              {figure(count)}
            </Text>
            <Text variant="label" color="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
