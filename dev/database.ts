import { createHash, randomBytes } from 'node:crypto';
import pg from 'pg';
import { postgresUrl, SetupProblem } from './settings';

/** The comment by which we know a database as ours, and so as safe to seed or drop. */
const OUR_MARK = 'Made by Shiftlark for development or tests';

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

function urlOf(name: string): string {
  return Object.assign(postgresUrl(), { pathname: `/${name}` }).href;
}

/** It refuses a database that is anyone else's. */
function existsAsOurs(name: string): Promise<boolean> {
  return onServer(async (client) => {
    const { rows } = await client.query<{ mark: string | null }>(
      `select shobj_description(oid, 'pg_database') as mark from pg_database where datname = $1`,
      [name],
    );
    if (rows[0] && rows[0].mark !== OUR_MARK) {
      throw new SetupProblem(
        `The database ${name} exists and was not made by this command. Set DEV_DATABASE to another name.`,
      );
    }
    return rows.length > 0;
  });
}

function create(name: string): Promise<void> {
  const identifier = pg.escapeIdentifier(name);
  return onServer(async (client) => {
    await client.query(`create database ${identifier} template template0 encoding 'UTF8'`);
    await client.query(`comment on database ${identifier} is ${pg.escapeLiteral(OUR_MARK)}`);
  });
}

async function drop(name: string): Promise<void> {
  await onServer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

/**
 * Finds the database that an earlier run made, or makes it, and gives its address once `prepare` has run on it.
 * A new one gets its name only then, so that a run which is cut short leaves nothing half made under that name.
 */
export async function lastingDatabase(
  name: string,
  prepare: (url: string) => Promise<void>,
  { reset = false } = {},
): Promise<string> {
  if (reset && (await existsAsOurs(name))) await drop(name);
  if (await existsAsOurs(name)) {
    await prepare(urlOf(name));
    return urlOf(name);
  }

  const draft = `shiftlark_draft_${createHash('sha256').update(name).digest('hex').slice(0, 12)}`;
  await drop(draft);
  await create(draft);
  await prepare(urlOf(draft));
  await onServer((client) => client.query(`alter database ${draft} rename to ${pg.escapeIdentifier(name)}`));
  return urlOf(name);
}

/** A new, empty database with a name that no other run has. */
export async function scratchDatabase(purpose: string): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `shiftlark_${purpose}_${randomBytes(6).toString('hex')}`;
  await create(name);
  return { url: urlOf(name), drop: () => drop(name) };
}
