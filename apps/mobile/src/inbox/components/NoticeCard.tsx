import { formatInstant } from '@crm/domain/calendar';
import type { Notice, SubjectKind } from '@crm/domain/messages/records';
import { router } from 'expo-router';
import { attempt } from '@/components/attempt';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { subjectHref } from '@/navigation/subject-href';
import { useCompany } from '@/session/company';
import { markRead } from '../hooks/useInbox';

const icons: Record<SubjectKind, IconName> = {
  estimate: 'file-document-outline',
  lead: 'account-outline',
  job: 'briefcase-outline',
  invoice: 'receipt-text-outline',
  change_order: 'file-edit-outline',
  visit: 'calendar-outline',
  time_entry: 'clock-alert-outline',
  account: 'account-cog-outline',
};

export function NoticeCard({ notice }: { notice: Notice }) {
  const { timezone } = useCompany();
  const href = subjectHref(notice);

  function open() {
    void attempt(() => markRead([notice]));
    if (href) router.push(href);
  }

  return (
    <Card onPress={open}>
      <Row gap="md" align="flex-start">
        <IconBadge name={icons[notice.aboutKind]} tone={notice.readAt ? 'neutral' : 'success'} />
        <Stack grow gap="xs">
          <Text variant="strong">{notice.title}</Text>
          {notice.body ? <Text color="muted">{notice.body}</Text> : null}
          <Text variant="caption" color="faint">
            {formatInstant(notice.createdAt, timezone)}
          </Text>
        </Stack>
        {!notice.readAt && <Chip label="New" tone="success" />}
      </Row>
    </Card>
  );
}
