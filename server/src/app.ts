import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { checkContentLength } from './http/bodyLimits.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

/** Takes a third to two thirds of the default level's time, for replies up to 5% larger. */
export const GZIP_LEVEL = 4;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(compression({ level: GZIP_LEVEL }));
  app.use(checkContentLength);
  app.use(createRouter(routes, dependencies));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
