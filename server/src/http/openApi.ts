import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { errorBodySchema } from './httpError.js';
import type { Route } from './route.js';

function buildErrorResponses({ contract, requiresSession }: Route): ZodOpenApiResponsesObject {
  const descriptions = {
    ...((contract.params ?? contract.query ?? contract.body) && { 400: '`invalid_request`' }),
    ...(requiresSession && { 401: '`unauthorized`, `account_deleted`' }),
    ...(contract.params && { 404: '`not_found`' }),
    ...(contract.method !== 'get' && { 429: '`rate_limited`' }),
    ...contract.errors,
  };
  return Object.fromEntries(
    Object.entries(descriptions).map(([status, description]) => {
      const schema = contract.errorSchemas?.[Number(status)] ?? errorBodySchema;
      return [status, { description, content: { 'application/json': { schema } } }];
    }),
  );
}

function buildSuccessResponse({ contract }: Route): ZodOpenApiResponsesObject {
  if (!contract.response) return { 204: { description: 'No content' } };
  const contentType = contract.responseContentType ?? 'application/json';
  return { 200: { description: 'OK', content: { [contentType]: { schema: contract.response } } } };
}

function buildOperation(route: Route): ZodOpenApiOperationObject {
  const { operationId, summary, params, query, body, bodyContentType } = route.contract;
  return {
    operationId,
    summary,
    security: route.requiresSession ? [{ sessionToken: [] }] : [],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && {
      required: true,
      content: { [bodyContentType ?? 'application/json']: { schema: body } },
    },
    responses: { ...buildSuccessResponse(route), ...buildErrorResponses(route) },
  };
}

export function buildOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.contract.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.contract.method]: buildOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Handlens API', version: '2.0.0' },
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
