import { TEST_MODE_NOTICE } from '@crm/domain/invoices/labels';
import { Banner } from '@/components/Banner';
import { useCompany } from '@/session/company';

export function TestModeBanner() {
  const { paymentAccount } = useCompany();
  return paymentAccount === 'test' ? (
    <Banner tone="warning" icon="flask-outline" message={TEST_MODE_NOTICE} />
  ) : null;
}
