import { promisify } from 'node:util';
import express, { Router, type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from './httpError.js';
import { readMultipartBody } from './multipart.js';

const parseJsonBody = promisify(express.json({ limit: '100kb' }));

/** The schemas validate the request, type the handler and produce openapi.json. */
interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  bodyContentType?: 'multipart/form-data';
  /** Omitted for a 204 response. */
  response?: z.ZodType<Result>;
  responseContentType?: 'image/jpeg';
  /** Descriptions of the route's own rejections, by status. */
  errors?: Record<number, string>;
  /** Schemas of the rejections whose body has more than `code` and `message`, by status. */
  errorSchemas?: Record<number, z.ZodType>;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  ipAddress: string | undefined;
}

type RouteHandler<Input, Result> = (
  input: Input,
  dependencies: Dependencies,
) => Promise<NoInfer<Result>> | NoInfer<Result>;

export interface Session {
  userId: string;
  tokenHash: Buffer;
}

/** What createApp hands to every route. */
interface RouteContext {
  dependencies: Dependencies;
  authenticateRequest: (authorizationHeader: string | undefined) => Promise<Session>;
}

export interface Route {
  contract: RouteContract;
  requiresSession: boolean;
  handleRequest: (request: Request, response: Response, context: RouteContext) => Promise<unknown>;
}

function parseInput<Value>(schema: z.ZodType<Value> | undefined, value: unknown): Value {
  // Value defaults to undefined when the contract has no schema for this input.
  if (!schema) return undefined as Value;
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const issueMessages = parsed.error.issues.map(
    (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`,
  );
  throw new HttpError(400, 'invalid_request', issueMessages.join('; '));
}

async function readRouteInput<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
  response: Response,
): Promise<RouteInput<Params, Query, Body>> {
  await parseJsonBody(request, response);
  return {
    params: parseInput<Params>(contract.params, request.params),
    query: parseInput<Query>(contract.query, request.query),
    body: parseInput(contract.body, request.body),
    ipAddress: request.ip,
  };
}

/** Defines a route that needs a bearer token, which is checked before the body is read. */
export function defineRoute<Params = undefined, Query = undefined, Body = undefined, Result = void>(
  contract: RouteContract<Params, Query, Body, Result>,
  handler: RouteHandler<RouteInput<Params, Query, Body> & Session, Result>,
): Route {
  return {
    contract,
    requiresSession: true,
    async handleRequest(request, response, { dependencies, authenticateRequest }) {
      const session = await authenticateRequest(request.headers.authorization);
      const input = await readRouteInput(contract, request, response);
      return handler({ ...input, ...session }, dependencies);
    },
  };
}

/** Like defineRoute, for a multipart body, which stays unread until the handler calls `readBody`. */
export function defineUploadRoute<Params, Body, Result>(
  contract: RouteContract<Params, undefined, Body, Result>,
  handler: RouteHandler<{ params: Params; readBody: () => Promise<Body> } & Session, Result>,
): Route {
  return {
    contract: { ...contract, bodyContentType: 'multipart/form-data' },
    requiresSession: true,
    async handleRequest(request, response, { dependencies, authenticateRequest }) {
      async function readBody(): Promise<Body> {
        return parseInput(contract.body, await readMultipartBody(request, response));
      }
      const session = await authenticateRequest(request.headers.authorization);
      const params = parseInput<Params>(contract.params, request.params);
      return handler({ params, readBody, ...session }, dependencies);
    },
  };
}

export function definePublicRoute<
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(
  contract: RouteContract<Params, Query, Body, Result>,
  handler: RouteHandler<RouteInput<Params, Query, Body>, Result>,
): Route {
  return {
    contract,
    requiresSession: false,
    async handleRequest(request, response, { dependencies }) {
      return handler(await readRouteInput(contract, request, response), dependencies);
    },
  };
}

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
