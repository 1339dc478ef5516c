import { endpoints } from '@crm/contract/areas/media';
import { defineArea } from '../area';
import { notFound } from '../http/refusal';
import { mediaLinks, serveMedia } from './links';
import { uploadMedia } from './upload-media';
import { visibleMedia } from './visibility';

export const area = defineArea(endpoints, {
  pages: serveMedia,
  handlers: {
    uploadMedia: { staged: (stages, { file, query }) => uploadMedia(stages, file, query) },
    async getMedia(ctx, { params }) {
      const [row] = await visibleMedia(ctx, [params.key]);
      if (!row) throw notFound('file');
      return mediaLinks(ctx.services, row);
    },
    linkMedia: async (ctx, { body }) => ({
      items: (await visibleMedia(ctx, body.keys)).map((row) => mediaLinks(ctx.services, row)),
    }),
  },
});
