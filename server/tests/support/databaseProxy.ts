import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from './loopback.js';

/** Starts a TCP proxy to `databaseUrl`, which lets one test simulate an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname).setNoDelay();
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  onTestFinished(() => void proxy.close());

  const url = new URL(databaseUrl);
  url.host = await listenOnLoopback(proxy);
  const destroySocket = (socket: Socket) => socket.destroy();
  return {
    url: url.href,
    startOutage() {
      proxy.on('connection', destroySocket);
      sockets.forEach(destroySocket);
    },
    endOutage: () => proxy.off('connection', destroySocket),
  };
}
