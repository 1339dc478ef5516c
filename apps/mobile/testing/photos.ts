import { disk } from './fake-file-system';

const PICTURE =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWNgqQjHihgGUgIAiNsnkRiqu0wAAAAASUVORK5CYII=';

/** What the camera and the library give in tests: one small, real picture. */
export function takePhoto(bytes: Uint8Array = Buffer.from(PICTURE, 'base64')) {
  const uri = `file:///cache/picked-${disk.size}.png`;
  disk.set(uri, bytes);
  return { canceled: false as const, assets: [{ uri, fileName: 'site.png', width: 8, height: 6 }] };
}
