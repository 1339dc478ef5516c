import { dayIn, formatDay } from '@crm/domain/calendar';
import { visitKindLabels } from '@crm/domain/visits/records';
import type { Visit } from '@crm/domain/visits/records';
import { describeSpan } from '@crm/domain/visits/times';
import { useState } from 'react';
import { ListRow } from '@/components/ListRow';
import { PendingChip } from '@/components/PendingChip';
import { useCompany, useToday } from '@/session/company';
import { useCrewNames } from '../hooks/useVisits';
import { kindLooks } from '../kind-looks';
import { VisitSheet } from './VisitSheet';

/** The visits of one job or lead, for a flush card. */
export function VisitRows({ visits }: { visits: Visit[] }) {
  const [opened, setOpened] = useState<Visit | null>(null);
  return (
    <>
      {visits.map((visit) => (
        <VisitRow key={visit.id} visit={visit} onPress={() => setOpened(visit)} />
      ))}
      {opened && <VisitSheet visit={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

function VisitRow({ visit, onPress }: { visit: Visit; onPress: () => void }) {
  const { timezone } = useCompany();
  const crew = useCrewNames(visit.memberIds);
  const year = formatDay(dayIn(visit.start, timezone), 'YYYY');
  const otherYear = useToday().startsWith(year) ? null : year;
  return (
    <ListRow
      divider
      {...kindLooks[visit.kind]}
      title={describeSpan(visit, timezone)}
      subtitle={[otherYear, visitKindLabels[visit.kind], crew].filter(Boolean).join(' · ')}
      trailing={<PendingChip collection="visits" id={visit.id} />}
      onPress={onPress}
    />
  );
}
