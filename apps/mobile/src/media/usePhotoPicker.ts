import { limits } from '@crm/domain/limits';
import { choosePhotos, preparePhoto } from './photo-source';
import type { Candidate, PhotoSource } from './photo-source';
import { queueFile } from './uploads';
import { useFileIntake } from './useFileIntake';

interface PickOptions {
  /** How many more photos there is room for. */
  max?: number;
  /** Left out, a phone asks. */
  source?: PhotoSource;
}

async function queuePhoto(candidate: Candidate): Promise<string> {
  const photo = await preparePhoto(candidate);
  if (!photo) throw new Error(`${candidate.name} is not a picture. Choose a JPEG, PNG, WebP or HEIC file.`);
  return queueFile(photo, 'picture');
}

/** `pick` resolves to the keys of the photos that were taken in, and never rejects. Show `error` beside the button. */
export function usePhotoPicker() {
  const { takeEach, busy, error } = useFileIntake();

  async function pick({ max = limits.photosPerEstimate, source }: PickOptions = {}): Promise<string[]> {
    const keys: string[] = [];
    await takeEach(choosePhotos(max, source), async (candidate) => {
      if (keys.length >= max)
        throw new Error(`There was room for only ${max} more, so the rest were left out.`);
      keys.push(await queuePhoto(candidate));
    });
    return keys;
  }

  return { pick, busy, error };
}
