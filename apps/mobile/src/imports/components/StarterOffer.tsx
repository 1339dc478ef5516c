import type { StarterSummary } from '@crm/domain/imports/records';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { useCan } from '@/authorization/useCan';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Loading } from '@/components/Loading';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useInstallStarter, useStarters } from '../hooks/useStarters';

/** One tap adds the starter that fits the company's trade. Shows nothing to a role that cannot edit the pricebook. */
export function StarterOffer() {
  return useCan('pricebook.edit') ? <Offer /> : null;
}

function Offer() {
  const { data: starters, error, refetch } = useStarters();
  const install = useInstallStarter();
  // The trades unfold in place, because the offer also stands inside the picker's sheet.
  const [choosing, setChoosing] = useState(false);
  const fitting = starters?.find(({ fitsTrade, installed }) => fitsTrade && !installed);

  return (
    <Card>
      <Row align="flex-start">
        <IconBadge name={fitting ? glyphOf(fitting) : 'book-open-variant'} size={48} />
        <Stack grow gap="xs">
          <Text variant="heading">Start from a ready-made pricebook</Text>
          <Text color="muted">
            {fitting ? `${fitting.summary}: ${fitting.itemCount} items` : 'Items for your trade'} with
            descriptions, Good, Better and Best levels, and an estimate template. The prices are samples, and
            stay marked until you set your own.
          </Text>
        </Stack>
      </Row>

      {!starters && !error && <Loading />}
      {!starters && error && (
        <Banner tone="warning" message={errorMessage(error)}>
          <Button label="Try again" size="small" variant="secondary" onPress={() => void refetch()} />
        </Banner>
      )}
      {install.error && <Banner tone="danger" message={errorMessage(install.error)} />}

      {starters && (
        <Stack gap="xs">
          {fitting && !choosing && (
            <Button
              label={`Add ${fitting.trade} starter`}
              icon="plus"
              loading={install.isPending}
              onPress={() => install.mutate(fitting)}
            />
          )}
          {choosing ? (
            <Trades starters={starters} busy={install.isPending} onChoose={install.mutate} />
          ) : (
            <Button
              label={fitting ? 'Choose another trade' : 'Choose a trade'}
              variant={fitting ? 'ghost' : 'soft'}
              onPress={() => setChoosing(true)}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}

const glyphOf = ({ icon }: StarterSummary) => icon as IconName;

interface TradesProps {
  starters: StarterSummary[];
  busy: boolean;
  onChoose: (starter: StarterSummary) => void;
}

function Trades({ starters, busy, onChoose }: TradesProps) {
  return starters.map((starter) => (
    <ListRow
      key={starter.id}
      flush
      divider
      icon={glyphOf(starter)}
      title={starter.trade}
      subtitle={starter.summary}
      aria-label={`Add ${starter.trade} starter`}
      trailing={starter.installed ? <Chip label="Added" tone="success" /> : undefined}
      chevron={!starter.installed}
      disabled={busy || starter.installed}
      onPress={() => onChoose(starter)}
    />
  ));
}
