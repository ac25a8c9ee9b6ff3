import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { pino } from 'pino';
import { reasonOf, StartupError } from './config/startup-error';
import { createPool } from './db/pool';
import { quietLogger } from './jobs/runner';

/** The same path from this file and from the bundle in dist/. */
const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const logger = pino({ enabled: false });
  const pool = createPool(databaseUrl, 2, logger);
  let client;
  try {
    client = await pool.connect();
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await runMigrations({ pgPool: pool, logger: quietLogger });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger,
    });
  } catch (cause) {
    throw new StartupError(
      client
        ? `The database at DATABASE_URL cannot be brought up to date (${reasonOf(cause)})`
        : `PostgreSQL cannot be reached at DATABASE_URL (${reasonOf(cause)}). Start it, or correct the setting`,
      { cause },
    );
  } finally {
    // Closing the connection frees the lock.
    client?.release(true);
    await pool.end();
  }
}
