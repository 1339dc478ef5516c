import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { expoEnv } from './shell';

/** Sets this process up to serve on the local network, and starts Expo with that address as the app's server. */
export function serveToPhones(): void {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address && !process.env.PUBLIC_URL) {
    console.error('This computer is on no network that a phone could reach. Connect it, or set PUBLIC_URL.');
    process.exit(1);
  }
  process.env.HOST ||= '0.0.0.0';
  process.env.PUBLIC_URL ||= `http://${address}:${process.env.PORT || 3000}`;

  const env = { ...process.env, ...expoEnv, EXPO_PUBLIC_SERVER_URL: process.env.PUBLIC_URL };
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const expo = spawn(process.execPath, [cli, 'start', '--port', '8081'], {
    cwd: 'apps/mobile',
    stdio: 'inherit',
    env,
  });
  // Expo takes over the terminal's Ctrl-C, so each stops when the other does.
  expo.once('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.once('exit', () => expo.kill());
}
