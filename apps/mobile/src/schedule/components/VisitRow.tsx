import { dayIn, formatDay } from '@crm/domain/calendar';
import { joinFacts } from '@crm/domain/join-facts';
import { visitKindLabels } from '@crm/domain/visits/records';
import type { Visit } from '@crm/domain/visits/records';
import { describeSpan } from '@crm/domain/visits/times';
import { ListRow } from '@/components/ListRow';
import { PendingChip } from '@/components/PendingChip';
import { useCompany, useToday } from '@/session/company';
import { useCrewNames } from '../hooks/useVisits';
import { kindLooks } from '../kind-looks';

/** For a flush card that lists one job's or lead's visits. */
export function VisitRow({ visit, onPress }: { visit: Visit; onPress: () => void }) {
  const { timezone } = useCompany();
  const crew = useCrewNames(visit.memberIds);
  const year = formatDay(dayIn(visit.start, timezone), 'YYYY');
  const otherYear = useToday().startsWith(year) ? null : year;
  return (
    <ListRow
      divider
      {...kindLooks[visit.kind]}
      title={describeSpan(visit, timezone)}
      subtitle={joinFacts(otherYear, visitKindLabels[visit.kind], crew)}
      trailing={<PendingChip collection="visits" id={visit.id} />}
      onPress={onPress}
    />
  );
}
