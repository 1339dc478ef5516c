/** The body of an upload. A browser has the file as a Blob; React Native reads it from its `uri`. */
export function fileForm({
  blob,
  uri,
  name,
  mime,
}: {
  blob?: Blob;
  uri?: string;
  name: string;
  mime: string;
}): FormData {
  const form = new FormData();
  if (blob) form.append('file', blob, name);
  else form.append('file', { uri, name, type: mime } as unknown as Blob);
  return form;
}
