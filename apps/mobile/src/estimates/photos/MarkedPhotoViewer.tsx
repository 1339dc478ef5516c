import type { PhotoNote } from '@crm/domain/estimates/content';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { PhotoStage } from './PhotoStage';

interface MarkedPhotoViewerProps {
  photos: readonly PhotoNote[];
  startAt: number;
  onClose: () => void;
}

export function MarkedPhotoViewer({ photos, startAt, onClose }: MarkedPhotoViewerProps) {
  const [index, setIndex] = useState(startAt);
  const photo = photos[index];
  if (!photo) return null;
  const title = `Photo ${index + 1} of ${photos.length}`;

  return (
    <Sheet
      scroll={false}
      title={title}
      onClose={onClose}
      footer={
        <Row>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            variant="secondary"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Stack grow>
            <Text align="center">{photo.caption}</Text>
          </Stack>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            variant="secondary"
            disabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      }
    >
      <PhotoStage
        unmarked
        mediaKey={photo.key}
        label={photo.caption || title}
        marks={photo.marks ?? []}
        aspect={photo.aspect}
      />
    </Sheet>
  );
}
