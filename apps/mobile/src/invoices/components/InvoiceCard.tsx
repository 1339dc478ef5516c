import { formatDay } from '@crm/domain/calendar';
import { isUnpaid } from '@crm/domain/invoices/records';
import type { Invoice } from '@crm/domain/invoices/records';
import { formatMoney } from '@crm/domain/money';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { IconLine } from '@/components/IconLine';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useClientOf, useJob } from '@/jobs/hooks/useJobs';
import { InvoiceStatusChip } from './InvoiceStatusChip';

export function InvoiceCard({ invoice }: { invoice: Invoice }) {
  const client = useClientOf(invoice);
  const job = useJob(invoice.jobId);
  const { id, number, title, total, balance, dueDate, status } = invoice;
  return (
    <Card style={{ flexGrow: 1 }} onPress={() => router.push(`/invoices/${id}`)}>
      <Row gap="md">
        <IconBadge name="receipt-text-outline" tone="warning" />
        <Stack grow gap="none">
          <Text variant="heading">Invoice {number}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {title}
          </Text>
        </Stack>
        <InvoiceStatusChip invoice={invoice} />
      </Row>
      <Divider />
      <Stack gap="sm">
        <IconLine icon="account-outline" text={client?.name} />
        <IconLine icon="briefcase-outline" text={job?.title} />
      </Stack>
      <Divider />
      <Row wrap justify="space-between">
        <Text variant="caption" color={status === 'overdue' ? 'dangerText' : 'muted'}>
          Due {formatDay(dueDate)}
        </Text>
        <Text variant="heading" color={status === 'void' ? 'muted' : 'brandText'}>
          {isUnpaid(status) && balance !== total
            ? `${formatMoney(balance)} left of ${formatMoney(total)}`
            : formatMoney(total)}
        </Text>
      </Row>
    </Card>
  );
}
