import { errorMessage, isUnreachable } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { countOf } from '@/components/count-of';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import type { PickedFile } from '@/media/pick-file';
import { Corrections } from '../components/Corrections';
import { FinishButtons } from '../components/FinishButtons';
import { placeOf, PlannedItems, Problems } from '../components/Outcome';
import { Progress } from '../components/Progress';
import { Tally } from '../components/Tally';
import { usePriceListImport } from '../hooks/usePriceListImport';

interface PriceListScreenProps {
  file: PickedFile;
  onChooseAnother: () => void;
  onClose: () => void;
}

/** Sending, saving and fetching each fill a third of the bar. */
function commitProgress(sent: number, saved: boolean, count: number) {
  if (saved) return { label: 'Updating this device…', fraction: 2 / 3 };
  return { label: sent < 1 ? 'Sending the file…' : `Saving ${countOf(count, 'item')}…`, fraction: sent / 3 };
}

export function PriceListScreen({ file, onChooseAnother, onClose }: PriceListScreenProps) {
  const { preview, choices, correct, commit, sent, saved } = usePriceListImport(file);
  const frame = { subtitle: file.name, width: 'form', onBack: onClose } as const;

  if (commit.data) {
    const { created, updated, problems } = commit.data;
    return (
      <Screen key="result" {...frame} title="Import finished" footer={<FinishButtons onMore={onClose} />}>
        <Banner
          tone="success"
          message={`Added ${countOf(created, 'item')} and updated ${countOf(updated, 'item')}.`}
        />
        <Tally result={commit.data} />
        <Problems problems={problems} titleOf={placeOf} />
      </Screen>
    );
  }

  const { data } = preview;
  const count = data ? data.created + data.updated : 0;
  if (!data || commit.isPending) {
    const reading = { label: sent < 1 ? 'Sending the file…' : 'Reading the rows…', fraction: sent / 2 };
    return (
      <Screen key="progress" {...frame} title="Import prices">
        {!preview.error ? (
          <Card>
            <Progress {...(commit.isPending ? commitProgress(sent, saved, count) : reading)} />
          </Card>
        ) : isUnreachable(preview.error) ? (
          <ErrorState message={errorMessage(preview.error)} onRetry={() => void preview.refetch()} />
        ) : (
          <EmptyState
            icon="file-alert-outline"
            tone="danger"
            title="This file can’t be imported"
            message={errorMessage(preview.error)}
            action={{ label: 'Choose another file', onPress: onChooseAnother }}
          />
        )}
      </Screen>
    );
  }

  const footer = (
    <Stack>
      {commit.error && <Banner tone="danger" message={errorMessage(commit.error)} />}
      <Button
        label={count > 0 ? `Import ${countOf(count, 'item')}` : 'Nothing to import'}
        loading={preview.isFetching}
        disabled={count === 0}
        onPress={() => commit.mutate()}
      />
    </Stack>
  );
  return (
    <Screen key="preview" {...frame} title="Check the import" footer={footer}>
      {data.blocker ? <Banner tone="warning" message={data.blocker} /> : <Tally result={data} />}
      {data.notices.length > 0 && <Banner message={data.notices.join('\n')} />}
      <Corrections preview={data} choices={choices} onChange={correct} />
      <Problems problems={data.problems} titleOf={placeOf} />
      <PlannedItems preview={data} />
    </Screen>
  );
}
