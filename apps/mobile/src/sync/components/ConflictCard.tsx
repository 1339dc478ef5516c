import { formatInstant } from '@crm/domain/calendar';
import { estimateValue } from '@crm/domain/estimates/pricing';
import type { Estimate } from '@crm/domain/estimates/records';
import { formatMoney } from '@crm/domain/money';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { resolveConflict } from '../actions';
import { differences } from '../differences';
import type { Conflict } from '../hooks/useSyncQueue';

const SHOWN_DIFFERENCES = 6;

interface CopyProps {
  heading: string;
  estimate: Estimate;
  other: Estimate | undefined;
  savedAt: string;
}

function Copy({ heading, estimate, other, savedAt }: CopyProps) {
  const styles = useStyles();
  const { timezone } = useCompany();
  const own = other ? differences(estimate, other) : [];
  const more = own.length - SHOWN_DIFFERENCES;
  return (
    <Stack grow gap="xs" style={styles.copy}>
      <Text variant="label" color="muted">
        {heading}
      </Text>
      <Text variant="title">{formatMoney(estimateValue(estimate))}</Text>
      <Text variant="caption" color="muted">
        {formatInstant(savedAt, timezone)}
      </Text>
      {own.slice(0, SHOWN_DIFFERENCES).map((difference) => (
        <Text key={difference} variant="caption" numberOfLines={3}>
          {difference}
        </Text>
      ))}
      {more > 0 && <Text variant="caption" color="muted">{`and ${more} more`}</Text>}
    </Stack>
  );
}

function explain({ theirs }: Conflict): string {
  if (!theirs) return 'This estimate was deleted, or is no longer yours, since you started editing it.';
  if (theirs.status === 'signed')
    return 'The client signed this estimate before your changes arrived, so it cannot change.';
  return 'This estimate was also changed elsewhere. Both copies are safe until you choose.';
}

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  const { operation, mine, theirs } = conflict;
  const canReplace = theirs !== undefined && theirs.status !== 'signed';
  return (
    <Card title={mine.title || 'Untitled estimate'}>
      <Text color="muted">{explain(conflict)}</Text>
      <Row align="stretch">
        <Copy heading="Mine" estimate={mine} other={theirs} savedAt={operation.queuedAt} />
        {theirs && <Copy heading="Theirs" estimate={theirs} other={mine} savedAt={theirs.updatedAt} />}
      </Row>
      <Button
        label={theirs ? 'Keep both' : 'Keep as a new draft'}
        onPress={() => resolveConflict(conflict, 'both')}
      />
      <Row>
        {canReplace && (
          <Button
            grow
            label="Keep mine"
            variant="secondary"
            onPress={() => resolveConflict(conflict, 'mine')}
          />
        )}
        <Button
          grow
          label={theirs ? 'Keep theirs' : 'Discard mine'}
          variant="secondary"
          onPress={() => resolveConflict(conflict, 'theirs')}
        />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  copy: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
}));
