import { addLead, newId } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { inCompany } from '../context';
import { clients, leads } from '../people/tables';

const server = serverForSuite();

it('hides other companies’ rows from a query with no filter', async () => {
  const [ours, theirs] = [await server.newCompany(), await server.newCompany()];
  const lead = await addLead(ours.api);
  await addLead(theirs.api);
  const client = await theirs.api.putClient({ params: { id: newId() }, body: { name: 'Theirs' } });
  const asOurs = (work) => inCompany(server.services, ours.companyId, 'write', ({ tx }) => work(tx));
  const failure = (code) => ({ cause: { code } });

  expect(await asOurs((tx) => tx.select({ id: leads.id }).from(leads))).toEqual([{ id: lead.id }]);
  await expect(
    asOurs((tx) => tx.insert(clients).values({ companyId: theirs.companyId, name: 'X' })),
  ).rejects.toMatchObject(failure('42501'));
  await expect(asOurs((tx) => tx.update(leads).set({ clientId: client.id }))).rejects.toMatchObject(
    failure('23503'),
  );
  await expect(asOurs((tx) => tx.select().from(users))).rejects.toMatchObject(failure('42501'));
});

it('forces row-level security on every table but the accounts’', async () => {
  const { rows } = await server.services.database.unsafe.execute(`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not relforcerowsecurity order by 1`);
  expect(rows.map(({ relname }) => relname)).toEqual(['server_secrets', 'users']);
});
