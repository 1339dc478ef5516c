// Each command may return the arguments with which the built server then starts.
import { buildAll } from './build';
import { run } from './shell';

export const commands: Record<string, (args: string[]) => Promise<string[] | undefined>> = {
  async build() {
    await buildAll();
    return undefined;
  },
  async start(args) {
    await buildAll();
    return args.length > 0 ? args : ['start'];
  },
  async bench(args) {
    await buildAll();
    run(`npx tsx bench/run.ts ${args.join(' ')}`);
    return undefined;
  },
};
