import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

/** Listens on a free loopback port, and returns "<address>:<port>". */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function startLoopbackServer(app: RequestListener) {
  // With no keep-alive timeout, a client never reuses a socket that the server is closing.
  const server = createServer({ keepAliveTimeout: 0 }, app);
  return {
    url: `http://${await listenOnLoopback(server)}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
