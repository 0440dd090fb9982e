import multipart from '@fastify/multipart';
import { imageQuerySchema, type UploadResponse } from '@quadwire/contract';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import { runWithinDailyLimit } from '../../infrastructure/rate-limits/daily-limits';
import type { Services } from '../../infrastructure/services';
import { buildImagePath } from '../../infrastructure/storage/media-storage';
import { IS_READABLE_SQL } from '../posts/post-sql';
import { receiveUpload } from './receive-upload';
import { storeImage, throwMediaUnavailable } from './store-image';

/** An image's bytes never change. `private` keeps them out of shared caches. */
const IMAGE_HEADERS = {
  'content-type': 'image/webp',
  'cache-control': `private, max-age=${30 * 24 * 3600}, immutable`,
  vary: 'Authorization',
};

/** An attached image is as visible as its post; an unattached one, to its uploader only. */
const findReadableImage = prepareStatement<
  { imagePath: string; viewerId: string; isModerator: boolean },
  object
>(
  'find-readable-image',
  `select from images left join posts on posts.image_path = images.path
  where images.path = $imagePath
    and case when posts.id is null then uploader_id = $viewerId::uuid else ${IS_READABLE_SQL} end`,
);

export function registerMediaRoutes(server: Server, services: Services): void {
  const { mediaStorage, pool } = services;

  // The scope confines multipart parsing to this route.
  void server.register(async (scope) => {
    await scope.register(multipart);
    scope.post(
      '/media',
      {
        schema: { summary: 'Upload a JPEG or PNG image', consumes: ['multipart/form-data'] },
        config: { access: 'contributor', success: [201, 'UploadResponse'] },
      },
      async (request, reply): Promise<UploadResponse> => {
        const bytes = await receiveUpload(request, reply);
        const { viewer } = request;
        // A rejected image counts against the limit, since it cost a decode.
        const { imagePath } = await runWithinDailyLimit(services, viewer, 'uploads', () =>
          storeImage(services, viewer.id, bytes),
        );
        reply.code(201);
        return { imagePath };
      },
    );
  });

  server.get(
    '/media/:id',
    {
      schema: { summary: 'Get an image', params: idParamsSchema, querystring: imageQuerySchema },
      config: { success: [200, 'image/webp'] },
    },
    async ({ viewer, params, query }, reply): Promise<Buffer> => {
      const imagePath = buildImagePath(params.id);
      const { id: viewerId, isModerator } = viewer;
      const [image] = await findReadableImage(pool, { imagePath, viewerId, isModerator });
      if (!image) throw createNotFoundError('image', params.id);
      const file = await mediaStorage.readImage(imagePath, query.size).catch(throwMediaUnavailable);
      reply.headers(IMAGE_HEADERS);
      return file;
    },
  );
}
