import { formatInstant } from '@crm/domain/calendar';
import { router } from 'expo-router';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useLeads } from '@/leads/hooks/useLeads';
import { FirstSync } from '@/navigation/FirstSync';
import { useMirrorReady } from '@/offline/records';
import { syncNow } from '@/offline/sync';
import { useCompany } from '@/session/company';
import { Hero } from '../components/Hero';
import { OpenLeads } from '../components/OpenLeads';
import { RevenueCard } from '../components/RevenueCard';
import { Tiles } from '../components/Tiles';
import { useDashboard } from '../hooks/useDashboard';

const half = { flexGrow: 1, flexShrink: 1, flexBasis: 380 };

export function DashboardScreen() {
  const { figures, asOf, error, refetch } = useDashboard();
  const { timezone } = useCompany();
  const leads = useLeads();
  const ready = useMirrorReady();

  return (
    <Screen
      title="Dashboard"
      width="page"
      hero={<Hero />}
      onRefresh={() => Promise.all([syncNow(), refetch()])}
    >
      {ready && leads.length === 0 && (
        <EmptyState
          icon="account-plus-outline"
          title="Start with someone who needs a price"
          action={{ label: 'Add your first lead', icon: 'plus', onPress: () => router.push('/leads/new') }}
        />
      )}
      {error && asOf && (
        <Banner tone="neutral" icon="history" message={`Figures as of ${formatInstant(asOf, timezone)}`} />
      )}
      {figures && <Tiles figures={figures} />}
      {!figures &&
        (error ? (
          <ErrorState title="The figures didn’t load" message={errorMessage(error)} onRetry={refetch} />
        ) : (
          <Loading label="Loading the figures…" />
        ))}
      <Row wrap gap="md" align="flex-start">
        {!(ready && leads.length === 0) && (
          <Stack style={half}>{ready ? <OpenLeads leads={leads} /> : <FirstSync />}</Stack>
        )}
        {figures && (
          <Stack style={half}>
            <RevenueCard figures={figures} />
          </Stack>
        )}
      </Row>
    </Screen>
  );
}
