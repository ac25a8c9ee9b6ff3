import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { lastingDatabase, scratchDatabase } from './database';

afterEach(() => vi.unstubAllEnvs());

async function run(url: string, sql: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

async function namedScratch() {
  const database = await scratchDatabase('test');
  onTestFinished(() => database.drop());
  return { database, name: new URL(database.url).pathname.slice(1) };
}

const makeTable = (table: string) => async (url: string) => void (await run(url, `create table ${table} ()`));

async function tablesIn(url: string) {
  const rows = await run(url, `select tablename from pg_tables where schemaname = 'public' order by 1`);
  return rows.map(({ tablename }) => tablename);
}

test('a first start that is cut short is begun afresh, and a finished one is kept until a reset', async () => {
  const { database, name } = await namedScratch();
  await database.drop();
  const cutShort = (url: string) => makeTable('half')(url).then(() => Promise.reject(new Error('Cut short')));

  await expect(lastingDatabase(name, cutShort)).rejects.toThrow('Cut short');
  expect(await tablesIn(await lastingDatabase(name, makeTable('first')))).toEqual(['first']);

  await expect(lastingDatabase(name, cutShort)).rejects.toThrow('Cut short');
  expect(await tablesIn(await lastingDatabase(name, makeTable('later')))).toEqual(['first', 'half', 'later']);

  expect(await tablesIn(await lastingDatabase(name, makeTable('anew'), { reset: true }))).toEqual(['anew']);
});

test.each([false, true])(
  'a database without our mark is refused and left alone (reset: %s)',
  async (reset) => {
    const { database, name } = await namedScratch();
    await run(database.url, `comment on database ${name} is null`);

    await expect(lastingDatabase(name, makeTable('demo'), { reset })).rejects.toThrow(
      'was not made by this command',
    );
    expect(await tablesIn(database.url)).toEqual([]);
  },
);

test('a PostgreSQL that turns us away is explained in one line, without the password', async () => {
  const database = await scratchDatabase('test');
  await database.drop();
  vi.stubEnv('DATABASE_URL', Object.assign(new URL(database.url), { password: 'not-the-password' }).href);

  const { message } = await scratchDatabase('test').catch((error) => error);
  expect(message).toMatch(/^Cannot use PostgreSQL at .* set DATABASE_URL .*$/);
  expect(message).not.toContain('not-the-password');
});
