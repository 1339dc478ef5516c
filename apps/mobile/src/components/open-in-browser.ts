import { openBrowserAsync } from 'expo-web-browser';

/** Opens a page or PDF in the in-app browser. Pass the promise of an address that is still being fetched. */
export async function openInBrowser(url: string | Promise<string>): Promise<void> {
  await openBrowserAsync(await url);
}
