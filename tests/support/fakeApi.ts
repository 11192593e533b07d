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

/** Returns a 200 body or a FakeResponse. */
type RouteHandler = (request: FakeRequest) => unknown;

/** Keyed by a pattern such as "GET /images/:storageKey". */
export type Routes = Record<string, RouteHandler>;

/** Calls `commitRequest` to let the request take effect, and returns or throws the response. */
type Interceptor = (commitRequest: () => unknown, request: FakeRequest) => unknown;

export function createErrorResponse(status: number, code: string, retryAfterSeconds = 0) {
  return new FakeResponse(
    status,
    { code, message: code },
    { 'retry-after': String(retryAfterSeconds) },
  );
}

export function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** An interceptor: the request takes effect, and its response never arrives. */
export function loseResponse(commitRequest: () => unknown) {
  commitRequest();
  throwNetworkError();
}

/** Returns an interceptor: the request takes effect at once, and its response waits for `delivery`. */
export function delayResponse(delivery: Promise<void>): Interceptor {
  return (commitRequest) => {
    const response = commitRequest();
    return delivery.then(() => response);
  };
}

/** A handler that never responds, so that the request times out. */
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
export function installFakeApi(routes: Routes) {
  let interceptors: [pattern: string, interceptor: Interceptor][] = [];
  const requests: FakeRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    if (!fakeApi.isReachable) throwNetworkError();
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const [pattern, handler] = Object.entries(routes).find(([key]) => matchRoute(key, route)) ?? [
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

    /** Copies a JSON body, so that a delayed response does not show later changes. */
    function commitRequest() {
      const result = handler(request);
      return result instanceof FakeResponse ? result : JSON.parse(JSON.stringify(result));
    }
    const interceptor = interceptors.find(([key]) => matchRoute(key, route))?.[1] ?? commitRequest;
    const result = await applyTimeout(interceptor(commitRequest, request), config.timeout);
    const response = result instanceof FakeResponse ? result : new FakeResponse(200, result);
    return { ...response, statusText: '', config };
  };

  const fakeApi = {
    isReachable: true,
    interceptRoute(pattern: string, interceptor: Interceptor) {
      interceptors.unshift([pattern, interceptor]);
    },
    interceptRouteOnce(pattern: string, interceptor: Interceptor) {
      fakeApi.interceptRoute(pattern, (...parameters) => {
        fakeApi.restoreRoute(pattern);
        return interceptor(...parameters);
      });
    },
    /** Responds in place of the server, which does not see the request. */
    setHandler(pattern: string, handler: RouteHandler) {
      fakeApi.interceptRoute(pattern, (_commitRequest, request) => handler(request));
    },
    restoreRoute(pattern: string) {
      interceptors = interceptors.filter(([key]) => key !== pattern);
    },
    listRequests: (pattern = '.*') => requests.filter(({ route }) => matchRoute(pattern, route)),
  };
  return fakeApi;
}
