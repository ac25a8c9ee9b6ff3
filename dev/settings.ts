import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { config } from 'dotenv';

export const REPOSITORY = fileURLToPath(new URL('..', import.meta.url));
export const LOOPBACK = '127.0.0.1';

config({ path: `${REPOSITORY}.env`, quiet: true });

/** A reason to stop that one line explains, with what to do about it. */
export class SetupProblem extends Error {}

/** The PostgreSQL server that development, tests and the benchmark make their own databases on. */
export function postgresUrl(): URL {
  const { DATABASE_URL, PGUSER = userInfo().username, PGPORT = '5432' } = process.env;
  const address = DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@${LOOPBACK}:${PGPORT}/postgres`;
  if (!/^postgres(ql)?:\/\//.test(address) || !URL.canParse(address)) {
    throw new SetupProblem('DATABASE_URL must look like postgres://user:password@localhost:5432/postgres.');
  }
  return new URL(address);
}
