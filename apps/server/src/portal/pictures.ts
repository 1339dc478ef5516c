import type { PortalPicture } from '@crm/contract/areas/portal';
import { mediaPath } from '../media/links';
import type { MediaRow } from '../media/links';
import type { Services } from '../services';

export function pictureLinks(services: Services, rows: Map<string, MediaRow>): Record<string, PortalPicture> {
  const linksTo = (row: MediaRow) => ({
    width: row.width ?? 1,
    height: row.height ?? 1,
    full: mediaPath(services, row, 'full'),
    medium: mediaPath(services, row, 'medium'),
    thumbnail: mediaPath(services, row, 'thumbnail'),
  });
  return Object.fromEntries([...rows].map(([key, row]) => [key, linksTo(row)]));
}
