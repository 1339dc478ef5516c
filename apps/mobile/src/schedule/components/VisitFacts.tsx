import type { Visit } from '@crm/domain/visits/records';
import { ContactButtons } from '@/components/ContactButtons';
import { Fact } from '@/components/Fact';
import { Row } from '@/components/Row';
import { useCrewNames, useVisitSubject } from '../hooks/useVisits';

/** What someone on the way there needs. */
export function VisitFacts({ visit }: { visit: Visit }) {
  const { client, address, phone } = useVisitSubject(visit);
  return (
    <>
      <Row wrap align="flex-start">
        <Fact label="Client" value={client} />
        <Fact label="Address" value={address} />
        <Fact label="Who goes" value={useCrewNames(visit.memberIds)} />
      </Row>
      <ContactButtons phone={phone} />
    </>
  );
}
