// The built command, run as an operator runs it. `npm run build` comes first.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { settingNames } from '@crm/server/config';
import { serverPath } from '@crm/server/runtime/paths';

export type Settings = Record<string, string>;

/** Runs a program with these settings alone, never the operator's. */
export function spawnWithSettings(program: string, args: string[], env: Settings, cwd?: string) {
  const unset = Object.fromEntries(settingNames.map((name) => [name, '']));
  const child = spawn(program, args, { cwd, env: { ...process.env, ...unset, PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return {
    child,
    exited,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type Spawned = ReturnType<typeof spawnWithSettings>;

export const spawnCommand = (args: string[], env: Settings, cli = serverPath('dist/cli.js')): Spawned =>
  spawnWithSettings(process.execPath, [cli, ...args], env);

export async function whenServing({ child, exited, output, stop }: Spawned) {
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /running at (\S+)/.exec(output()) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start: ${output()}`)));
  });
  return { url, pid: child.pid, output, stop };
}

export const startServerProcess = (env: Settings, cli?: string) =>
  whenServing(spawnCommand(['start'], { OPEN_SIGNUP: 'true', ...env }, cli));
