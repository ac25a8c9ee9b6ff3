import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Says what failed and where, and leaves out the message: PostgreSQL, mail servers and parsers all quote
 * the values that they were given, which may be someone's words or whereabouts.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    ...('code' in error && { code: error.code }),
    ...('syscall' in error && { syscall: error.syscall }),
    ...('responseCode' in error && { responseCode: error.responseCode }),
    ...(error instanceof pg.DatabaseError && {
      table: error.table,
      column: error.column,
      constraint: error.constraint,
      routine: error.routine,
    }),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    ...(error.cause !== undefined && { cause: describeError(error.cause) }),
  };
}

/** JSON lines. Log a failure as `{ err }`. */
export function createLog(destination?: DestinationStream, level = 'info'): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError },
      hooks: {
        // Given an error and no words, pino would use the error's message.
        logMethod([entry, words = '', ...values], write) {
          if (typeof entry === 'string') write.call(this, entry);
          else write.call(this, entry, words, ...values);
        },
      },
    },
    destination,
  );
}
