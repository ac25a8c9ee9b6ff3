/** `npm run dev`: the database, the demo company, the server, a mail inbox, the console and the app. */
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { StartupError } from '../backend/src/config/startup-error';
import { lastingDatabase } from './database';
import { DEMO_COMPANY_CODE, DEMO_LOGINS } from './demo/logins';
import { seedDemo } from './demo/seed';
import { QUIET_EXPO } from './expo';
import { startInbox } from './mail/inbox';
import { serveInbox } from './mail/inbox-site';
import { freePort } from './ports';
import { loopbackEnvironment, type Environment } from './server-settings';
import { LOOPBACK, REPOSITORY, SetupProblem } from './settings';

const { values: flags } = parseArgs({ options: { phone: { type: 'boolean' }, reset: { type: 'boolean' } } });
const { DEV_DATABASE = 'shiftlark_dev', DEV_HOST = LOOPBACK } = process.env;

async function answers(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(500, undefined, { ref: false });
}

function welcome(urls: Record<'app' | 'console' | 'inbox' | 'server', string>): string {
  return [
    '',
    'Shiftlark is running. Ctrl-C stops it.',
    '',
    `  App      ${urls.app}`,
    `  Console  ${urls.console}`,
    `  Mail     ${urls.inbox}`,
    `  Server   ${urls.server}`,
    '',
    `Sign in with company code ${DEMO_COMPANY_CODE} and one of these addresses. The code is printed here.`,
    '',
    ...DEMO_LOGINS.map(({ email, name, role }) => `  ${email.padEnd(26)} ${name}, ${role}`),
    '',
  ].join('\n');
}

async function develop(): Promise<void> {
  const ports = {
    server: await freePort('PORT', 4000, DEV_HOST),
    app: await freePort('APP_PORT', 8081, 'localhost'),
    console: await freePort('CONSOLE_PORT', 5173, LOOPBACK),
    inbox: await freePort('INBOX_PORT', 8025, LOOPBACK),
  };
  const onNetwork = flags.phone && DEV_HOST !== LOOPBACK;
  const urls = {
    server: `http://${DEV_HOST}:${ports.server}`,
    app: `http://${onNetwork ? DEV_HOST : 'localhost'}:${ports.app}`,
    console: `http://${LOOPBACK}:${ports.console}/console/`,
    inbox: `http://${LOOPBACK}:${ports.inbox}`,
  };
  const appOrigins = [urls.app, `http://${LOOPBACK}:${ports.app}`];

  const inbox = await startInbox(({ to, subject }) => console.log(`[mail] ${to}: ${subject}`));
  const stopInboxSite = await serveInbox(inbox, ports.inbox, appOrigins);
  const filesDir = path.join(REPOSITORY, '.data', DEV_DATABASE);
  const settingsFor = (databaseUrl: string): Environment =>
    loopbackEnvironment({ databaseUrl, smtpUrl: inbox.smtpUrl, filesDir });
  console.log(`Preparing the demo company in the database ${DEV_DATABASE}…`);
  const databaseUrl = await lastingDatabase(DEV_DATABASE, (url) => seedDemo(settingsFor(url)), flags);

  const expoProject = flags.phone ? 'dev/phone --dev-client' : 'dev --web';
  const commands: ConcurrentlyCommandInput[] = [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false dev/server.ts',
      env: {
        ...settingsFor(databaseUrl),
        HOST: DEV_HOST,
        PORT: ports.server,
        PUBLIC_URL: urls.server,
        CORS_ORIGINS: appOrigins.join(),
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      },
    },
    {
      name: 'console',
      command: `vite console --host ${LOOPBACK} --port ${ports.console} --strictPort --logLevel warn`,
      env: { SERVER_URL: urls.server },
    },
    {
      name: 'app',
      command: `expo start ${expoProject} ${onNetwork ? '--lan' : '--localhost'} --port ${ports.app}`,
      env: {
        ...QUIET_EXPO,
        EXPO_PUBLIC_SERVER_URL: urls.server,
        EXPO_PUBLIC_INBOX_URL: urls.inbox,
        EXPO_PUBLIC_CONSOLE_URL: urls.console,
      },
    },
  ];
  const { result } = concurrently(commands, { cwd: REPOSITORY, killOthersOn: ['success', 'failure'] });
  void Promise.all([`${urls.server}/health`, urls.console, `${urls.app}/status`].map(answers)).then(() =>
    console.log(welcome(urls)),
  );
  await result.catch(() => (process.exitCode = 1));
  stopInboxSite();
  await inbox.stop();
}

try {
  await develop();
} catch (error) {
  if (!(error instanceof SetupProblem || error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
