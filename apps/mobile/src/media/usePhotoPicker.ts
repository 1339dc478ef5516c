import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { choosePhotos, preparePhoto } from './photo-source';
import type { Candidate, PhotoSource } from './photo-source';
import { queueFile } from './uploads';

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
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function pick({ max = limits.photosPerEstimate, source }: PickOptions = {}): Promise<string[]> {
    const keys: string[] = [];
    const problems = new Set<string>();
    const note = (problem: unknown) => void problems.add(errorMessage(problem));
    setError(null);
    const candidates = (await choosePhotos(max, source).catch(note)) ?? [];
    setBusy(true);
    for (const candidate of candidates) {
      if (keys.length < max) await queuePhoto(candidate).then((key) => keys.push(key), note);
      else problems.add(`There was room for only ${max} more, so the rest were left out.`);
    }
    setBusy(false);
    setError([...problems].join('\n') || null);
    return keys;
  }

  return { pick, busy, error };
}
