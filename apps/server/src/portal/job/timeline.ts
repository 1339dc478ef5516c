import type { ClientChangeOrder, ClientInvoice, TimelineEntry } from '@crm/domain/jobs/client-view';
import type { JobStatus } from '@crm/domain/jobs/records';
import { formatMoney } from '@crm/domain/money';
import type { JobRow } from '../../jobs/tables';

const statusWords: Record<JobStatus, string> = {
  scheduled: 'Work scheduled',
  in_progress: 'Work in progress',
  on_hold: 'Work put on hold',
  completed: 'Work completed',
  cancelled: 'Job cancelled',
};

export const statusEntries = ({ createdAt, statusChanges }: JobRow): TimelineEntry[] => [
  { at: createdAt, text: 'Contract signed' },
  ...statusChanges.map(({ status, at }) => ({ at, text: statusWords[status] })),
];

export const changeEntries = ({ name, status, decidedAt }: ClientChangeOrder): TimelineEntry[] =>
  decidedAt ? [{ at: decidedAt, text: `${name} ${status}` }] : [];

export const paymentEntries = ({ number, movements }: ClientInvoice): TimelineEntry[] =>
  movements.map(({ at, label, amount }) => ({
    at,
    text: `${label}: ${formatMoney(amount)} on invoice ${number}`,
  }));

export const timelineOf = (entries: TimelineEntry[]): TimelineEntry[] =>
  entries.sort((a, b) => a.at.localeCompare(b.at)).reverse();
