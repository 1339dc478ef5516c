import { dayIn, formatDay } from '@crm/domain/calendar';
import { paymentLabel, paymentStatusLabels } from '@crm/domain/invoices/labels';
import type { Invoice, Payment, PaymentStatus, Refund } from '@crm/domain/invoices/records';
import { refundable, whyNotReverse } from '@crm/domain/invoices/standing';
import { joinFacts } from '@crm/domain/join-facts';
import { formatMoney, isPositive, ZERO } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useJob } from '@/jobs/hooks/useJobs';
import { useCompany } from '@/session/company';
import type { Tone } from '@/theme/tokens';
import { RefundSheet, ReverseSheet } from './PaymentSheets';

const tones: Record<PaymentStatus, Tone> = {
  pending: 'info',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'neutral',
  reversed: 'neutral',
};

const refundLabels: Record<Refund['status'], string> = {
  pending: 'Refunding',
  succeeded: 'Refunded',
  failed: 'Failed to refund',
};

function PaymentEntry({ payment, owed }: { payment: Payment; owed: Decimal }) {
  const { timezone } = useCompany();
  const online = useOnline();
  const mayRefund = useCan('refunds') && isPositive(refundable(payment));
  const mayReverse = !whyNotReverse(payment);
  const [sheet, setSheet] = useState<'refund' | 'reverse' | null>(null);
  const close = () => setSheet(null);
  const dated = ({ at, note }: Payment | Refund) => joinFacts(formatDay(dayIn(at, timezone)), note);
  const look = { variant: 'secondary', size: 'small', disabled: !online } as const;

  return (
    <Stack gap="sm">
      <ListRow
        flush
        divider
        title={`${formatMoney(payment.amount)} · ${paymentLabel(payment)}`}
        subtitle={dated(payment)}
        trailing={<Chip label={paymentStatusLabels[payment.status]} tone={tones[payment.status]} />}
      />
      {payment.refunds.map((refund) => (
        <Text key={refund.id} variant="caption" color={refund.status === 'failed' ? 'dangerText' : 'muted'}>
          {refundLabels[refund.status]} {formatMoney(refund.amount)} · {dated(refund)}
        </Text>
      ))}
      {(mayRefund || mayReverse) && (
        <Row wrap>
          {mayRefund && <Button {...look} label="Refund" onPress={() => setSheet('refund')} />}
          {mayReverse && <Button {...look} label="Reverse" onPress={() => setSheet('reverse')} />}
        </Row>
      )}
      {sheet === 'refund' && <RefundSheet payment={payment} owed={owed} onClose={close} />}
      {sheet === 'reverse' && <ReverseSheet payment={payment} onClose={close} />}
    </Stack>
  );
}

export function PaymentsCard({ invoice }: { invoice: Invoice }) {
  const owed = useJob(invoice.jobId)?.owedToClient ?? ZERO;
  return (
    <Card title="Payments">
      {invoice.payments.map((payment) => (
        <PaymentEntry key={payment.id} payment={payment} owed={owed} />
      ))}
    </Card>
  );
}
