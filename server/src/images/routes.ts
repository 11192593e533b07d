import { binarySchema } from '../commonSchemas.js';
import { NotFoundError } from '../http/httpError.js';
import { defineRoute } from '../http/route.js';
import { canReadImage } from './queries.js';
import { imageParamsSchema, imageQuerySchema } from './schemas.js';

export const imageDownloadRoute = defineRoute(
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
    const isReadable = await canReadImage(pool, userId, storageKey);
    if (!isReadable) throw new NotFoundError('Image', storageKey);
    return imageStore.readImage(storageKey, query.size);
  },
);
