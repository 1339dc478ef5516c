import { endpoints } from '@crm/contract/areas/ratings';
import { defineArea } from '../area';
import { rateJob } from './rate-job';
import { REVIEW_REQUEST, reviewRequestKind } from './request-review';

export const area = defineArea(endpoints, {
  messageKinds: { [REVIEW_REQUEST]: reviewRequestKind },
  handlers: { rateJob: (ctx, { body }) => rateJob(ctx, body) },
});
