import { invoiceStatusLabel } from '@crm/domain/invoices/labels';
import type { Invoice, InvoiceStatus } from '@crm/domain/invoices/records';
import { Chip } from '@/components/Chip';
import type { Tone } from '@/theme/tokens';

const tones: Record<InvoiceStatus, Tone> = {
  sent: 'info',
  partially_paid: 'warning',
  paid: 'success',
  overdue: 'danger',
  void: 'neutral',
};

export const InvoiceStatusChip = ({ invoice }: { invoice: Invoice }) => (
  <Chip label={invoiceStatusLabel(invoice)} tone={tones[invoice.status]} />
);
