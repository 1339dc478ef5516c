import type { Job } from '@crm/domain/jobs/records';
import { formatMinutes, minutesBetween, minutesWorked, periodOf } from '@crm/domain/time/hours';
import { needsReview, REVIEW_AFTER_HOURS } from '@crm/domain/time/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useOwnVisitsToday } from '@/schedule/hooks/useVisits';
import { useCompany, useToday } from '@/session/company';
import { useNow } from '@/session/useNow';
import { useClock } from '../hooks/useClock';
import { useNames } from '../hooks/useNames';
import { describeTimes } from '../wording';
import { JobSelect } from './JobSelect';

/** Clocks in on the given job, or else on one that the member picks, starting from their next visit's. */
export function ClockCard({ job }: { job?: Job }) {
  const { own, open, refusal, problem, start, stop } = useClock();
  const { timezone } = useCompany();
  const { jobTitle } = useNames();
  const [today, now] = [useToday(), useNow()];
  const nextVisit = useOwnVisitsToday().find(({ end }) => new Date(end) > now);
  const [pickedJobId = nextVisit?.jobId ?? null, setPickedJobId] = useState<string | null>();
  const workedToday = minutesWorked(own, periodOf(today, 1, timezone));
  const soFar = workedToday > 0 ? `${formatMinutes(workedToday)} worked today` : 'No time yet today';
  const isElsewhere = open && job && open.jobId !== job.id;

  return (
    <Card testID="clock">
      <Row gap="md">
        <IconBadge name={open ? 'timer-outline' : 'clock-outline'} tone={open ? 'success' : 'neutral'} />
        <Stack grow gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {open ? 'On the clock' : 'Off the clock'}
          </Text>
          {open?.jobId && <Text color="muted">{jobTitle(open.jobId)}</Text>}
          <Text variant="caption" color="muted">
            {open ? describeTimes(open, timezone) : soFar}
          </Text>
        </Stack>
        {open && (
          <Text variant="total" color="brandText">
            {formatMinutes(minutesBetween(open.clockIn, now))}
          </Text>
        )}
      </Row>
      {open && <PendingChip collection="timeEntries" id={open.id} />}
      {open && needsReview(open, now) && (
        <Banner
          tone="warning"
          message={`Open for over ${REVIEW_AFTER_HOURS} hours, so a manager will review it.`}
        />
      )}
      {refusal && (
        <Banner tone="danger" title="Some of your time was not saved" message={refusal}>
          <Button label="Open Sync" variant="secondary" size="small" onPress={() => router.push('/sync')} />
        </Banner>
      )}
      {problem && <Banner tone="danger" message={problem} />}
      {!open && !job && <JobSelect activeOnly value={pickedJobId} onChange={setPickedJobId} />}
      <Row>
        {open && <Button grow label="Clock out" icon="logout" variant="secondary" onPress={stop} />}
        {(!open || isElsewhere) && (
          <Button grow label="Clock in" icon="login" onPress={() => start(job?.id ?? pickedJobId)} />
        )}
      </Row>
    </Card>
  );
}
