import { pino, type Logger } from 'pino';
import { readSettings } from '../../backend/src/config/settings';
import { startServer } from '../../backend/src/start';
import type { Environment } from '../server-settings';
import { Client } from './client';
import { StoryClock } from './clock';
import { foundCompany, type Company, type CompanyDetails, type Stage } from './company';
import { makeSurroundings, type Surroundings } from './surroundings';

interface TestServerOptions {
  env?: Environment;
  /** Off unless asked for: a test calls a job's `run` at the moment that its story needs. */
  runJobs?: boolean;
  consoleDir?: string;
  log?: Logger;
}

export interface TestServer extends Stage, Omit<Surroundings, 'clearAway'> {
  /** Someone who is not signed in. */
  stranger: Client;
  company(details?: CompanyDetails): Promise<Company>;
  stop(): Promise<void>;
}

/** The real server in this process, on a scratch database, with a clock that the test moves. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { runJobs = false, consoleDir, log = pino({ level: 'error' }) } = options;
  const { clearAway, ...surroundings } = await makeSurroundings('test');
  const env = { ...surroundings.env, DATABASE_POOL_SIZE: '6', ...options.env };
  const clock = new StoryClock();
  try {
    const server = await startServer({
      settings: readSettings(env),
      now: clock.now,
      log,
      runJobs,
      consoleDir,
    });
    const stage = { url: server.url, ctx: server.ctx, clock };
    return {
      ...surroundings,
      ...stage,
      env,
      stranger: new Client(server.url),
      company: (details) => foundCompany(stage, details),
      stop: () => server.stop().finally(clearAway),
    };
  } catch (error) {
    await clearAway();
    throw error;
  }
}
