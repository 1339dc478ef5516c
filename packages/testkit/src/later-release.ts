import { appendFile, cp, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serverPath } from '@crm/server/runtime/paths';
import { folderForTest } from './installation';

/** A copy of the built server whose migrations a test may change. */
export async function copyOfRelease() {
  const folder = await folderForTest();
  const migrations = path.join(folder, 'server/migrations');
  const journalFile = path.join(migrations, 'meta/_journal.json');
  await cp(serverPath('dist'), path.join(folder, 'server/dist'), { recursive: true });
  await cp(serverPath('migrations'), migrations, { recursive: true });
  await symlink(serverPath('../../node_modules'), path.join(folder, 'node_modules'), 'junction');
  await writeFile(path.join(folder, 'package.json'), '{ "type": "module" }');

  return {
    cli: path.join(folder, 'server/dist/cli.js'),
    /** Adds statements to the end of a migration, which becomes the last one if it is new. */
    async extendMigration(tag: string, ...statements: string[]) {
      const journal: { entries: { tag: string; when: number }[] } = JSON.parse(
        await readFile(journalFile, 'utf8'),
      );
      const { entries } = journal;
      if (!entries.some((entry) => entry.tag === tag))
        entries.push({ tag, when: Math.max(...entries.map(({ when }) => when)) + 1 });
      await writeFile(journalFile, JSON.stringify(journal));
      await appendFile(
        path.join(migrations, `${tag}.sql`),
        statements.map((statement) => `\n${statement};`).join('--> statement-breakpoint'),
      );
    },
  };
}

export const A_LATER_MIGRATION = [
  'later',
  'alter table leads add column nickname text',
  'update leads set nickname = upper(name)',
  "alter table leads alter column nickname set default '', alter column nickname set not null",
] as const;
