// Runs CPU-heavy work off the main thread. Each job gets a fresh thread, so its memory is returned at the end.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import type { ErrorBody } from '@crm/contract/endpoint';
import pLimit from 'p-limit';
import { Refusal } from '../http/refusal';
import { isBundled, serverPath } from './paths';

type Outcome<Output> = { output: Output } | { status: number; refusal: ErrorBody };

const inTurn = pLimit(2);

function startThread(name: string, input: unknown): Worker {
  if (isBundled)
    return new Worker(serverPath('dist', `${path.basename(name)}.worker.js`), { workerData: input });
  const source = JSON.stringify(pathToFileURL(serverPath('src', `${name}.worker.ts`)));
  const loader = `import('tsx/esm/api').then(({ register }) => { register(); return import(${source}); })`;
  return new Worker(loader, { eval: true, workerData: input });
}

/** `name` is the path under src/ of a `.worker.ts` file that calls `serveInWorker`. */
export function runInWorker<Output>(name: string, input: unknown): Promise<Output> {
  return inTurn(async () => {
    const thread = startThread(name, input);
    const outcome = await new Promise<Outcome<Output>>((resolve, reject) => {
      thread.once('message', resolve).once('error', reject);
      thread.once('exit', () => reject(new Error(`The ${name} worker stopped without an answer`)));
    }).finally(() => thread.terminate());
    if ('refusal' in outcome) {
      throw new Refusal(outcome.status, outcome.refusal.code, outcome.refusal.message, outcome.refusal.field);
    }
    return outcome.output;
  });
}

export async function serveInWorker(work: (input: never) => unknown): Promise<void> {
  try {
    parentPort?.postMessage({ output: await work(workerData as never) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort?.postMessage({ status: error.status, refusal: error.body });
  }
}
