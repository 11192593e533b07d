import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps only an allowlist: pg and HTTP client errors attach row values, headers and bodies. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

/** Log errors under the `error` key, which is the one that is serialized safely. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ errorKey: 'error', serializers: { error: serializeError } }, destination);
}
