import type { JobProfit } from '@crm/domain/jobs/profit';
import type { Job } from '@crm/domain/jobs/records';
import { formatPercent, negate } from '@crm/domain/money';
import { formatMinutes } from '@crm/domain/time/hours';
import { router } from 'expo-router';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { RetryBanner } from '@/components/RetryBanner';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTeam } from '@/team/hooks/useTeam';
import { useProfit } from '../hooks/useProfit';
import { AmountRow } from './AmountRows';

export function ProfitCard({ job }: { job: Job }) {
  const { figures, error, retry } = useProfit(job);
  return (
    <Card title="Job profit" testID="profit">
      {figures && <Figures figures={figures} />}
      {!figures && !error && <Text color="muted">Loading…</Text>}
      {error && (
        <RetryBanner
          tone="neutral"
          title={figures && 'These figures may be out of date'}
          message={errorMessage(error)}
          onRetry={retry}
        />
      )}
    </Card>
  );
}

function Figures({ figures }: { figures: JobProfit }) {
  const { invoiced, expenses, labor, profit, marginPercent, minutes, uncostedMinutes, openEntries } = figures;
  const uncosted = useTeam().filter(({ id }) => figures.uncostedMemberIds.includes(id));
  const atMost = uncostedMinutes > 0 ? ', at most' : '';
  const notes = [
    marginPercent
      ? `Margin${atMost}: ${formatPercent(marginPercent, 1)} of what is invoiced.`
      : 'Nothing is invoiced yet.',
    openEntries > 0 && 'Running time counts once it is clocked out.',
  ];
  return (
    <>
      <Stack gap="sm">
        <AmountRow label="Invoiced, before tax" amount={invoiced} />
        <AmountRow label="Expenses" amount={negate(expenses)} />
        <AmountRow label={`Labor, ${formatMinutes(minutes - uncostedMinutes)}`} amount={negate(labor)} />
      </Stack>
      <Divider />
      <AmountRow main signed label={`Profit${atMost}`} amount={profit} />
      <Text variant="caption" color="muted">
        {notes.filter(Boolean).join(' ')}
      </Text>
      {uncostedMinutes > 0 && (
        <Banner
          tone="warning"
          title={`${formatMinutes(uncostedMinutes)} of labor is not counted`}
          message={`The hourly cost is unknown for ${uncosted.map(({ name }) => name).join(', ')}.`}
        >
          <Button
            label="Set hourly costs"
            variant="secondary"
            size="small"
            onPress={() => router.push('/team')}
          />
        </Banner>
      )}
    </>
  );
}
