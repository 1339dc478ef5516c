import type { Entity } from '@crm/domain/accounting/records';
import { useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { attempt } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { choose } from '@/components/dialog';
import { Row } from '@/components/Row';
import { TaskCard } from '@/imports/components/TaskCard';
import { pickSpreadsheet } from '@/imports/spreadsheet-file';
import type { Exchange, Step } from '../hooks/useExchange';
import { kinds } from '../kinds';
import { ExchangeResult } from './ExchangeResult';

const looks = {
  download: { label: 'Download', icon: 'download' },
  upload: { label: 'Upload', icon: 'upload' },
  send: { label: 'Send', icon: 'cloud-upload-outline' },
  fetch: { label: 'Fetch', icon: 'cloud-download-outline' },
} as const;

interface KindCardProps {
  entity: Entity;
  hasPackage: boolean;
  exchange: Exchange;
}

export function KindCard({ entity, hasPackage, exchange }: KindCardProps) {
  const { mutate, isPending, data, error, variables } = exchange;
  const disabled = !useOnline() || isPending;
  const step = variables?.entity === entity ? variables : undefined;

  async function start(action: Step['action']) {
    if (action === 'fetch') return mutate({ entity, action });
    if (action === 'upload') {
      const file = await pickSpreadsheet();
      return file && mutate({ entity, action, file });
    }
    const scope = await choose({
      title: `${looks[action].label} which ${entity}?`,
      message: '“New and changed” leaves out what accounting has had from you before.',
      options: [
        { value: 'changed', label: 'New and changed' },
        { value: 'all', label: 'All', variant: 'secondary' },
      ],
    });
    return scope && mutate({ entity, action, scope });
  }

  const actions = hasPackage ? (['send', 'fetch'] as const) : (['download', 'upload'] as const);
  return (
    <>
      <TaskCard {...kinds[entity]}>
        <Row>
          {actions.map((action) => (
            <Button
              key={action}
              {...looks[action]}
              aria-label={`${looks[action].label} ${entity}`}
              variant="secondary"
              grow
              disabled={disabled}
              loading={isPending && step?.action === action}
              onPress={() => void attempt(() => start(action))}
            />
          ))}
        </Row>
        {step && error && <Banner tone="danger" message={errorMessage(error)} />}
      </TaskCard>
      {step && data && <ExchangeResult step={step} outcome={data} disabled={disabled} onRepeat={mutate} />}
    </>
  );
}
