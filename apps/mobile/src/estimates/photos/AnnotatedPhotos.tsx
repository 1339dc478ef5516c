import type { PhotoNote } from '@crm/domain/estimates/content';
import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { PhotoGrid } from '@/media/PhotoGrid';
import { MarkedPhotoViewer } from './MarkedPhotoViewer';
import { MarksOverlay } from './MarksOverlay';
import { MarkupSheet } from './MarkupSheet';

interface AnnotatedPhotosProps {
  photoKeys: readonly string[] | null | undefined;
  /** All of the estimate's notes. Those of other photos pass through untouched. */
  notes: PhotoNote[];
  /** `typingIn` is set while a caption is typed, so that its keystrokes undo as one. */
  onChange: (photos: { photoKeys: string[]; notes: PhotoNote[] }, typingIn?: string) => void;
  readOnly?: boolean;
  addLabel?: string;
}

function withNote(notes: PhotoNote[], note: PhotoNote): PhotoNote[] {
  const others = notes.filter(({ key }) => key !== note.key);
  return note.caption || note.marks?.length ? [...others, note] : others;
}

export function AnnotatedPhotos({ photoKeys, notes, onChange, readOnly, addLabel }: AnnotatedPhotosProps) {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const keys = [...(photoKeys ?? [])];
  const noteOf = (key: string): PhotoNote => notes.find((note) => note.key === key) ?? { key };
  const index = openKey === null ? -1 : keys.indexOf(openKey);
  const close = () => setOpenKey(null);

  function move(key: string, toIndex: number) {
    const others = keys.filter((other) => other !== key);
    onChange({ photoKeys: [...others.slice(0, toIndex), key, ...others.slice(toIndex)], notes });
  }

  function opened(key: string) {
    if (readOnly) return <MarkedPhotoViewer photos={keys.map(noteOf)} startAt={index} onClose={close} />;
    return (
      <MarkupSheet
        note={noteOf(key)}
        index={index}
        count={keys.length}
        onChange={(note, typingIn) => onChange({ photoKeys: keys, notes: withNote(notes, note) }, typingIn)}
        onMove={(toIndex) => move(key, toIndex)}
        onClose={close}
      />
    );
  }

  return (
    <Stack gap="sm">
      <PhotoGrid
        keys={keys}
        max={limits.photosPerEstimate}
        addLabel={addLabel}
        captionOf={(key) => noteOf(key).caption}
        renderOverlay={(key) => <MarksOverlay marks={noteOf(key).marks} aspect={noteOf(key).aspect} />}
        onPressPhoto={setOpenKey}
        onChange={readOnly ? undefined : (next) => onChange({ photoKeys: next, notes })}
      />
      {!readOnly && keys.length > 0 && (
        <Text variant="caption" color="muted">
          Open a photo to mark it up, caption it or move it.
        </Text>
      )}
      {openKey !== null && index >= 0 && opened(openKey)}
    </Stack>
  );
}
