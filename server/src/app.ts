import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { authenticateRequest } from './accounts/sessions.js';
import type { Dependencies } from './dependencies.js';
import { checkContentLength } from './http/bodyLimits.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRouter } from './http/route.js';
import { createRequestLogger } from './logger.js';
import { routes } from './routes.js';

/** A low level trades a little size for time. Each chunk is a round trip to the thread pool. */
export const GZIP_OPTIONS = { level: 2, chunkSize: 128 * 1024 };

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(compression(GZIP_OPTIONS));
  app.use(checkContentLength);
  app.use(
    createRouter(routes, {
      dependencies,
      authenticateRequest: (header) => authenticateRequest(dependencies, header),
    }),
  );
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
