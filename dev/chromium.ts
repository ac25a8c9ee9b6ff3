import which from 'which';
import { SetupProblem } from './settings';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser that tests, screenshots and the benchmark drive. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const command of CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMANDS) {
    const found = which.sync(command, { nothrow: true });
    if (found) return found;
  }
  throw new SetupProblem('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.');
}
