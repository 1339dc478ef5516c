export async function openInBrowser(url: string | Promise<string>): Promise<void> {
  // Browsers allow a new tab only during the press, so it opens before the address is known.
  const tab = window.open(typeof url === 'string' ? url : '', '_blank');
  if (!tab) return window.location.assign(await url);
  tab.opener = null;
  if (typeof url === 'string') return;
  try {
    tab.location.replace(await url);
  } catch (error) {
    tab.close();
    throw error;
  }
}
