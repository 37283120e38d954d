import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES, uploadPhotoResponseSchema } from '@platesift/domain/contracts/media';
import { idSchema } from '@platesift/domain/records';
import { z } from 'zod';
import type { App } from '../../http/App';
import { type MediaDependencies, readPhoto, storePhoto } from './photos';

const JPEG_CONTENT_TYPE = 'image/jpeg';

const jpegSchema = z
  .custom<Buffer>(Buffer.isBuffer, 'Expected JPEG bytes')
  .meta({ type: 'string', format: 'binary' });
const photoKeySchema = z.object({ photoKey: idSchema });

function registerUploadRoute(scope: App, dependencies: MediaDependencies): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(JPEG_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  scope.post(
    '/media',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Upload a photo',
        consumes: [JPEG_CONTENT_TYPE],
        querystring: photoKeySchema.partial(),
        body: jpegSchema,
        response: { 200: uploadPhotoResponseSchema },
      },
    },
    async ({ account, query: { photoKey = randomUUID() }, body }) => {
      await storePhoto(dependencies, account.id, photoKey, body);
      return { photoKey };
    },
  );
}

export function registerMediaRoutes(app: App, dependencies: MediaDependencies): void {
  // The upload has its own scope, because it replaces the content type parsers.
  app.register(async (scope: App) => registerUploadRoute(scope, dependencies));

  app.get(
    '/media/:photoKey',
    {
      schema: {
        summary: 'Download a photo',
        produces: [JPEG_CONTENT_TYPE],
        params: photoKeySchema,
        response: { 200: jpegSchema },
      },
    },
    async ({ account, params }, reply) => {
      const jpeg = await readPhoto(dependencies.mediaStore, account.id, params.photoKey);
      return reply.type(JPEG_CONTENT_TYPE).send(jpeg);
    },
  );
}
