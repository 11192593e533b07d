import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ConfigurationError } from '../config.js';

/** Exceeds the 60 s idle timeout of common proxies, so that they never reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface HttpServer {
  port: number;
  /** Stops listening and answers the requests in progress, for at most `timeoutMs`. */
  drainConnections: (timeoutMs: number) => Promise<void>;
}

export async function startHttpServer(app: RequestListener, port: number): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    throw new ConfigurationError(
      `Cannot listen on port ${port} (${String(error)}): set PORT to a free port.`,
      { cause: error },
    );
  }

  async function drainConnections(timeoutMs: number): Promise<void> {
    // close() ends only the connections that are idle now; the others would keep serving.
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, drainConnections };
}
