// Keeps the thumbnails that estimating and open jobs need on the device, and lets go of files that have been uploaded.
import type { EstimateContent } from '@crm/domain/estimates/content';
import { shownPhotoKeys } from '@crm/domain/estimates/photo-keys';
import { isOpen } from '@crm/domain/estimates/records';
import { isActive } from '@crm/domain/jobs/records';
import { isOnline, useOnline } from '@/api/connection';
import { newestFirst } from '@/components/newest-first';
import { Repeater } from '@/offline/engine/repeater';
import { getRecords } from '@/offline/records';
import { useWorkspace } from '@/offline/workspace';
import type { Workspace } from '@/offline/workspace';
import { linksOf } from './links';
import { relocatePhoto } from './usePhotoUri';

const SETTLE_MS = 1000;
const AT_ONCE = 4;
const KEYS_PER_ROUND = 100;
/** Thumbnails that nothing in use names any more are dropped once there are this many. */
const SPARE_THUMBNAILS = 500;
const JOB_THUMBNAILS = 1000;

const photosOf = (content: EstimateContent) => [...shownPhotoKeys(content)];

function latestJobPhotos(): string[] {
  const openJobIds = new Set(getRecords('jobs').flatMap(({ id, status }) => (isActive(status) ? id : [])));
  const photos = newestFirst(getRecords('photos').filter(({ jobId }) => openJobIds.has(jobId)));
  return photos.slice(0, JOB_THUMBNAILS).map(({ key }) => key);
}

function wantedKeys(): Set<string> {
  const estimates = getRecords('estimates').filter(({ status }) => status === 'draft' || isOpen(status));
  const items = getRecords('items').filter(({ archived }) => !archived);
  return new Set([
    ...getRecords('company').flatMap(({ logoKey }) => logoKey ?? []),
    ...estimates.flatMap(photosOf),
    ...items.flatMap(({ photoKeys }) => photoKeys),
    ...getRecords('templates').flatMap(({ content }) => photosOf(content)),
    ...latestJobPhotos(),
  ]);
}

async function refill(workspace: Workspace): Promise<void> {
  const { device, files } = workspace;
  const isCurrent = () => useWorkspace.getState().workspace === workspace;
  const [cached, queued] = [new Set(await files.keys('cached')), new Set(await files.keys('queued'))];
  const wanted = wantedKeys();
  const unsent = new Set(device.snapshot.outbox.uploads.map(({ key }) => key));
  const missing = [...new Set([...queued, ...wanted])].filter(
    (key) => !unsent.has(key) && (queued.has(key) || !cached.has(key)),
  );

  const failures: unknown[] = [];
  while (missing.length > 0 && isCurrent() && isOnline()) {
    const keys = missing.splice(0, KEYS_PER_ROUND);
    // Only a file that the server links to is known to be there, so only then is the original removed.
    const round = await Promise.all(keys.map(async (key) => ({ key, links: await linksOf(key) })));
    const work = async () => {
      for (let next = round.shift(); next && isCurrent(); next = round.shift()) {
        const { key, links } = next;
        if (!links) continue;
        // A PDF has no thumbnail, and is not kept.
        if (links.thumbnail !== links.full) await files.put('cached', key, { uri: links.thumbnail });
        if (!isCurrent()) await files.remove('cached', key);
        if (!queued.has(key)) continue;
        await files.remove('queued', key);
        await relocatePhoto(key);
      }
    };
    await Promise.all(
      Array.from({ length: AT_ONCE }, () => work().catch((error: unknown) => failures.push(error))),
    );
  }

  const spare = [...cached].filter((key) => !wanted.has(key));
  if (spare.length > SPARE_THUMBNAILS && isCurrent())
    for (const key of spare) await files.remove('cached', key);
  if (failures.length > 0) throw failures[0];
}

/** Works in the background until the returned function is called. */
export function keepThumbnails(): () => void {
  let turn = Promise.resolve();
  const repeater = new Repeater(
    () => {
      const next = () => {
        const { workspace } = useWorkspace.getState();
        return workspace ? refill(workspace) : undefined;
      };
      return (turn = turn.then(next, next));
    },
    () => undefined,
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  const soon = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      void repeater.run();
    }, SETTLE_MS);
  };
  const stops = [
    useOnline.subscribe((online) => online && soon()),
    useWorkspace.subscribe(({ snapshot }, { snapshot: before }) => {
      const hasUploaded = snapshot?.outbox.uploads.length !== before?.outbox.uploads.length;
      if (snapshot && (snapshot.mirror.cursor !== before?.mirror.cursor || hasUploaded)) soon();
    }),
  ];
  return () => {
    for (const stop of stops) stop();
    clearTimeout(timer);
    repeater.stop();
  };
}
