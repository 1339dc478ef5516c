import { spawnSync } from 'node:child_process';

/** Expo needs no network here, and sends nothing home. */
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function succeeds(command: string, env: Record<string, string> = {}, cwd?: string): boolean {
  return (
    spawnSync(command, { stdio: 'inherit', shell: true, cwd, env: { ...process.env, ...env } }).status === 0
  );
}

/** Runs one of the project's own commands, and stops this script if it fails. */
export function run(...command: Parameters<typeof succeeds>): void {
  if (!succeeds(...command)) process.exit(1);
}
