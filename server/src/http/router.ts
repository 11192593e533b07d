import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { Route } from './route.js';

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const { contract, handleRequest } of routes) {
    router[contract.method](contract.path, async (request, response) => {
      // The app has its own per-account cache; an HTTP cache would keep data after sign-out.
      response.set('Cache-Control', 'no-store');
      const result = await handleRequest(request, response, dependencies);
      if (!contract.response) response.status(204).end();
      else if (!Buffer.isBuffer(result)) response.json(result);
      else response.type(contract.responseContentType ?? 'json').send(result);
    });
  }
  return router;
}
