import {type DestinationStream, type Logger, pino} from 'pino';

/** Errors of the database and of HTTP clients carry users' values in other fields. */
function describeError(error: Error): Record<string, unknown> {
  return {type: error.name, message: error.message, stack: error.stack};
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: describeError}}, destination);
}
