import { formatDay } from '@crm/domain/calendar';
import { statementOf } from '@crm/domain/invoices/labels';
import { isUnpaid } from '@crm/domain/invoices/records';
import type { VoidOutcome } from '@crm/domain/invoices/records';
import { whyNotVoid } from '@crm/domain/invoices/standing';
import { formatMoney } from '@crm/domain/money';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { attempt } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Fact } from '@/components/Fact';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MissingRecord } from '@/components/MissingRecord';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AmountRow } from '@/jobs/components/AmountRows';
import { MessagesCard } from '@/jobs/components/MessagesCard';
import { PortalCard } from '@/jobs/components/PortalCard';
import { useClientOf, useJob } from '@/jobs/hooks/useJobs';
import { syncNow } from '@/offline/sync';
import { CollectButtons, VoidButton } from '../components/InvoiceButtons';
import { InvoiceStatusChip } from '../components/InvoiceStatusChip';
import { PaymentsCard } from '../components/PaymentsCard';
import { RecordPaymentSheet } from '../components/PaymentSheets';
import { TestModeBanner } from '../components/TestModeBanner';
import { openInvoicePdf } from '../hooks/invoice-actions';
import { useInvoice } from '../hooks/useInvoices';

const voidNotes: Record<VoidOutcome, string> = {
  bill_again: 'This invoice is void. Its amount went back to the job, to be billed again.',
  write_off: 'This invoice is void, and its amount was written off.',
};

export function InvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoice = useInvoice(id);
  const job = useJob(invoice?.jobId);
  const client = useClientOf(invoice);
  const online = useOnline();
  const [recording, setRecording] = useState(false);
  if (!invoice) return <MissingRecord kind="Invoice" backTo="/invoices" />;

  const title = `Invoice ${invoice.number}`;
  return (
    <Screen
      title={title}
      backTo="/invoices"
      onRefresh={syncNow}
      actions={
        <IconButton
          icon="file-pdf-box"
          label="Open PDF"
          disabled={!online}
          onPress={() => attempt(() => openInvoicePdf(id))}
        />
      }
      footer={
        isUnpaid(invoice.status) && <CollectButtons invoice={invoice} onRecord={() => setRecording(true)} />
      }
    >
      <TestModeBanner />
      {invoice.voidOutcome && <Banner tone="neutral" message={voidNotes[invoice.voidOutcome]} />}
      <Card title={invoice.title} action={<InvoiceStatusChip invoice={invoice} />}>
        <Row wrap gap="md" align="flex-start">
          <Fact label="Bill to" value={client?.name} />
          <Fact label="Address" value={job?.address} />
          <Fact label="Issued" value={formatDay(invoice.issueDate)} />
          <Fact label="Due" value={formatDay(invoice.dueDate)} />
        </Row>
        {job && (
          <ListRow
            flush
            divider
            icon="briefcase-outline"
            title={job.title}
            subtitle="Job"
            onPress={() => router.push(`/jobs/${job.id}?tab=invoices`)}
          />
        )}
      </Card>
      <Card>
        {invoice.lines.map(({ name, subtotal }, index) => (
          <Row key={index} justify="space-between">
            <Text variant="strong" style={{ flexShrink: 1 }}>
              {name}
            </Text>
            <Text variant="strong">{formatMoney(subtotal)}</Text>
          </Row>
        ))}
        <Divider />
        <Stack gap="sm">
          {statementOf(invoice).map((row, index) => (
            <AmountRow key={index} {...row} />
          ))}
        </Stack>
        <Divider />
        <AmountRow main label="Balance" amount={invoice.balance} />
      </Card>
      {invoice.payments.length > 0 && <PaymentsCard invoice={invoice} />}
      {job && (
        <PortalCard
          job={job}
          about={{
            tab: 'invoices',
            subject: title,
            message: `Here is invoice ${invoice.number} for “${job.title}”:`,
          }}
        />
      )}
      <MessagesCard aboutId={id} version={invoice.updatedAt} />
      {!whyNotVoid(invoice) && <VoidButton invoice={invoice} job={job} />}
      {recording && <RecordPaymentSheet invoice={invoice} onClose={() => setRecording(false)} />}
    </Screen>
  );
}
