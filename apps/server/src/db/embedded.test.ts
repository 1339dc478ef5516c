import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { users } from '../accounts/tables';
import { readConfig } from '../config';
import { openEmbedded } from './embedded';

const config = readConfig({ DATA_DIR: fs.mkdtempSync(path.join(tmpdir(), 'crm-embedded-')) });
let database;
beforeAll(async () => {
  database = await openEmbedded(config);
});
afterAll(async () => {
  await database.close();
  fs.rmSync(config.dataDir, { recursive: true });
});

it('syncs to disk before a commit returns', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await database.unsafe.insert(users).values({ name: 'Robin', email: 'r@example.com', passwordHash: '' });
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
});

it('admits one holder at a time', async () => {
  await expect(openEmbedded(config)).rejects.toThrow('Another process is using the data folder');
  await database.close();
  database = await openEmbedded(config);
  expect(await database.unsafe.$count(users)).toBe(1);
});

it('analyses its tables in upkeep', async () => {
  await database.maintain();
  const { rows } = await database.unsafe.execute(`select reltuples from pg_class where relname = 'users'`);
  expect(rows).toEqual([{ reltuples: 1 }]);
});
