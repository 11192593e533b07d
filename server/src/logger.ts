import type { RequestHandler } from 'express';
import { Logger as WorkerLogger } from 'graphile-worker';
import pg from 'pg';
import {
  pino,
  type DestinationStream,
  type Logger,
  type SerializedRequest,
  type SerializedResponse,
} from 'pino';
import { pinoHttp } from 'pino-http';

const DATA_EXCEPTION_CLASS = '22';

/** PostgreSQL quotes the rejected value in the message of a data exception. */
function redactMessage(error: Error): string {
  const quotesValue =
    error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
  return quotesValue ? `data exception in ${error.routine}` : error.message;
}

/** Keeps only an allowlist: pg and HTTP client errors attach row values, headers and bodies. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const message = redactMessage(error);
  return {
    type: error.constructor.name,
    message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, () => message),
  };
}

/** Log errors under the `error` key, which is the one that is serialized safely. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ errorKey: 'error', serializers: { error: serializeError } }, destination);
}

/** Omits headers and query strings, which hold tokens and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: SerializedRequest) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
}

/** graphile-worker logs every job, so only its errors are kept above the debug level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}
