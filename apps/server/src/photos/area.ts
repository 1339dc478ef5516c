import { endpoints } from '@crm/contract/areas/photos';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { listPage } from '../sync/list-page';
import { getRow } from '../sync/source';
import { clientPhotoFile } from './portal-photos';
import { deletePhoto, savePhoto } from './save-photo';
import { photoSource as source } from './source';
import { photos } from './tables';

export const area = defineArea(endpoints, {
  sources: [source],
  handlers: {
    listPhotos: (ctx, { query }) =>
      listPage(ctx, source, query, { where: eqIfGiven(photos.jobId, query.jobId) }),
    getPhoto: (ctx, { params }) => getRow(ctx, source, params.id),
    putPhoto: (ctx, { params, body }) => savePhoto(ctx, params.id, body),
    async deletePhoto(ctx, { params }) {
      await deletePhoto(ctx, params.id);
      return { ok: true };
    },
    getPortalPhoto: { staged: (stages, { params, query }) => clientPhotoFile(stages, params.id, query.size) },
  },
});
