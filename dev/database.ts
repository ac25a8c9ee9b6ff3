import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { postgresUrl, SetupProblem } from './settings';

/** The comment by which we know a database as ours, and so as safe to seed or drop. */
const OUR_MARK = 'Made by Shiftlark for development or tests';

interface OwnDatabase {
  url: string;
  drop(): Promise<void>;
}

async function onServer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const server = postgresUrl();
  const client = new pg.Client({ connectionString: server.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    if (error instanceof SetupProblem) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupProblem(
      `Cannot use PostgreSQL at ${server.host} (${message || code}). Start it, and set DATABASE_URL to ` +
        'postgres://user:password@host:5432/postgres with a user who may create databases.',
    );
  } finally {
    await client.end();
  }
}

/** Makes the database, or finds the one that an earlier run made. It refuses anyone else's. */
export async function ownDatabase(name: string): Promise<OwnDatabase> {
  const identifier = pg.escapeIdentifier(name);
  await onServer(async (client) => {
    const { rows } = await client.query<{ mark: string | null }>(
      `select shobj_description(oid, 'pg_database') as mark from pg_database where datname = $1`,
      [name],
    );
    if (rows[0]?.mark === OUR_MARK) return;
    if (rows[0]) {
      throw new SetupProblem(
        `The database ${name} exists and was not made by this command. Set DEV_DATABASE to another name.`,
      );
    }
    await client.query(`create database ${identifier} template template0 encoding 'UTF8'`);
    await client.query(`comment on database ${identifier} is ${pg.escapeLiteral(OUR_MARK)}`);
  });
  const url = postgresUrl();
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: async () =>
      void (await onServer((client) => client.query(`drop database ${identifier} with (force)`))),
  };
}

/** A new, empty database with a name that no other run has. */
export function scratchDatabase(purpose: string): Promise<OwnDatabase> {
  return ownDatabase(`shiftlark_${purpose}_${randomBytes(6).toString('hex')}`);
}
