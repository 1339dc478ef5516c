import type { Invoice } from '@crm/domain/invoices/records';
import type { Job } from '@crm/domain/jobs/records';
import { formatMoney } from '@crm/domain/money';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { choose } from '@/components/dialog';
import { OfflineNote } from '@/components/OfflineNote';
import { Row } from '@/components/Row';
import { sendReminder, voidInvoice } from '../hooks/invoice-actions';

export function CollectButtons({ invoice, onRecord }: { invoice: Invoice; onRecord: () => void }) {
  const online = useOnline();
  const [reminding, setReminding] = useState(false);

  async function remind() {
    setReminding(true);
    await attempt(() => sendReminder(invoice.id), 'Reminder queued');
    setReminding(false);
  }

  return (
    <>
      <OfflineNote />
      <Row wrap>
        <Button
          label="Send reminder"
          variant="secondary"
          disabled={!online}
          loading={reminding}
          onPress={remind}
        />
        <Button grow label="Record payment" disabled={!online} onPress={onRecord} />
      </Row>
    </>
  );
}

export function VoidButton({ invoice, job }: { invoice: Invoice; job: Job | undefined }) {
  const online = useOnline();

  async function ask() {
    const again =
      job?.status === 'completed'
        ? 'sends a new invoice now'
        : 'puts it back under “Still to bill” on the job';
    const outcome = await choose({
      title: `Void invoice ${invoice.number}?`,
      message: `Billing ${formatMoney(invoice.balance)} again ${again}. Writing it off means that the client never pays it.`,
      options: [
        { value: 'bill_again', label: 'Void and bill again' },
        { value: 'write_off', label: 'Void and write off', variant: 'danger' },
      ],
    });
    if (outcome) await attempt(() => voidInvoice(invoice.id, outcome), 'Invoice voided');
  }

  return <Button label="Void invoice" variant="dangerGhost" disabled={!online} onPress={ask} />;
}
