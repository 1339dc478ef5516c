import { priceChange } from '@crm/domain/change-orders/pricing';
import type { Line } from '@crm/domain/estimates/content';
import type { Job } from '@crm/domain/jobs/records';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { AmountRow, TaxRows } from '@/jobs/components/AmountRows';

export function PriceCard({ lines, job }: { lines: readonly Line[]; job: Job }) {
  const { subtotal, taxes, total } = priceChange(lines, job.taxes ?? []);
  return (
    <Card>
      <AmountRow label="Before tax" amount={subtotal} />
      <TaxRows taxes={taxes} />
      <Divider />
      <AmountRow main label="Change in price" amount={total} />
    </Card>
  );
}
