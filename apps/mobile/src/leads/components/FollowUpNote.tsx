import { dayIn, formatDay } from '@crm/domain/calendar';
import type { Lead } from '@crm/domain/people/leads';
import { Chip } from '@/components/Chip';
import { useCompany, useToday } from '@/session/company';
import { isOpenLead } from '../stages';

export function FollowUpNote({ lead }: { lead: Lead }) {
  const { timezone } = useCompany();
  const today = useToday();
  if (!lead.nextFollowUpAt || !isOpenLead(lead)) return null;

  const day = dayIn(lead.nextFollowUpAt, timezone);
  const when = day === today ? 'today' : formatDay(day, 'MMM D');
  return (
    <Chip
      icon="calendar-clock-outline"
      tone={day > today ? 'neutral' : 'warning'}
      label={day < today ? `Follow-up was due ${when}` : `Follow up ${when}`}
    />
  );
}
