import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError, createResponseError, UnreachableError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClient {
  /** Resolves for a status below 400. Rejects with an ApiError or an UnreachableError. */
  sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>>;
  requestJson<Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig): Promise<Body>;
}

interface ApiSession {
  sessionToken: string;
  /** Aborts every request, so that no response is stored after sign-out. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

export function parseResponseBody<Body>(schema: z.ZodType<Body>, data: unknown): Body {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  throw new UnreachableError('The response body failed validation.', { cause: parsed.error });
}

export function createApiClient(apiUrl: string, session?: ApiSession): ApiClient {
  const http = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: session && { Authorization: `Bearer ${session.sessionToken}` },
    signal: session?.signal,
    validateStatus: null,
  });

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const response = await http.request<unknown>(config).catch((cause: unknown) => {
      throw new UnreachableError(`No response from ${config.url}: ${String(cause)}`);
    });
    if (response.status < 400) return response;
    const error = createResponseError(response);
    if (error instanceof ApiError && error.status === 401) session?.onUnauthorized?.();
    throw error;
  }

  return {
    sendRequest,
    requestJson: async (schema, config) =>
      parseResponseBody(schema, (await sendRequest(config)).data),
  };
}
