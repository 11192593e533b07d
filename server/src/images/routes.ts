import { isChallengeImage } from '../challenges/contentQueries.js';
import { NotFoundError } from '../http/httpError.js';
import { defineRoute } from '../http/route.js';
import { binarySchema, idParamsSchema } from '../http/schemas.js';
import { storeUploadedImage } from './imageUpload.js';
import { canReadImage } from './queries.js';
import {
  evidenceImageSchema,
  imageParamsSchema,
  imageQuerySchema,
  imageUploadSchema,
} from './schemas.js';

export const imageRoutes = [
  defineRoute(
    {
      operationId: 'uploadImage',
      summary: 'Store a JPEG or PNG of at most 15 MB and 64 megapixels',
      method: 'post',
      path: '/investigations/:id/images',
      params: idParamsSchema,
      body: imageUploadSchema,
      bodyContentType: 'multipart/form-data',
      response: evidenceImageSchema,
      errors: {
        400: '`invalid_request`, `invalid_image`',
        409: '`already_submitted`',
        413: '`image_too_large`',
        415: '`unsupported_image_format`',
        429: '`rate_limited`',
      },
    },
    ({ userId, params, body }, dependencies) =>
      storeUploadedImage(dependencies, {
        userId,
        investigationId: params.id,
        imageId: body.id,
        file: body.file,
      }),
  ),
  defineRoute(
    {
      operationId: 'getImage',
      summary: 'Download an image or its thumbnail',
      method: 'get',
      path: '/images/:storageKey',
      params: imageParamsSchema,
      query: imageQuerySchema,
      response: binarySchema,
      responseContentType: 'image/jpeg',
    },
    async ({ userId, params: { storageKey }, query }, { pool, imageStore }) => {
      const isReadable =
        (await canReadImage(pool, userId, storageKey)) ||
        (await isChallengeImage(pool, storageKey));
      if (!isReadable) throw new NotFoundError('Image', storageKey);
      return imageStore.readImage(storageKey, query.size);
    },
  ),
];
