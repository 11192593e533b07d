import { z } from 'zod';
import { consumeRateLimit, createConcurrencyLimit, type RateLimit } from '../http/rateLimits.js';
import { defineRoute } from '../http/route.js';
import { listGeoUnits } from './geoUnitQueries.js';
import { geoUnitSchema, searchAreaSchema } from './schemas.js';

const LOOKUP_RATE_LIMIT: RateLimit = { name: 'map_lookup', maxCount: 3600, windowSeconds: 3600 };

/** A lookup holds a pooled connection and a database core, which other accounts also need. */
const runLookup = createConcurrencyLimit({
  maxActiveCount: 1,
  maxWaitingCount: 9,
  errorCode: 'rate_limited',
});

export const geoUnitRoute = defineRoute(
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
);
