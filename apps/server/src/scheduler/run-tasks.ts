import { setImmediate as letOthersRun } from 'node:timers/promises';
import { logFault } from '../runtime/log';
import type { Services } from '../services';
import { companyStages } from '../stages';
import { companies } from '../team/tables';

/** Runs every area's tasks for every company. One that fails does not hold up the others. */
export async function runTasks(services: Services): Promise<void> {
  const tasks = services.areas.flatMap((area) => area.tasks ?? []);
  for (const { id } of await services.database.unsafe.select({ id: companies.id }).from(companies)) {
    const stages = companyStages(services, id);
    for (const task of tasks) {
      await task(stages).catch((error: unknown) => logFault(`scheduler, ${task.name}`, error));
      await letOthersRun();
    }
  }
  await services.courier.run();
}
