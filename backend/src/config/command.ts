import dotenv from 'dotenv';
import { ApiError } from '../http/errors';
import { StartupError } from './startup-error';

/** Runs an entry point. A failure that the operator can put right ends it with one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  // Nothing should depend on the machine's zone, and in UTC no hour is skipped or repeated.
  process.env.TZ = 'UTC';
  dotenv.config({ quiet: true });
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError || error instanceof ApiError)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}
