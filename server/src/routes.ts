import { z } from 'zod';
import { accountRoutes } from './accounts/routes.js';
import { challengeRoutes } from './challenges/routes.js';
import { storeRoutes } from './credits/routes.js';
import { geoUnitRoute } from './geology/routes.js';
import { definePublicRoute, type Route } from './http/route.js';
import { imageDownloadRoute } from './images/routes.js';
import { findingRoutes } from './investigations/findings.js';
import { imageUploadRoute } from './investigations/imageUpload.js';
import { mapContextRoutes } from './investigations/mapContexts.js';
import { observationRoutes } from './investigations/observations.js';
import { reportRoute } from './investigations/reports.js';
import { investigationRoutes } from './investigations/routes.js';
import { tagRoutes } from './investigations/tags.js';
import { runRoutes } from './runs/routes.js';

const healthRoute = definePublicRoute(
  {
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
  },
  async (_input, { pool }) => {
    await pool.query('SELECT 1');
    return { status: 'ok' as const };
  },
);

export const routes: Route[] = [
  healthRoute,
  ...accountRoutes,
  ...investigationRoutes,
  ...tagRoutes,
  ...observationRoutes,
  ...findingRoutes,
  reportRoute,
  imageUploadRoute,
  imageDownloadRoute,
  ...runRoutes,
  ...storeRoutes,
  geoUnitRoute,
  ...mapContextRoutes,
  ...challengeRoutes,
];
