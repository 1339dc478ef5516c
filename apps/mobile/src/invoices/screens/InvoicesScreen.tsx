import { isUnpaid } from '@crm/domain/invoices/records';
import { movementsSince, revenueStarts } from '@crm/domain/invoices/revenue';
import { isPositive, sum } from '@crm/domain/money';
import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { FilteredScreen } from '@/components/FilteredScreen';
import { Stack } from '@/components/Stack';
import { useFilteredList } from '@/components/useFilteredList';
import { AmountRow } from '@/jobs/components/AmountRows';
import { ShowOlder } from '@/jobs/components/ShowOlder';
import { useClientNames, useJobs } from '@/jobs/hooks/useJobs';
import { useCompany, useToday } from '@/session/company';
import { InvoiceCard } from '../components/InvoiceCard';
import { TestModeBanner } from '../components/TestModeBanner';
import { useInvoices } from '../hooks/useInvoices';

const labels = {
  all: 'All',
  unpaid: 'Unpaid',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
  month: 'Revenue this month',
  year: 'Revenue in 12 months',
};

export function InvoicesScreen() {
  const clientNames = useClientNames();
  const jobTitles = new Map(useJobs().map(({ id, title }) => [id, title]));
  const starts = revenueStarts(useToday(), useCompany().timezone);
  const list = useFilteredList({
    items: useInvoices(),
    filters: ['all', 'unpaid', 'overdue', 'paid', 'void', 'month', 'year'],
    labelOf: (filter) => labels[filter],
    isWithin(invoice, filter) {
      if (filter === 'month' || filter === 'year') return movementsSince(invoice, starts[filter]).length > 0;
      return filter === 'all' || (filter === 'unpaid' ? isUnpaid(invoice.status) : invoice.status === filter);
    },
    wordsOf: ({ number, title, clientId, jobId }) => [
      String(number),
      title,
      clientNames.get(clientId),
      jobTitles.get(jobId),
    ],
  });
  const { filter, shown } = list;
  const start = filter === 'month' || filter === 'year' ? starts[filter] : null;
  const amount = sum(shown.flatMap((invoice) => (start ? movementsSince(invoice, start) : invoice.balance)));

  return (
    <FilteredScreen
      title="Invoices"
      backTo="/"
      list={list}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
      header={
        <Stack>
          <TestModeBanner />
          {(start || isPositive(amount)) && (
            <AmountRow main label={start ? labels[filter] : 'Still to collect'} amount={amount} />
          )}
        </Stack>
      }
      footer={<ShowOlder />}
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
