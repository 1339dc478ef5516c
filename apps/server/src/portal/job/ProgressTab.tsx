import { dayIn, formatDay } from '@crm/domain/calendar';
import { describeDays } from '@crm/domain/change-orders/records';
import type { Letterhead } from '@crm/domain/estimates/client-document';
import type { JobView } from '@crm/domain/jobs/client-view';
import { portalTabUrl } from '@crm/domain/jobs/portal-tabs';
import type { PortalTab } from '@crm/domain/jobs/portal-tabs';
import { jobStatusLabels } from '@crm/domain/jobs/records';
import type { JobStatus } from '@crm/domain/jobs/records';
import { formatMoney, isPositive, sum } from '@crm/domain/money';
import { awaitingAnswer } from './ChangesTab';
import { RatingCard } from './RatingCard';
const tones: Record<JobStatus, string> = {
  scheduled: 'blue',
  in_progress: 'blue',
  on_hold: 'amber',
  completed: 'green',
  cancelled: '',
};

function Prompt({ text, tab, label }: { text: string; tab: PortalTab; label: string }) {
  return (
    <section class="card spread prompt">
      <strong>{text}</strong>
      <a class="button primary" href={portalTabUrl('', tab)}>
        {label}
      </a>
    </section>
  );
}

export function ProgressTab({ job, company }: { job: JobView; company: Letterhead }) {
  const due = sum(job.invoices.map(({ balance }) => balance));
  const days = describeDays(job.daysAdded);
  return (
    <div class="stack job">
      <section class="card stack">
        <div class="spread">
          <h2>Status</h2>
          <span class={`chip ${tones[job.status]}`}>{jobStatusLabels[job.status]}</span>
        </div>

        <dl class="facts">
          <div>
            <dt>Contract value, before tax</dt>
            <dd>{formatMoney(job.contractValue)}</dd>
          </div>
          {days && (
            <div>
              <dt>Approved changes</dt>
              <dd>{days}</dd>
            </div>
          )}
        </dl>
      </section>
      {awaitingAnswer(job).length > 0 && (
        <Prompt text="A change needs your answer" tab="changes" label="Review" />
      )}
      {isPositive(due) && <Prompt text={`${formatMoney(due)} to pay`} tab="invoices" label="View and pay" />}
      {job.status === 'completed' && <RatingCard rating={job.rating} company={company.name} />}
      <section class="card stack">
        <h2>Timeline</h2>
        <ol class="timeline">
          {job.timeline.map(({ at, text }, index) => (
            <li key={index}>
              <strong>{text}</strong>
              <time class="muted" dateTime={at}>
                {formatDay(dayIn(at, company.timezone))}
              </time>
            </li>
          ))}
        </ol>
      </section>
    </div>
  );
}
