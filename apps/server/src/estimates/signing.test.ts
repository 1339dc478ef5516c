import { addEstimate } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

it('signs', async () => {
  const { api } = await server.newCompany();
  const estimate = await addEstimate(api);
  const { portalUrl } = await api.sendEstimate({ params: estimate, body: { channels: ['email'] } });
  const params = { token: portalUrl.split('/').at(-1) };
  await server.visitor.markPortalViewed({ params });
  await server.visitor.getPortal({ params });
  const body = {
    revision: 1,
    optionId: estimate.options[0].id,
    addOnIds: [],
    total: '1000.00',
    name: 'Dana',
    consent: true,
  };
  await server.visitor.signEstimate({ params, body });
  expect((await api.listEstimates()).items).toMatchObject([{ status: 'signed', total: '1000.00' }]);
});
