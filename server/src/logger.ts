import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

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
