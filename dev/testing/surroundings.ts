import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { scratchDatabase } from '../database';
import { startInbox, type Inbox } from '../mail/inbox';
import { loopbackEnvironment, type Environment } from '../server-settings';

/** All that a server needs around it, new and empty: a database, a mail inbox and a folder for files. */
export interface Surroundings {
  databaseUrl: string;
  filesDir: string;
  inbox: Inbox;
  env: Environment;
  clearAway(): Promise<void>;
}

export async function makeSurroundings(purpose: string): Promise<Surroundings> {
  const database = await scratchDatabase(purpose);
  const filesDir = await mkdtemp(path.join(tmpdir(), 'shiftlark-files-'));
  const inbox = await startInbox();
  return {
    databaseUrl: database.url,
    filesDir,
    inbox,
    env: loopbackEnvironment({ databaseUrl: database.url, smtpUrl: inbox.smtpUrl, filesDir }),
    async clearAway() {
      await Promise.all([inbox.stop(), database.drop(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}
