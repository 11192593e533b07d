import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.js';
import { startMaintenanceTimers } from './jobs/maintenanceTimers.js';
import { startWorker } from './jobs/worker.js';

export interface RunningServer {
  port: number;
  /** Waits for the requests and jobs in progress, then closes the database pool. */
  stopServer: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const httpServer = createServer(app).listen(dependencies.config.port);
  await once(httpServer, 'listening');
  const worker = await startWorker(dependencies);
  const stopMaintenanceTimers = startMaintenanceTimers(dependencies);

  const { port } = httpServer.address() as AddressInfo;
  dependencies.logger.info({ port }, 'server listening');

  async function stopServer(): Promise<void> {
    httpServer.close();
    await Promise.all([once(httpServer, 'close'), worker.stop(), stopMaintenanceTimers()]);
    await dependencies.pool.end();
  }

  return { port, stopServer };
}

/** Drains on the first SIGTERM or SIGINT. A second signal ends the process at once. */
export function stopOnSignals(server: RunningServer): void {
  function handleSignal(): void {
    process.off('SIGTERM', handleSignal).off('SIGINT', handleSignal);
    void server.stopServer();
  }
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
}
