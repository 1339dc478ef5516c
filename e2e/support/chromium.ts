import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );

/** Without a path, Playwright uses the Chromium that it installed itself. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file)),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};
