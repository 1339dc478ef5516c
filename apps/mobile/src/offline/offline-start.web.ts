// Left until the first screen has had the network to itself.
const DELAY_MS = 2000;

async function keepAppFiles(): Promise<void> {
  if ('serviceWorker' in navigator) {
    await navigator.serviceWorker.register('/sw.js');
    // Asks the browser not to clear unsent work when the disk runs low.
    await navigator.storage.persist();
    return;
  }
  // Plain HTTP has no service workers. The HTTP cache at least lets an open tab reach every screen.
  const files = (await (await fetch('/app-files.json')).json()) as string[];
  for (const file of files) await (await fetch(file)).arrayBuffer();
}

export function prepareOfflineStart(): void {
  // If this fails, the app works as before and the next start tries again.
  if (!__DEV__) setTimeout(() => void keepAppFiles().catch(() => undefined), DELAY_MS);
}
