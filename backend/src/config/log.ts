import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { ConnectionError } from '../db/errors';

/** Connections, sign-in, deadlocks, rights and missing tables, resources, shutdowns and disks. */
const STATES_OF_THE_SERVER = /^(08|25|28|3D|40|42|53|55|57|58)/;
/** nodemailer's codes for a server that could not be reached, trusted or signed in to. */
const MAIL_SETUP_CODES = /^E(SOCKET|DNS|TIMEDOUT|TLS|AUTH|NOAUTH)$/;

/** Any other message may quote the value that it choked on, which may be someone's words or whereabouts. */
function isAboutInfrastructure(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof pg.DatabaseError) return STATES_OF_THE_SERVER.test(code);
  // A mail server that refuses the sender has yet to hear of the recipient or the words.
  if ('command' in error && error.command === 'MAIL FROM') return true;
  return error instanceof ConnectionError || 'syscall' in error || MAIL_SETUP_CODES.test(code);
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    ...(isAboutInfrastructure(error) && { message: error.message }),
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
