import { entities } from '@crm/domain/accounting/records';
import { NEEDS_CONNECTION, useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { useCompany } from '@/session/company';
import { ConnectionCard } from '../components/ConnectionCard';
import { KindCard } from '../components/KindCard';
import { SyncLogCard } from '../components/SyncLogCard';
import { usePackageName } from '../hooks/useAccountingConnection';
import { useExchange } from '../hooks/useExchange';

export function AccountingScreen() {
  const online = useOnline();
  const { data: packageName, error, refetch } = usePackageName();

  return (
    <Screen title="Accounting" backTo="/settings">
      {!online && (
        <Banner
          tone="neutral"
          icon="wifi-off"
          title={NEEDS_CONNECTION}
          message="Syncing with accounting waits until you are back online."
        />
      )}
      {packageName !== undefined ? (
        <Cards packageName={packageName} />
      ) : (
        online && (error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <Loading />)
      )}
    </Screen>
  );
}

function Cards({ packageName }: { packageName: string | null }) {
  const { accountingConnected } = useCompany();
  const exchange = useExchange();
  return (
    <>
      <ConnectionCard packageName={packageName} busy={exchange.isPending} />
      {accountingConnected &&
        entities.map((entity) => (
          <KindCard key={entity} entity={entity} hasPackage={packageName !== null} exchange={exchange} />
        ))}
      <SyncLogCard />
    </>
  );
}
