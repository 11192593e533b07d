import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** Such as "POST /investigations/<id>/submit". */
  route: string;
  params: Record<string, string>;
  query: Record<string, any>;
  headers: Record<string, any>;
  body: any;
}

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly data?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

type RouteHandler = (request: FakeRequest) => unknown;

export function createErrorResponse(status: number, code: string) {
  return new FakeResponse(status, { code, message: code });
}

export function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A handler that never answers, so that the request times out. */
export function hangRequest() {
  return new Promise<never>(() => {});
}

function matchRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(route);
}

function applyTimeout(response: unknown, timeoutMs?: number) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AxiosError('timeout', 'ECONNABORTED')), timeoutMs);
    Promise.resolve(response)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Replaces the network of every axios client that is created afterwards. */
export function installFakeApi() {
  const handlers = new Map<string, RouteHandler>();
  const requests: FakeRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    if (!fakeApi.isReachable) throwNetworkError();
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const [pattern, handler] = [...handlers].find(([key]) => matchRoute(key, route)) ?? [
      route,
      () => createErrorResponse(404, 'not_found'),
    ];
    const request = {
      route,
      params: { ...matchRoute(pattern, route)?.groups },
      query: config.params ?? {},
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const result = await applyTimeout(handler(request), config.timeout);
    const response = result instanceof FakeResponse ? result : new FakeResponse(200, result);
    return { ...response, statusText: '', config };
  };

  const fakeApi = {
    isReachable: true,
    /** `handler` returns a 200 body or a FakeResponse. `pattern` is like "GET /images/:key". */
    setHandler(pattern: string, handler: RouteHandler) {
      handlers.set(pattern, handler);
    },
    listRequests: (pattern = '.*') => requests.filter(({ route }) => matchRoute(pattern, route)),
  };
  return fakeApi;
}
