import * as f from '@crm/domain/fields';
import * as z from 'zod';
import { defineEndpoints } from '../endpoint';
import { identity } from './accounts';

export const syncPage = z.object({
  /**
   * This page starts a full copy: the cursor was absent, or the member's access changed. Records that
   * the copy does not bring are no longer the member's to see.
   */
  reset: z.boolean(),
  /** Changed records by collection, each already shaped for the caller. */
  changed: z.record(z.string(), f.stored(z.array(z.object({ id: f.out.text })))),
  removed: z.array(z.object({ collection: f.out.text, id: f.out.text })),
  cursor: f.out.text,
  hasMore: z.boolean(),
  member: identity.shape.member.unwrap(),
});
export type SyncPage = z.infer<typeof syncPage>;

export const endpoints = defineEndpoints({
  sync: {
    method: 'GET',
    path: '/sync',
    summary: 'Everything that changed for this member since the cursor',
    access: 'member',
    query: z.object({ cursor: f.text(2000).optional() }),
    output: syncPage,
  },
});
