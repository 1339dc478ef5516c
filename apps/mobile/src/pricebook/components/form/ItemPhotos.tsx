import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { choose } from '@/components/dialog';
import { Text } from '@/components/Text';
import { PhotoGrid } from '@/media/PhotoGrid';
import { PhotoViewer } from '@/media/PhotoViewer';
import { PictureTag } from '../PictureTag';

export function ItemPhotos({ keys, onChange }: { keys: string[]; onChange: (keys: string[]) => void }) {
  const [viewing, setViewing] = useState<number | null>(null);

  async function press(key: string) {
    const index = keys.indexOf(key);
    if (index === 0) return setViewing(index);
    const answer = await choose({
      title: `Photo ${index + 1}`,
      options: [
        { value: 'cover', label: 'Make it the cover' },
        { value: 'view', label: 'View full screen', variant: 'secondary' },
      ],
    });
    if (answer === 'cover') onChange([key, ...keys.filter((other) => other !== key)]);
    if (answer === 'view') setViewing(index);
  }

  return (
    <Card
      title="Photos"
      action={
        <Text variant="caption" color="muted">
          {keys.length} of {limits.photosPerItem}
        </Text>
      }
    >
      <PhotoGrid
        keys={keys}
        max={limits.photosPerItem}
        onChange={onChange}
        onPressPhoto={press}
        renderOverlay={(_, index) => index === 0 && <PictureTag label="Cover" />}
      />
      {keys.length > 1 && (
        <Text variant="caption" color="muted">
          Press a photo to make it the cover.
        </Text>
      )}
      <PhotoViewer keys={keys} index={viewing} onClose={() => setViewing(null)} />
    </Card>
  );
}
