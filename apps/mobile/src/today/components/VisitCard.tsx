import type { Day } from '@crm/domain/calendar';
import type { Visit } from '@crm/domain/visits/records';
import { describeSpan } from '@crm/domain/visits/times';
import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { VisitChips } from '@/schedule/components/VisitChips';
import { VisitFacts } from '@/schedule/components/VisitFacts';
import { useVisitSubject } from '@/schedule/hooks/useVisits';
import { useCompany } from '@/session/company';

export function VisitCard({ visit, today }: { visit: Visit; today: Day }) {
  const { title, link } = useVisitSubject(visit);
  const { timezone } = useCompany();
  return (
    <Card testID="visit">
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Text variant="strong" color="brandText">
            {describeSpan(visit, timezone, today)}
          </Text>
          <VisitChips visit={visit} />
        </Row>
        <Text variant="title" role="heading" aria-level={3}>
          {title}
        </Text>
      </Stack>
      <VisitFacts visit={visit} />
      {link && (
        <Button label={link.label} variant="secondary" size="small" onPress={() => router.push(link.href)} />
      )}
    </Card>
  );
}
