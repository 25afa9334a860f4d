import { pino, type DestinationStream, type Logger } from 'pino';

/** An allow-list, because a driver error also carries row values (`detail`) and connection data. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, message: error.message, code: error.code, stack: error.stack };
}

/** Log identifiers and counts only: never a token, a request body or a coordinate. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
