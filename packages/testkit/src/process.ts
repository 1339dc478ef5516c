import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { settingNames } from '@crm/server/config';
import { serverPath } from '@crm/server/runtime/paths';

/** Runs the built command with these settings alone, never the operator's. */
export function spawnCommand(args: string[], env: Record<string, string>, cli = serverPath('dist/cli.js')) {
  const unset = Object.fromEntries(settingNames.map((name) => [name, '']));
  const child = spawn(process.execPath, [cli, ...args], {
    env: { ...process.env, ...unset, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return { child, exited, output: () => output };
}

export async function startServerProcess(env: Record<string, string>, cli?: string) {
  const { child, exited, output } = spawnCommand(['start'], { OPEN_SIGNUP: 'true', ...env }, cli);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /running at (\S+)/.exec(output()) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start: ${output()}`)));
  });
  return {
    url,
    pid: child.pid,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
