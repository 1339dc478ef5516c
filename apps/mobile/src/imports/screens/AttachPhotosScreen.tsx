import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { countOf } from '@/components/count-of';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import type { PickedFile } from '@/media/pick-file';
import { FinishButtons } from '../components/FinishButtons';
import { ReasonRow } from '../components/Outcome';
import { Progress } from '../components/Progress';
import { RowsCard } from '../components/RowsCard';
import { useAttachPhotos } from '../hooks/useAttachPhotos';

export function AttachPhotosScreen({ files, onClose }: { files: PickedFile[]; onClose: () => void }) {
  const { matches, total, handled, attach } = useAttachPhotos(files);

  const footer = attach.data ? (
    <FinishButtons onMore={onClose} />
  ) : attach.isPending ? (
    <Progress label={`Attaching ${Math.min(handled + 1, total)} of ${total}…`} fraction={handled / total} />
  ) : total > 0 ? (
    <Button label={`Attach ${countOf(total, 'photo')}`} onPress={() => attach.mutate()} />
  ) : (
    <Button label="Go back" variant="secondary" onPress={onClose} />
  );

  return (
    <Screen
      title="Attach photos"
      subtitle={countOf(files.length, 'file')}
      width="form"
      onBack={onClose}
      footer={footer}
    >
      {total === 0 && (
        <Banner tone="warning" message="No file fits an item. Name each one after an item’s name or code." />
      )}
      {attach.data ? (
        <Banner
          tone={attach.data.attached > 0 ? 'success' : 'warning'}
          message={`Attached ${countOf(attach.data.attached, 'photo')}.`}
        />
      ) : (
        <RowsCard
          title="Matched items"
          tone="success"
          rows={matches.matched}
          renderRow={({ item, files: itsFiles }) => (
            <ListRow
              key={item.id}
              flush
              divider
              icon="image-outline"
              title={item.name}
              subtitle={itsFiles.map(({ name }) => name).join(', ')}
            />
          )}
        />
      )}
      <RowsCard
        title="Left out"
        tone="warning"
        rows={(attach.data ?? matches).skipped}
        renderRow={({ file, reason }, index) => <ReasonRow key={index} title={file.name} reason={reason} />}
      />
    </Screen>
  );
}
