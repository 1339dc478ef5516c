import * as f from '@crm/domain/fields';
import { limits } from '@crm/domain/limits';
import * as z from 'zod';
import { defineEndpoints } from '../endpoint';

export const mediaLinks = z.object({
  key: f.out.text,
  mime: f.out.text,
  width: z.int().nullable(),
  height: z.int().nullable(),
  /** Signed and short-lived. Both start at the server's public address. */
  url: f.out.text,
  thumbnailUrl: f.out.maybeText,
});
export type MediaLinks = z.infer<typeof mediaLinks>;

export const endpoints = defineEndpoints({
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary:
      'Upload a picture, or with accept=document a picture or a PDF. A device names the key itself, so that it can refer to a photo before uploading it',
    access: 'member',
    write: 'online',
    upload: true,
    query: z.object({ key: f.id.optional(), accept: z.enum(['picture', 'document']).optional() }),
    output: mediaLinks,
  },
  getMedia: {
    method: 'GET',
    path: '/media/:key',
    summary: 'Signed links to a file',
    access: 'member',
    output: mediaLinks,
  },
  linkMedia: {
    method: 'POST',
    path: '/media/links',
    summary: 'Signed links to many files; keys that the caller may not see are left out',
    access: 'member',
    body: z.object({ keys: z.array(f.id).max(limits.pageSize) }),
    output: z.object({ items: z.array(mediaLinks) }),
  },
});
