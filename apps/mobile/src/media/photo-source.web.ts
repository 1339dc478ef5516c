// A phone's browser offers the camera in its own file chooser, and the server does the re-encoding.
import type { Candidate, PhotoSource } from './photo-source';
import { pickFiles } from './pick-file';
import type { PickedFile } from './pick-file';
import { SIGNATURE_BYTES, startsLikePicture } from './picture-bytes';

export const choosePhotos = (max: number, _source?: PhotoSource): Promise<Candidate[]> =>
  pickFiles(['image/*', '.heic', '.heif'], max > 1);

export async function preparePhoto(file: Candidate): Promise<PickedFile | null> {
  URL.revokeObjectURL(file.uri);
  const start = await file.blob?.slice(0, SIGNATURE_BYTES).arrayBuffer();
  return start && startsLikePicture(new Uint8Array(start)) ? file : null;
}
