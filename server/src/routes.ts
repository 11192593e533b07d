import { accountRoutes } from './accounts/routes.js';
import { analysisRoutes } from './runs/routes.js';
import { challengeRoutes } from './challenges/routes.js';
import { storeRoutes } from './credits/routes.js';
import { geologyRoutes } from './geology/routes.js';
import { healthRoute } from './http/healthRoute.js';
import type { Route } from './http/route.js';
import { imageRoutes } from './images/routes.js';
import { imageUploadRoute } from './investigations/imageUpload.js';
import { observationRoutes } from './investigations/observationRoutes.js';
import { investigationRoutes } from './investigations/routes.js';

export const routes: Route[] = [
  healthRoute,
  ...accountRoutes,
  ...investigationRoutes,
  ...observationRoutes,
  imageUploadRoute,
  ...imageRoutes,
  ...analysisRoutes,
  ...storeRoutes,
  ...geologyRoutes,
  ...challengeRoutes,
];
