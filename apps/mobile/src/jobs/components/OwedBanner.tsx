import type { Job } from '@crm/domain/jobs/records';
import { formatMoney, isPositive } from '@crm/domain/money';
import { Banner } from '@/components/Banner';

export function OwedBanner({ job: { owedToClient } }: { job: Job }) {
  if (!owedToClient || !isPositive(owedToClient)) return null;
  return (
    <Banner
      tone="warning"
      title={`${formatMoney(owedToClient)} owed to the client`}
      message="Change orders took off more than was still unpaid. The owner can refund it from a paid invoice."
    />
  );
}
