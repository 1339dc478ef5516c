import type { StarterSummary } from '@crm/domain/imports/records';
import { tileLook } from '@crm/domain/pricebook/look';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { useCan } from '@/authorization/useCan';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Loading } from '@/components/Loading';
import { RetryBanner } from '@/components/RetryBanner';
import { Stack } from '@/components/Stack';
import { useInstallStarter, useStarters } from '../hooks/useStarters';
import { TaskCard } from './TaskCard';

interface OfferProps {
  /** Leaves the filled button to the screen's main action. */
  quiet?: boolean;
}

/** One tap adds the starter that fits the company's trade. Shows nothing to a role that cannot edit the pricebook. */
export function StarterOffer({ quiet }: OfferProps) {
  return useCan('pricebook.edit') ? <Offer quiet={quiet} /> : null;
}

function Offer({ quiet }: OfferProps) {
  const { data: starters, error, refetch } = useStarters();
  const install = useInstallStarter();
  // The trades unfold in place, because the offer also stands inside the picker's sheet.
  const [choosing, setChoosing] = useState(false);
  const fitting = starters?.find(({ fitsTrade, installed }) => fitsTrade && !installed);
  const contents = fitting ? `${fitting.summary}: ${fitting.itemCount} items` : 'Items for your trade';

  return (
    <TaskCard
      icon={fitting ? glyphOf(fitting) : 'book-open-variant'}
      tone="success"
      title="Start from a ready-made pricebook"
      text={`${contents} with descriptions, Good, Better and Best levels, and an estimate template. The prices are samples, and stay marked until you set your own.`}
    >
      {!starters && !error && <Loading />}
      {!starters && error && <RetryBanner tone="warning" message={errorMessage(error)} onRetry={refetch} />}
      {install.error && <Banner tone="danger" message={errorMessage(install.error)} />}

      {starters && (
        <Stack gap="xs">
          {fitting && !choosing && (
            <Button
              label={`Add ${fitting.trade} starter`}
              icon="plus"
              variant={quiet ? 'secondary' : 'primary'}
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
    </TaskCard>
  );
}

const glyphOf = ({ trade, icon }: StarterSummary) => tileLook({ name: trade, icon }).icon;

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
