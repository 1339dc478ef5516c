import { endpoints } from '@crm/contract/areas/people';
import { eq } from 'drizzle-orm';
import { defineArea } from '../area';
import { listPage } from '../sync/list-page';
import { getRecord } from '../sync/source';
import { deleteClient } from './delete-client';
import { remindLeadOwners } from './remind-lead-owners';
import { saveClient } from './save-client';
import { saveLead } from './save-lead';
import { clientSource, leadSource } from './sources';
import { clients, leads } from './tables';

export const area = defineArea(endpoints, {
  sources: [leadSource, clientSource],
  tasks: [remindLeadOwners],
  handlers: {
    listLeads: (ctx, { query }) =>
      listPage(ctx, leadSource, query, { where: query.stage && eq(leads.stage, query.stage) }),
    getLead: (ctx, { params }) => getRecord(ctx, leadSource, params.id),
    putLead: (ctx, { params, body }) => saveLead(ctx, params.id, body),
    listClients: (ctx, { query }) => listPage(ctx, clientSource, query, { order: { by: clients.name } }),
    getClient: (ctx, { params }) => getRecord(ctx, clientSource, params.id),
    putClient: (ctx, { params, body }) => saveClient(ctx, params.id, body),
    async deleteClient(ctx, { params }) {
      await deleteClient(ctx, params.id);
      return { ok: true };
    },
  },
});
