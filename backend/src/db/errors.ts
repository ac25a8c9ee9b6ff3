import pg from 'pg';

/** No connection could be had, or it broke under a statement. */
export class ConnectionError extends Error {}

/** Lost connections, deadlocks, exhausted resources, shutdowns, I/O faults and a standby that cannot write. */
const PASSING_STATES = /^(08(?!P01)|40|53|55P03|57|58|25006|25P03)/;

/** Whether the same request may well succeed in a moment. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof pg.DatabaseError && PASSING_STATES.test(error.code ?? ''))
  );
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
