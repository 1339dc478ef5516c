import { TEST_MODE_NOTICE } from '@crm/domain/invoices/labels';
import { useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { confirm } from '@/components/dialog';
import { OfflineNote } from '@/components/OfflineNote';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { usePaymentAccount } from '../hooks/usePaymentAccount';

const states = {
  off: {
    label: 'Off',
    tone: 'neutral',
    about: 'Clients cannot pay by card. The portal shows your instructions and pay link.',
  },
  test: {
    label: 'Test mode',
    tone: 'warning',
    about: `${TEST_MODE_NOTICE} Only the test cards that the portal lists work.`,
  },
  live: {
    label: 'Connected',
    tone: 'success',
    about: 'Clients pay by card in the portal, through this server’s processor.',
  },
} as const;

export function CardAccountCard() {
  const { paymentAccount } = useCompany();
  const { hasProcessor, connect, busy, error } = usePaymentAccount();
  const online = useOnline();
  const { about, ...chip } = states[paymentAccount ?? 'off'];
  const disabled = !online || busy;

  async function disconnect() {
    const message =
      paymentAccount === 'test'
        ? 'Every test payment is reversed, and its invoice reopens.'
        : 'Clients can no longer pay by card. Payments already made stay.';
    if (
      await confirm({
        title: 'Disconnect card payments?',
        message,
        confirmLabel: 'Disconnect',
        destructive: true,
      })
    )
      connect(null);
  }

  return (
    <Card title="Card payments" action={<Chip {...chip} />}>
      <Text color="muted">{about}</Text>
      {error && <Banner tone="danger" message={errorMessage(error)} />}
      {paymentAccount ? (
        <Button label="Disconnect" variant="secondary" disabled={disabled} onPress={disconnect} />
      ) : (
        <Row wrap>
          {hasProcessor && (
            <Button grow label="Connect card processor" disabled={disabled} onPress={() => connect('live')} />
          )}
          <Button
            grow
            label="Connect Test mode"
            icon="flask-outline"
            variant="soft"
            disabled={disabled}
            onPress={() => connect('test')}
          />
        </Row>
      )}
      {hasProcessor === false && (
        <Text variant="caption" color="muted">
          To take real cards, whoever runs this server plugs in a processor with the PAYMENT_GATEWAY setting.
        </Text>
      )}
      <OfflineNote />
    </Card>
  );
}
