// Each command may return the arguments with which the built server then starts.
import { buildAll } from './build';
import { run } from './shell';

async function installChromium(): Promise<void> {
  (await import('./chromium')).installChromiumIfMissing();
}

const commands: Record<string, (args: string[]) => Promise<string[] | undefined>> = {
  build: async () => undefined,
  start: async (args) => (args.length > 0 ? args : ['start']),
  async demo() {
    (await import('./demo')).prepareDemo();
    return ['start'];
  },
  async phone() {
    (await import('./phone')).serveToPhones();
    return ['start'];
  },
  async test() {
    await installChromium();
    run('npx vitest run');
    run('npx jest', {}, 'apps/mobile');
    run('npx playwright test');
  },
  async bench(args) {
    await installChromium();
    run(`npx tsx bench/run.ts ${args.join(' ')}`);
  },
};

export async function runCommand([name = '', ...args]: string[]): Promise<string[] | undefined> {
  await buildAll();
  return commands[name]?.(args);
}
