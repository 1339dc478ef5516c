import { emptyDatabase } from '@crm/testkit/database';
import { eq, inArray, sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { selectRows } from './select-rows';

let db;
beforeEach(async () => {
  db = (await emptyDatabase()).unsafe;
});

const aUser = (email, more = {}) => ({ name: 'Robin', email, passwordHash: '', ...more });

it('prepares a statement once, unless it holds a list', async () => {
  const prepared = await db.transaction(async (tx) => {
    await tx.select({ name: users.name }).from(users).where(eq(users.name, 'a'));
    await tx.select({ name: users.name }).from(users).where(eq(users.name, 'b'));
    await tx
      .select({ name: users.name })
      .from(users)
      .where(inArray(users.name, ['a', 'b']));
    return tx.execute(
      sql`select statement from pg_prepared_statements where statement like 'select "name" from "users"%'`,
    );
  });
  expect(prepared.rows).toEqual([{ statement: 'select "name" from "users" where "users"."name" = $1' }]);
});

it.each([
  ['parsing', '42703', sql`select nothing from users where name = ${'x'.repeat(100_000)}`],
  ['binding', '22P02', sql`select 1 from users where id = ${'x'.repeat(100_000)}`],
  ['running', '22012', sql`select 1 / (length(${'x'.repeat(100_000)}) - 100000)`],
])('goes on after a statement fails in %s', async (_step, code, statement) => {
  for (const email of ['a@example.com', 'b@example.com']) {
    await expect(db.execute(statement)).rejects.toMatchObject({ cause: { code } });
    await expect(db.transaction((tx) => tx.execute(statement))).rejects.toMatchObject({ cause: { code } });
    await db.insert(users).values(aUser(email));
  }
  expect(await db.$count(users)).toBe(2);
});

it('refuses to report a commit that rolled back', async () => {
  const swallowing = db.transaction(async (tx) => {
    await tx.insert(users).values(aUser('a@example.com'));
    await tx.execute(sql`select 1 / 0`).catch(() => undefined);
  });
  await expect(swallowing).rejects.toMatchObject({
    cause: { message: expect.stringContaining('rolled back') },
  });
  expect(await db.$count(users)).toBe(0);
});

it.each(['UTC', 'America/St_Johns'])(
  'reads the rows that Drizzle reads, with the database in %s',
  async (zone) => {
    const instants = [
      '2026-03-01T00:00:00.000Z',
      '2026-03-01T23:59:59.500Z',
      '2026-07-01T01:02:03.045Z',
      null,
    ];
    await db.insert(users).values(instants.map((at, n) => aUser(`${n}@example.com`, { resetExpiresAt: at })));
    await db.transaction(async (tx) => {
      await tx.execute(sql`select set_config('timezone', ${zone}, true)`);
      const rows = await selectRows(tx, users, { orderBy: sql`${users.email}` });
      expect(rows.map(({ resetExpiresAt }) => resetExpiresAt)).toEqual(instants);
      expect(rows).toEqual(await tx.select().from(users).orderBy(users.email));
    });
  },
);
