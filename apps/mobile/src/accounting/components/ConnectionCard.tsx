import { useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { confirm } from '@/components/dialog';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useConnectAccounting } from '../hooks/useAccountingConnection';

const THROUGH_FILES =
  'Download files for your accounting package, and upload the ones that it exports. A file uploaded twice adds nothing twice.';

export function ConnectionCard({ packageName, busy }: { packageName: string | null; busy: boolean }) {
  const { accountingConnected: connected } = useCompany();
  const { mutate: connect, isPending, error } = useConnectAccounting();
  const state = { disabled: !useOnline() || busy, loading: isPending };

  async function disconnect() {
    const confirmed = await confirm({
      title: 'Disconnect accounting?',
      message: 'Your records and the sync log stay, and connecting again carries on from here.',
      confirmLabel: 'Disconnect',
      destructive: true,
    });
    if (confirmed) connect(false);
  }

  return (
    <Card
      title={packageName ?? 'Accounting files'}
      action={connected ? <Chip label="Connected" tone="success" /> : <Chip label="Off" />}
    >
      <Text color="muted">
        {packageName
          ? `Send customers, jobs, invoices and expenses to ${packageName}, and fetch what changed there.`
          : THROUGH_FILES}
      </Text>
      {error && <Banner tone="danger" message={errorMessage(error)} />}
      {connected ? (
        <Button label="Disconnect" variant="secondary" {...state} onPress={disconnect} />
      ) : (
        <Button label="Connect accounting" {...state} onPress={() => connect(true)} />
      )}
    </Card>
  );
}
