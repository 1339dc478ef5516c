import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { figure } from '@/components/count-of';
import { Chip } from '@/components/Chip';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/tokens';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface RowsCardProps<Row> {
  title: string;
  tone: Tone;
  rows: readonly Row[];
  /** How many there are, when `rows` holds only the first of them. */
  total?: number;
  renderRow: (row: Row, index: number) => ReactNode;
}

/** A counted list that opens a page at a time. It shows nothing when empty. */
export function RowsCard<Row>({ title, tone, rows, total = rows.length, renderRow }: RowsCardProps<Row>) {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (total === 0) return null;
  return (
    <Card title={title} action={<Chip label={figure(total)} tone={tone} />} testID={`rows-${title}`}>
      <Stack gap="none">{rows.slice(0, shown).map(renderRow)}</Stack>
      {shown < rows.length ? (
        <Button
          label="Show more"
          aria-label={`Show more: ${title}`}
          variant="ghost"
          size="small"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      ) : total > rows.length ? (
        <Text color="muted" align="center">
          and {figure(total - rows.length)} more
        </Text>
      ) : null}
    </Card>
  );
}
