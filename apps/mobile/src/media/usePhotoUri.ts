import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { isOnline } from '@/api/connection';
import { queryClient } from '@/api/query-client';
import { currentWorkspace } from '@/offline/workspace';
import { linksOf } from './links';

export type PhotoSize = 'thumbnail' | 'full';

/** Well inside a signed link's life. */
const FRESH_MS = 4 * 60_000;

async function locate(key: string, size: PhotoSize): Promise<{ uri: string; isStandIn?: true }> {
  const { files } = currentWorkspace();
  const queued = await files.uriOf('queued', key);
  if (queued) return { uri: queued };
  const cached = await files.uriOf('cached', key);
  if (cached && size === 'thumbnail') return { uri: cached };
  const links = isOnline() ? await linksOf(key).catch(() => undefined) : undefined;
  if (links) return { uri: links[size] };
  if (cached) return { uri: cached, isStandIn: true };
  throw new Error('This photo is not on this device.');
}

const photoQuery = (key: string, size: PhotoSize) =>
  queryOptions({
    queryKey: ['photo', key, size],
    queryFn: () => locate(key, size),
    staleTime: ({ state }) => (state.data?.isStandIn ? 0 : FRESH_MS),
  });

/** For when a photo's file has moved. */
export const relocatePhoto = (key: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ['photo', key] });

/** The device's own bytes first, then a signed link. Without a connection a thumbnail stands in for the full size. */
export function usePhotoUri(key: string, size: PhotoSize): { uri: string | undefined; isMissing: boolean } {
  const { data, isError } = useQuery(photoQuery(key, size), queryClient);
  return { uri: data?.uri, isMissing: isError && !data };
}

export function usePhotoUris(keys: readonly string[], size: PhotoSize): (string | undefined)[] {
  return useQueries({ queries: keys.map((key) => photoQuery(key, size)) }, queryClient).map(
    ({ data }) => data?.uri,
  );
}
