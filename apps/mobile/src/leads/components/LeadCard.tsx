import type { Lead } from '@crm/domain/people/leads';
import { router } from 'expo-router';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { IconLine } from '@/components/IconLine';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { stageLooks } from '../stages';
import { FollowUpNote } from './FollowUpNote';

export function LeadCard({ lead }: { lead: Lead }) {
  return (
    <Card style={{ flexGrow: 1 }} onPress={() => router.push(`/leads/${lead.id}`)}>
      <Row gap="md">
        <Avatar name={lead.name} />
        <Stack grow gap="none">
          <Text variant="heading" numberOfLines={2}>
            {lead.name}
          </Text>
          {lead.source ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {lead.source}
            </Text>
          ) : null}
        </Stack>
        <Chip {...stageLooks[lead.stage]} />
      </Row>
      <Divider />
      <Stack gap="sm">
        <IconLine icon="phone-outline" text={lead.phone} />
        <IconLine icon="email-outline" text={lead.email} />
        <IconLine icon="map-marker-outline" text={lead.address} />
        <FollowUpNote lead={lead} />
        <PendingChip collection="leads" id={lead.id} />
      </Stack>
    </Card>
  );
}
