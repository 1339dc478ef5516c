import type { Job } from '@crm/domain/jobs/records';
import { photoPhaseLabels } from '@crm/domain/photos/records';
import type { JobPhoto, PhotoPhase } from '@crm/domain/photos/records';
import { useCan } from '@/authorization/useCan';
import { attempt } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { PhotoGrid } from '@/media/PhotoGrid';
import { usePhotoPicker } from '@/media/usePhotoPicker';
import { usePending } from '@/offline/outbox';
import { makeStyles } from '@/theme/makeStyles';
import { addPhotos } from '../hooks/photo-actions';

const prompts: Record<PhotoPhase, string> = {
  before: 'Show the site as you found it.',
  progress: 'Record work before it is covered up.',
  after: 'Show the finished work.',
};

interface PhaseCardProps {
  job: Job;
  phase: PhotoPhase;
  photos: readonly JobPhoto[];
  onOpen: (photo: JobPhoto) => void;
}

export function PhaseCard({ job, phase, photos, onOpen }: PhaseCardProps) {
  const { pick, busy, error } = usePhotoPicker();
  const mayAdd = useCan('photos.edit');
  const byKey = new Map(photos.map((photo) => [photo.key, photo]));
  const withPhoto =
    <Result,>(use: (photo: JobPhoto) => Result) =>
    (key: string) => {
      const photo = byKey.get(key);
      return photo && use(photo);
    };

  return (
    <Card
      testID={`photos-${phase}`}
      title={photoPhaseLabels[phase]}
      action={
        mayAdd && (
          <Button
            label="Add"
            aria-label={`Add ${phase} photos`}
            icon="camera-plus-outline"
            variant="soft"
            size="small"
            loading={busy}
            onPress={() => attempt(async () => addPhotos(job, phase, await pick()))}
          />
        )
      }
    >
      {photos.length === 0 ? (
        <Text color="muted">{prompts[phase]}</Text>
      ) : (
        <PhotoGrid
          keys={[...byKey.keys()]}
          onPressPhoto={withPhoto(onOpen)}
          renderOverlay={withPhoto((photo) => (
            <PhotoTag photo={photo} />
          ))}
        />
      )}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Card>
  );
}

function PhotoTag({ photo }: { photo: JobPhoto }) {
  const styles = useStyles();
  const isRefused = usePending('photos', photo.id)?.state === 'attention';
  if (!isRefused && !photo.clientVisible) return null;
  return (
    <Row gap="xs" style={[styles.tag, isRefused && styles.refused]}>
      <Icon name={isRefused ? 'alert-outline' : 'eye-outline'} size={14} color="white" />
      <Text variant="label" color="white">
        {isRefused ? 'Not saved' : 'Client'}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tag: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.chip,
    backgroundColor: colors.tag,
  },
  refused: { backgroundColor: colors.danger },
}));
