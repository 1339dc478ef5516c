import { isUnpaid } from '@crm/domain/invoices/records';
import type { Invoice } from '@crm/domain/invoices/records';
import { isPositive, sum } from '@crm/domain/money';
import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { Stack } from '@/components/Stack';
import { AmountRow } from '@/jobs/components/AmountRows';
import { FilteredScreen } from '@/jobs/components/FilteredScreen';
import { useClientNames, useJobs } from '@/jobs/hooks/useJobs';
import { InvoiceCard } from '../components/InvoiceCard';
import { TestModeBanner } from '../components/TestModeBanner';
import { useInvoices } from '../hooks/useInvoices';

const labels = { all: 'All', unpaid: 'Unpaid', overdue: 'Overdue', paid: 'Paid', void: 'Void' };

function Outstanding({ invoices }: { invoices: readonly Invoice[] }) {
  const balance = sum(invoices.map((invoice) => invoice.balance));
  return (
    <Stack>
      <TestModeBanner />
      {isPositive(balance) && <AmountRow main label="Still to collect" amount={balance} />}
    </Stack>
  );
}

export function InvoicesScreen() {
  const invoices = useInvoices();
  const clientNames = useClientNames();
  const jobTitles = new Map(useJobs().map(({ id, title }) => [id, title]));
  return (
    <FilteredScreen
      title="Invoices"
      backTo="/"
      items={invoices}
      filters={['all', 'unpaid', 'overdue', 'paid', 'void']}
      labelOf={(filter) => labels[filter]}
      isWithin={({ status }, filter) =>
        filter === 'all' || (filter === 'unpaid' ? isUnpaid(status) : status === filter)
      }
      wordsOf={({ number, title, clientId, jobId }) => [
        String(number),
        title,
        clientNames.get(clientId),
        jobTitles.get(jobId),
      ]}
      renderHeader={(shown) => <Outstanding invoices={shown} />}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title="No invoices yet"
          message="Invoices follow a signed estimate’s payment schedule, starting with the deposit."
          action={{ label: 'Go to estimates', onPress: () => router.navigate('/estimates') }}
        />
      }
    />
  );
}
