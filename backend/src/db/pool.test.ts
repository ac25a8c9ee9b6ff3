import { expect, onTestFinished, test } from 'vitest';
import { postgresUrl } from '../../../dev/settings';
import { createLog } from '../config/log';
import { createPool, pooledDatabase } from './pool';

test('options in DATABASE_URL are kept, and times are still read rightly', async () => {
  const url = postgresUrl();
  url.searchParams.set('options', '-c lock_timeout=7s -c datestyle=SQL,DMY');
  const pool = createPool(url.href, 1, createLog());
  onTestFinished(() => pool.end());
  expect(
    await pooledDatabase(pool).one(
      `select current_setting('lock_timeout') as wait, timestamptz '2027-03-01T09:00Z' as at`,
    ),
  ).toEqual({ wait: '7s', at: '2027-03-01T09:00:00.000Z' });
});
