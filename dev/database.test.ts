import pg from 'pg';
import { afterEach, expect, test, vi } from 'vitest';
import { ownDatabase, scratchDatabase } from './database';

afterEach(() => vi.unstubAllEnvs());

test('a database of ours is found again, and one without our mark is refused', async () => {
  const database = await scratchDatabase('test');
  const name = new URL(database.url).pathname.slice(1);
  const client = new pg.Client(database.url);
  try {
    expect((await ownDatabase(name)).url).toBe(database.url);

    await client.connect();
    await client.query(`comment on database ${name} is null`);
    await expect(ownDatabase(name)).rejects.toThrow('exists and was not made by this command');
  } finally {
    await client.end();
    await database.drop();
  }
});

test('a PostgreSQL that turns us away is explained in one line, without the password', async () => {
  const database = await scratchDatabase('test');
  await database.drop();
  vi.stubEnv('DATABASE_URL', Object.assign(new URL(database.url), { password: 'not-the-password' }).href);

  const { message } = await scratchDatabase('test').catch((error) => error);
  expect(message).toMatch(/^Cannot use PostgreSQL at .* set DATABASE_URL .*$/);
  expect(message).not.toContain('not-the-password');
});
