import { safeFileName, type SharedFile } from './shared-file';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile(shared: SharedFile): Promise<void> {
  const content = 'url' in shared ? await fetchBlob(shared.url) : shared.bytes;
  const file = new File([content], safeFileName(shared.name), { type: shared.mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) download(file);
  }
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error('The file couldn’t be fetched. Try again.');
  return response.blob();
}

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
