import type { ClientDocument } from '@crm/domain/estimates/client-document';
import { choice, drawing, estimateStatuses } from '@crm/domain/estimates/records';
import * as f from '@crm/domain/fields';
import type { JobView } from '@crm/domain/jobs/client-view';
import * as z from 'zod';
import { defineEndpoints } from '../endpoint';

/** A photo's size, and signed, short-lived paths to it. */
export interface PortalPicture {
  width: number;
  height: number;
  full: string;
  medium: string;
  thumbnail: string;
}

export interface PortalData extends ClientDocument {
  /** By media key. */
  pictures: Record<string, PortalPicture>;
  /** Null until the estimate is signed. */
  job: JobView | null;
}

const PORTAL_DATA =
  'What the portal’s pages are drawn from: the estimate as sent, its pictures and, once it is signed, the job';

const DRAWING_TEXT_LENGTH = 1_000_000;

const signature = choice.extend({
  revision: z.int('Name the revision that was shown').min(0),
  consent: z.literal(true, 'Tick the box to agree before you sign'),
  drawing: z
    .union(
      [drawing, f.text(DRAWING_TEXT_LENGTH)],
      'Send the drawing as {width, height, strokes}, a PNG data URL or SVG path data',
    )
    .nullish(),
});
export type SignatureInput = z.infer<typeof signature>;

const standing = z.object({ status: z.enum(estimateStatuses) });

const read = { method: 'GET', access: 'portal' } as const;
const action = { method: 'POST', access: 'portal', write: 'online', output: standing } as const;

export const endpoints = defineEndpoints({
  getPortal: {
    ...read,
    path: '/portal/:token',
    summary: 'All that the client may see; reading it does not count as a view',
    // Built by the domain's allow-list, field by field.
    output: z.custom<PortalData>().meta({ type: 'object', description: PORTAL_DATA }),
  },
  getPortalPdf: {
    ...read,
    path: '/portal/:token/pdf',
    summary: 'The PDF of the estimate as sent, or of the signed contract',
    output: 'file',
  },
  markPortalViewed: {
    ...action,
    path: '/portal/:token/viewed',
    summary: 'Record that a person has the page in front of them',
  },
  signEstimate: {
    ...action,
    path: '/portal/:token/sign',
    summary: 'Sign for an option and its add-ons; the same choice again succeeds',
    body: signature,
  },
  declineEstimate: {
    ...action,
    path: '/portal/:token/decline',
    summary: 'Decline the estimate',
    body: z.object({ reason: f.clearable(f.longText), revision: z.int().min(0).optional() }),
  },
});
