import * as f from '@crm/domain/fields';
import { ratingInput } from '@crm/domain/ratings/records';
import * as z from 'zod';
import { defineEndpoints } from '../endpoint';

export const endpoints = defineEndpoints({
  rateJob: {
    method: 'POST',
    path: '/portal/:token/rating',
    summary: 'Rate a completed job, once',
    access: 'portal',
    write: 'online',
    body: ratingInput,
    output: z.object({ reviewUrl: f.out.maybeText }),
  },
});
