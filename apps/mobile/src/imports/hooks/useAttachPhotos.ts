import { matchPhotos } from '@crm/domain/imports/photo-names';
import type { PhotoMatches } from '@crm/domain/imports/photo-names';
import type { Item } from '@crm/domain/pricebook/records';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { preparePhoto } from '@/media/photo-source';
import type { PickedFile } from '@/media/pick-file';
import { queueFile } from '@/media/uploads';
import { getRecord, getRecords } from '@/offline/records';
import { useSaveItem } from '@/pricebook/hooks/useSaveItem';

type Matches = PhotoMatches<PickedFile, Item>;

async function queuePhoto(file: PickedFile): Promise<string> {
  const photo = await preparePhoto(file);
  if (!photo) throw new Error('This is not a picture');
  return queueFile(photo, 'picture');
}

/** Photos join the upload queue, so this works without a connection. */
export function useAttachPhotos(files: readonly PickedFile[]) {
  const saveItem = useSaveItem();
  const [matches] = useState<Matches>(() =>
    matchPhotos(
      files,
      getRecords('items').filter(({ archived }) => !archived),
    ),
  );
  const [handled, setHandled] = useState(0);

  const attach = useMutation({
    async mutationFn() {
      const skipped = [...matches.skipped];
      let attached = 0;
      for (const { item, files: itsFiles } of matches.matched) {
        for (const file of itsFiles) {
          try {
            const key = await queuePhoto(file);
            await saveItem(item.id, { photoKeys: [...(getRecord('items', item.id)?.photoKeys ?? []), key] });
            attached += 1;
          } catch (error) {
            skipped.push({ file, reason: errorMessage(error) });
          }
          setHandled((count) => count + 1);
        }
      }
      return { attached, skipped };
    },
  });

  return { matches, total: files.length - matches.skipped.length, handled, attach };
}
