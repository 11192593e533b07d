import type { RequestListener } from 'node:http';
import type { Logger } from 'pino';
import { requireMigratedDatabase } from './database/migrate.js';
import type { Dependencies } from './dependencies.js';
import { startHttpServer } from './http/httpServer.js';
import { startMaintenanceTimers } from './jobs/maintenance.js';
import { startWorkers } from './jobs/worker.js';

interface RunningServer {
  port: number;
  logger: Logger;
  /** Waits for the requests and jobs in progress, then closes the database pool. */
  stopServer: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, pool, logger } = dependencies;
  await requireMigratedDatabase(pool);
  const { port, drainConnections } = await startHttpServer(app, config.port);
  const stopWorkers = await startWorkers(dependencies);
  const stopMaintenanceTimers = startMaintenanceTimers(dependencies);
  logger.info({ port }, 'server listening');

  async function stopServer(): Promise<void> {
    const completions = [
      drainConnections(config.analysisTimeoutMs),
      stopWorkers(),
      stopMaintenanceTimers(),
    ];
    logger.info('server draining');
    await Promise.all(completions);
    await pool.end();
  }

  return { port, logger, stopServer };
}

/**
 * Keeps the process running until a signal. The first SIGTERM or SIGINT drains it, and a second
 * ends it at once.
 */
export function stopOnSignals({ logger, stopServer }: RunningServer): void {
  function handleSignal(): void {
    process.off('SIGTERM', handleSignal).off('SIGINT', handleSignal);
    stopServer().catch((error: unknown) => {
      logger.fatal({ error }, 'drain failed');
      process.exit(1);
    });
  }
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
  // graphile-worker does not await the query that releases a job, which rejects in an outage.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'unhandled rejection'));
}
