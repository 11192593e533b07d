import { accountRoutes } from './accounts/routes.js';
import { analysisRoutes } from './runs/routes.js';
import { challengeRoutes } from './challenges/routes.js';
import { storeRoutes } from './credits/routes.js';
import { geologyRoutes } from './geology/routes.js';
import { healthRoute } from './http/healthRoute.js';
import type { Route } from './http/route.js';
import { imageRoutes } from './images/routes.js';
import { findingRoutes } from './investigations/findings.js';
import { imageUploadRoute } from './investigations/imageUpload.js';
import { observationRoutes } from './investigations/observations.js';
import { reportRoute } from './investigations/reports.js';
import { investigationRoutes } from './investigations/routes.js';
import { tagRoutes } from './investigations/tags.js';

export const routes: Route[] = [
  healthRoute,
  ...accountRoutes,
  ...investigationRoutes,
  ...tagRoutes,
  ...observationRoutes,
  ...findingRoutes,
  reportRoute,
  imageUploadRoute,
  ...imageRoutes,
  ...analysisRoutes,
  ...storeRoutes,
  ...geologyRoutes,
  ...challengeRoutes,
];
