import { endpoints } from '@crm/contract/areas/change-orders';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { listPage } from '../sync/list-page';
import { getRow } from '../sync/source';
import { decideChangeOrder } from './decide';
import { deleteDraft, saveDraft } from './drafts';
import { CHANGE_ORDER_MESSAGE, changeOrderKind, sendChangeOrder, withdrawChangeOrder } from './send';
import { changeOrderSource as source } from './source';
import { changeOrders } from './tables';

export const area = defineArea(endpoints, {
  sources: [source],
  messageKinds: { [CHANGE_ORDER_MESSAGE]: changeOrderKind },
  handlers: {
    listChangeOrders: (ctx, { query }) =>
      listPage(ctx, source, query, {
        where: eqIfGiven(changeOrders.jobId, query.jobId),
        order: { by: changeOrders.createdAt },
      }),
    getChangeOrder: (ctx, { params }) => getRow(ctx, source, params.id),
    putChangeOrder: (ctx, { params, body }) => saveDraft(ctx, params.id, body),
    async deleteChangeOrder(ctx, { params }) {
      await deleteDraft(ctx, params.id);
      return { ok: true };
    },
    sendChangeOrder: async (ctx, { params }) => sendChangeOrder(ctx, await getRow(ctx, source, params.id)),
    withdrawChangeOrder: async (ctx, { params }) =>
      withdrawChangeOrder(ctx, await getRow(ctx, source, params.id)),
    async decideChangeOrder(ctx, { params, body, request }) {
      await decideChangeOrder(ctx, params.id, body, request.ip);
      return { ok: true };
    },
  },
});
