import { Router } from 'express';
import type { Route, RouteContext } from './route.js';

export function createRouter(routes: Route[], context: RouteContext): Router {
  const router = Router();
  for (const { contract, handleRequest } of routes) {
    router[contract.method](contract.path, async (request, response) => {
      // The app has its own per-account cache; an HTTP cache would keep data after sign-out.
      response.set('Cache-Control', 'no-store');
      const result = await handleRequest(request, response, context);
      if (!contract.response) response.status(204).end();
      else if (contract.responseContentType)
        response.type(contract.responseContentType).send(result);
      else response.json(result);
    });
  }
  return router;
}
