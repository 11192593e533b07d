import { z } from 'zod';
import { consumeRateLimit, createConcurrencyLimit, type RateLimit } from '../http/rateLimits.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteMapContext } from '../investigations/mapContextQueries.js';
import { changeInvestigation } from '../investigations/records.js';
import { investigationSchema } from '../investigations/schemas.js';
import { listGeoUnits } from './geoUnitQueries.js';
import { attachGeoUnit } from './mapContexts.js';
import {
  geoUnitSchema,
  mapContextParamsSchema,
  mapContextRequestSchema,
  searchAreaSchema,
} from './schemas.js';

const LOOKUP_RATE_LIMIT: RateLimit = { name: 'map_lookup', maxCount: 3600, windowSeconds: 3600 };

/** A lookup holds a pooled connection and a database core, which other accounts also need. */
const runLookup = createConcurrencyLimit({
  maxActiveCount: 1,
  maxWaitingCount: 9,
  errorCode: 'rate_limited',
});

export const geologyRoutes = [
  defineRoute(
    {
      operationId: 'listGeoUnits',
      summary: 'List up to 50 map units around a point, nearest first',
      method: 'get',
      path: '/geounits',
      query: searchAreaSchema,
      response: z.array(geoUnitSchema),
      errors: { 429: '`rate_limited`' },
    },
    ({ userId, query }, { pool }) =>
      runLookup(userId, async () => {
        await consumeRateLimit(pool, LOOKUP_RATE_LIMIT, userId);
        return listGeoUnits(pool, query);
      }),
  ),
  defineRoute(
    {
      operationId: 'createMapContext',
      summary: 'Attach a copy of a map unit; attaching it again changes nothing',
      method: 'post',
      path: '/investigations/:id/map-contexts',
      params: idParamsSchema,
      body: mapContextRequestSchema,
      response: investigationSchema,
      errors: { 404: '`not_found`, `geo_unit_not_found`', 409: '`map_context_limit`' },
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        attachGeoUnit(transaction, params.id, body.geoUnitId),
      ),
  ),
  defineRoute(
    {
      operationId: 'deleteMapContext',
      summary: 'Remove an attached map unit',
      method: 'delete',
      path: '/investigations/:id/map-contexts/:mapContextId',
      params: mapContextParamsSchema,
      response: investigationSchema,
    },
    ({ userId, params }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        deleteMapContext(transaction, params.id, params.mapContextId),
      ),
  ),
];
