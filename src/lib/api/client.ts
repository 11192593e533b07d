import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { ApiError, AppError, type AppErrorCode } from '../appError';
import { parseErrorCode } from '../errorMessages';

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  code: z.string().transform(parseErrorCode),
  message: z.string(),
});

export interface ApiClient {
  /** Resolves for a status below 400. Rejects with an ApiError or as "unreachable". */
  sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>>;
  requestJson<Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig): Promise<Body>;
}

interface ApiSession {
  sessionToken: string;
  /** Aborts every request, so that no response is stored after sign-out. */
  signal?: AbortSignal;
  onUnauthorized: (errorCode: AppErrorCode) => void;
}

export function parseResponseBody<Body>(schema: z.ZodType<Body>, data: unknown): Body {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  throw new AppError('unreachable', 'The response body failed validation.', {
    cause: parsed.error,
  });
}

/** Omits each item that does not match `schema`, so that it blocks no other. */
export function parseItems<Item>(schema: z.ZodType<Item>, items: unknown[]): Item[] {
  return items.flatMap((item, index) => {
    const { data, error } = schema.safeParse(item);
    if (error) console.info(`List item ${index} failed validation: ${z.prettifyError(error)}`);
    return error ? [] : [data];
  });
}

/** `receivedCount` includes the items that `parseItems` omits. Rejects if it omits them all. */
export async function requestList<Item>(
  api: ApiClient,
  itemSchema: z.ZodType<Item>,
  config: AxiosRequestConfig,
): Promise<{ items: Item[]; receivedCount: number }> {
  const receivedItems = await api.requestJson(z.array(z.unknown()), config);
  const items = parseItems(itemSchema, receivedItems);
  if (items.length === 0 && receivedItems.length > 0) {
    throw new AppError('unexpected', `Every item from ${config.url} failed validation.`);
  }
  return { items, receivedCount: receivedItems.length };
}

/** A response without the API's error body comes from a proxy or a captive portal. */
function createResponseError({ status, data, headers }: AxiosResponse<unknown>): AppError {
  const body = errorBodySchema.safeParse(data).data;
  if (!body) return new AppError('unreachable', `Status ${status} came without an API error body.`);
  const retryAfterMs = Number(headers['retry-after']) * 1000 || 0;
  return new ApiError(body.code, body.message, status, data, retryAfterMs);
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
      throw new AppError('unreachable', `No response from ${config.url}: ${String(cause)}`);
    });
    if (response.status < 400) return response;
    const error = createResponseError(response);
    if (error instanceof ApiError && error.status === 401) session?.onUnauthorized(error.code);
    throw error;
  }

  return {
    sendRequest,
    requestJson: async (schema, config) =>
      parseResponseBody(schema, (await sendRequest(config)).data),
  };
}
