import type { MediaLinks } from '@crm/contract/areas/media';
import { limits } from '@crm/domain/limits';
import { api } from '@/api/client';
import { rebaseUrl } from '@/api/server';

const GATHER_MS = 10;

let batch: { keys: Set<string>; links: Promise<MediaLinks[]> } | undefined;

/** Signed links on this device's server address. Keys asked for together share one request. */
export async function linksOf(key: string): Promise<{ full: string; thumbnail: string } | undefined> {
  if (!batch || batch.keys.size >= limits.pageSize) {
    const keys = new Set<string>();
    const links = new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(async () => {
      if (batch?.keys === keys) batch = undefined;
      return (await api.linkMedia({ body: { keys: [...keys] } })).items;
    });
    batch = { keys, links };
  }
  batch.keys.add(key);
  const found = (await batch.links).find((item) => item.key === key);
  return found && { full: rebaseUrl(found.url), thumbnail: rebaseUrl(found.thumbnailUrl ?? found.url) };
}
