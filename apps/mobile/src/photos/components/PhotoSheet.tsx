import { formatInstant } from '@crm/domain/calendar';
import type { Job } from '@crm/domain/jobs/records';
import { joinFacts } from '@crm/domain/join-facts';
import { mayChangePhoto, photoPhaseLabels, photoPhases } from '@crm/domain/photos/records';
import type { JobPhoto } from '@crm/domain/photos/records';
import { useState } from 'react';
import { attempt } from '@/components/attempt';
import { DeleteButton } from '@/components/DeleteButton';
import { IconLine } from '@/components/IconLine';
import { RefusedBanner } from '@/components/RefusedBanner';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { ClientVisibility } from '@/jobs/components/ClientVisibility';
import { Photo } from '@/media/Photo';
import { PhotoViewer } from '@/media/PhotoViewer';
import { useRecord } from '@/offline/records';
import { useCompany, useMember } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { changePhoto, deletePhoto } from '../hooks/photo-actions';

const phaseChoices = photoPhases.map((value) => ({ value, label: photoPhaseLabels[value] }));

interface PhotoSheetProps {
  job: Job;
  photo: JobPhoto;
  /** All of the job's photos, in the order that the viewer steps through them. */
  album: readonly JobPhoto[];
  onClose: () => void;
}

/** Each change is saved as it is made. */
export function PhotoSheet({ job, photo, album, onClose }: PhotoSheetProps) {
  const styles = useStyles();
  const { timezone } = useCompany();
  const mayChange = mayChangePhoto(useMember(), photo);
  const author = useRecord('members', photo.byMemberId);
  const [viewing, setViewing] = useState<number | null>(null);
  const change = (body: Parameters<typeof changePhoto>[2]) =>
    void attempt(() => changePhoto(job, photo, body));

  function captionOf(key: string) {
    const shown = album.find((other) => other.key === key);
    return shown && `${photoPhaseLabels[shown.phase]} · ${formatInstant(shown.takenAt, timezone)}`;
  }

  return (
    <Sheet title={`${photoPhaseLabels[photo.phase]} photo`} onClose={onClose}>
      <Touchable aria-label="View full screen" onPress={() => setViewing(album.indexOf(photo))}>
        <Photo mediaKey={photo.key} size="full" fit="contain" style={styles.photo} />
      </Touchable>
      <IconLine
        icon="camera-outline"
        text={joinFacts(author?.name, formatInstant(photo.takenAt, timezone))}
      />
      <RefusedBanner collection="photos" id={photo.id} />
      {mayChange && (
        <Segmented
          label="When it was taken"
          options={phaseChoices}
          value={photo.phase}
          onChange={(phase) => phase !== photo.phase && change({ phase })}
        />
      )}
      <ClientVisibility
        permission="photos.visibility"
        value={photo.clientVisible}
        onChange={(clientVisible) => change({ clientVisible })}
      />
      {mayChange && (
        <DeleteButton
          noun="photo"
          message="It will be gone from the job and from the client’s portal."
          onDelete={() => deletePhoto(job, photo).then(onClose)}
        />
      )}
      <PhotoViewer
        keys={album.map(({ key }) => key)}
        index={viewing}
        captionOf={captionOf}
        onClose={() => setViewing(null)}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.control },
}));
