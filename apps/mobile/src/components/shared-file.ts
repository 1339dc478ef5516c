/** A file to pass on: one that the server has at an address, or bytes already fetched. */
export type SharedFile = { name: string; mimeType: string } & (
  { url: string } | { bytes: Uint8Array<ArrayBuffer> }
);

/** Users' text goes into file names, where these characters would make a path or be refused. */
export const safeFileName = (name: string): string => name.replace(/[\\/:*?"<>|%#\s]+/g, ' ').trim();
