import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  size?: number;
  /** Only in a browser. */
  blob?: Blob;
}

/** `types` are MIME types such as 'application/pdf' or 'image/*'. Resolves to none when the user cancels. */
export async function pickFiles(types: string[] = ['*/*'], multiple = true): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({
    uri,
    name,
    mime: mimeType || 'application/octet-stream',
    size,
    blob: file,
  }));
}

/** Send the result at once with `fileForm`, or keep it for later with `queueFile`. */
export async function pickFile(types?: string[]): Promise<PickedFile | null> {
  return (await pickFiles(types, false))[0] ?? null;
}
