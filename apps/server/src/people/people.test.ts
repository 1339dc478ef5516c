import { addLead, newId } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

it('keeps an omitted field, clears a null one, and insists on a way to reach the lead', async () => {
  const { api } = await server.newCompany();
  const params = { id: (await addLead(api)).id };
  const lead = await api.putLead({ params, body: { phone: null, source: 'Van' } });
  expect(lead).toMatchObject({
    name: 'Dana Whitfield',
    phone: null,
    email: 'dana@example.com',
    source: 'Van',
    stage: 'new',
  });
  await expect(api.putLead({ params, body: { email: '' } })).rejects.toMatchObject({
    status: 400,
    field: 'phone',
    message: 'Enter a phone number or an email address',
  });
});

it('gives a lead only to someone who can work on it', async () => {
  const owner = await server.newCompany();
  const [field, former] = [await owner.hire('field', 'Kim'), await owner.hire('sales', 'Lee')];
  await owner.api.updateMember({ params: { id: former.memberId }, body: { active: false } });
  const giveTo = ({ memberId }) => addLead(owner.api, { ownerMemberId: memberId });
  await expect(giveTo(field)).rejects.toThrow('Kim’s role does not allow this');
  await expect(giveTo(former)).rejects.toThrow('Lee has been deactivated');
});

it('shows sales their own leads alone, and field workers none', async () => {
  const owner = await server.newCompany();
  const [sales, field] = [await owner.hire('sales'), await owner.hire('field')];
  const [theirs, mine] = [await addLead(owner.api), await addLead(sales.api)];
  expect((await sales.api.listLeads()).items.map(({ id }) => id)).toEqual([mine.id]);
  await expect(sales.api.putLead({ params: theirs, body: { name: 'Mine now' } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(field.api.listLeads()).rejects.toMatchObject({
    status: 403,
    message: 'Not available for your role',
  });
});

it('pages a list without gaps or repeats', async () => {
  const { api } = await server.newCompany();
  for (const name of ['Eve', 'Al', 'Al', 'Cy', 'Bo'])
    await api.putClient({ params: { id: newId() }, body: { name } });
  const first = await api.listClients({ query: { limit: 3 } });
  const second = await api.listClients({ query: { limit: 3, cursor: first.cursor } });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['Al', 'Al', 'Bo', 'Cy', 'Eve']);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);

  await api.putClient({ params: first.items[2], body: { phone: '312 555 0100' } });
  expect((await api.listClients({ query: { since: first.revision } })).items).toMatchObject([{ name: 'Bo' }]);
});

it('does not bring a deleted client back for an edit that waited on a device', async () => {
  const { api } = await server.newCompany();
  const client = await api.putClient({ params: { id: newId() }, body: { name: 'Al' } });
  await api.deleteClient({ params: client });
  const late = api.putClient({ params: client, body: { name: 'Alan' } });
  await expect(late).rejects.toMatchObject({ status: 404, code: 'deleted' });
});

it('deletes an unused client and tells devices', async () => {
  const { api } = await server.newCompany();
  const client = await api.putClient({ params: { id: newId() }, body: { name: 'Al' } });
  const { cursor, changed } = await api.sync();
  expect(changed.clients).toEqual([client]);
  await api.deleteClient({ params: client });
  expect(await api.sync({ query: { cursor } })).toMatchObject({
    reset: false,
    removed: [{ collection: 'clients', id: client.id }],
  });
});
