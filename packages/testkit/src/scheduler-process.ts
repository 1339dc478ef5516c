// A server process whose clock stands at the time given, and which runs the scheduler many times at once when asked.
import { readConfig } from '@crm/server/config';
import { openDatabase } from '@crm/server/db/open';
import { runTasks } from '@crm/server/scheduler/run-tasks';
import { startServer } from '@crm/server/server';

const [time = '', runs] = process.argv.slice(2);
const config = readConfig(process.env);
const database = await openDatabase(config);
const { url, services, close } = await startServer({ config, database, clock: () => new Date(time) });

process.stdin.once('data', async () => {
  await Promise.all(Array.from({ length: Number(runs) }, () => runTasks(services)));
  await close();
  await database.close();
  process.exit(0);
});
console.log(`The scheduler is running at ${url}`);
