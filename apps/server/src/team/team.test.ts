import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const member = (person, body) => ({ params: { id: person.memberId }, body });

it('keeps the last owner', async () => {
  const owner = await server.newCompany();
  for (const body of [{ role: 'manager' }, { active: false }]) {
    await expect(owner.api.updateMember(member(owner, body))).rejects.toMatchObject({ code: 'last_owner' });
  }
  await owner.hire('owner');
  expect((await owner.api.updateMember(member(owner, { role: 'manager' }))).role).toBe('manager');
});

it('leaves roles and billing to the owner', async () => {
  const { api, ...manager } = await (await server.newCompany()).hire('manager');
  await expect(api.updateMember(member(manager, { role: 'owner' }))).rejects.toMatchObject({ status: 403 });
  for (const body of [{ currency: 'CAD' }, { payLink: 'https://pay.example.com' }]) {
    await expect(api.updateCompany({ body })).rejects.toMatchObject({ status: 403 });
  }
  await api.updateCompany({ body: { terms: 'Net 14', currency: 'USD' } });
  expect(await api.updateCompany({ body: { validityDays: 10 } })).toMatchObject({
    terms: 'Net 14',
    validityDays: 10,
  });
});

it('ends a deactivated member’s sessions for good', async () => {
  const owner = await server.newCompany();
  const sales = await owner.hire('sales');
  await owner.api.updateMember(member(sales, { active: false }));
  await expect(server.visitor.signIn({ body: sales })).rejects.toMatchObject({ code: 'deactivated' });
  await owner.api.updateMember(member(sales, { active: true }));
  await expect(sales.api.listLeads()).rejects.toMatchObject({ status: 401 });
});

it('restarts a member’s sync when their role changes, without what they may no longer see', async () => {
  const owner = await server.newCompany();
  const manager = await owner.hire('manager');
  await owner.api.updateMember(member(owner, { hourlyCost: '61.50' }));
  const before = await manager.api.sync();
  expect(JSON.stringify(before)).toContain('61.50');

  await owner.api.updateMember(member(manager, { role: 'field' }));
  const after = await manager.api.sync({ query: { cursor: before.cursor } });
  expect(after).toMatchObject({ reset: true, member: { role: 'field' } });
  expect(JSON.stringify(after.changed)).not.toMatch(/hourlyCost|paymentSchedule/);
});
