// The phone's camera and library.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { choose, confirm } from '@/components/dialog';
import type { PickedFile } from './pick-file';

export type PhotoSource = 'camera' | 'library';
export type Candidate = PickedFile & { width?: number; height?: number };

const LONGEST_SIDE = 2560;
const QUALITY = 0.85;

const explanations = {
  camera: {
    title: 'Allow the camera',
    message: 'To take photos here, allow camera access in your phone’s settings.',
  },
  library: {
    title: 'Allow photo access',
    message: 'To add your photos, allow photo access in your phone’s settings.',
  },
};

async function explain(source: PhotoSource): Promise<null> {
  if (await confirm({ ...explanations[source], confirmLabel: 'Open settings', cancelLabel: 'Not now' })) {
    await openSettings();
  }
  return null;
}

async function fromCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }) : explain('camera');
}

// The system's picker normally needs no permission, so none is asked for until it fails.
async function fromLibrary(max: number) {
  try {
    return await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: max > 1,
      selectionLimit: max,
      orderedSelection: true,
    });
  } catch (error) {
    if ((await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) throw error;
    return explain('library');
  }
}

export async function choosePhotos(max: number, source?: PhotoSource): Promise<Candidate[]> {
  const options = [
    { value: 'camera', label: 'Take a photo' },
    { value: 'library', label: 'Choose from library' },
  ] as const;
  const chosen = source ?? (await choose({ title: max > 1 ? 'Add photos' : 'Add a photo', options }));
  if (!chosen) return [];
  const result = await (chosen === 'camera' ? fromCamera() : fromLibrary(max));
  return (result?.assets ?? []).map(({ uri, fileName, mimeType, width, height }) => ({
    uri,
    name: fileName ?? 'Photo',
    mime: mimeType ?? 'image/jpeg',
    width,
    height,
  }));
}

/** Re-encodes to a JPEG that is quick to upload. Resolves to null if the file is no picture. */
export async function preparePhoto({
  uri,
  name,
  width = 0,
  height = 0,
}: Candidate): Promise<PickedFile | null> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync().catch(() => null);
  try {
    const saved = await image?.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    return saved ? { uri: saved.uri, name: `${name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg' } : null;
  } finally {
    image?.release();
    context.release();
  }
}
