import type pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from './config/settings';
import type { Database } from './db/database';
import { pooledDatabase, runTransaction } from './db/pool';
import type { FileStore } from './files/file-store';
import type { ReplyShapes } from './http/openapi';
import type { Live } from './live/announcer';
import type { Mailer } from './mail/mailer';

/** All that a service may touch. */
export interface Context {
  db: Database;
  now: () => Date;
  log: Logger;
  settings: Settings;
  mailer: Mailer;
  files: FileStore;
  live: Live;
  /** For the OpenAPI document. Only a built server has them. */
  replyShapes?: ReplyShapes;
  /**
   * Runs `work` with a context whose statements commit together, and whose announcements wait for that
   * commit. Inside a transaction it joins the open one.
   */
  transaction<Result>(work: (tx: Context) => Promise<Result>): Promise<Result>;
}

export function createContext(pool: pg.Pool, parts: Omit<Context, 'db' | 'transaction'>): Context {
  async function transaction<Result>(work: (tx: Context) => Promise<Result>): Promise<Result> {
    const held: (() => void)[] = [];
    const hold =
      <Args extends unknown[]>(announce: (...args: Args) => void) =>
      (...args: Args): void => {
        held.push(() => announce(...args));
      };
    const live: Live = {
      changed: hold(parts.live.changed),
      alerted: hold(parts.live.alerted),
      accessChanged: hold(parts.live.accessChanged),
    };
    const result = await runTransaction(pool, (db) => {
      const tx: Context = { ...parts, db, live, transaction: (inner) => inner(tx) };
      return work(tx);
    });
    for (const announce of held) announce();
    return result;
  }

  return { ...parts, db: pooledDatabase(pool), transaction };
}
