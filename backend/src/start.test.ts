import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../../dev/database';
import { Client, succeed } from '../../dev/testing/client';
import { listenAs } from '../../dev/testing/live';
import { startTestServer } from '../../dev/testing/server';
import { readSettings } from './config/settings';
import { queueShiftNotices } from './mail/shift-notices';
import { migrate } from './migrate';
import { createAlerts } from './services/alerts/create-alerts';
import { startServer } from './start';

const first = await startTestServer();
const startAnother = (env = {}, runJobs = false) =>
  startServer({ settings: readSettings({ ...first.env, ...env }), log: pino({ level: 'error' }), runJobs });
const second = await startAnother({}, true);
afterAll(() => second.stop().then(() => first.stop()));

const onSecond = ({ token }: Client) => new Client(second.url, token);
const approval = (userId: string) =>
  ({ userId, type: 'timesheet', refId: '2027-03-01', details: { outcome: 'approved' } }) as const;
const notice = (userId: string, siteName: string) =>
  ({
    userId,
    siteName,
    kind: 'cancelled',
    start: '2027-06-09T08:00:00Z',
    end: '2027-06-09T16:00:00Z',
  }) as const;

test('a write on one process reaches its people on another, however large, and nobody else', async () => {
  const company = await first.company();
  const [amara, ben] = [await company.hire('Amara Okafor'), await company.hire('Ben Carter')];
  const [amaras, bens] = [await listenAs(onSecond(amara)), await listenAs(onSecond(ben))];

  await createAlerts(
    first.ctx,
    Array.from({ length: 100 }, () => approval(amara.id)),
  );
  await expect.poll(() => amaras.alerts).toHaveLength(100);
  await company.admin.patch('/employer/settings', { name: 'Brighter' });
  await expect.poll(() => bens.changes).toContainEqual({ resource: 'workspace', id: company.id });
  expect(bens.alerts).toEqual([]);
});

test('a transaction that fails announces and mails nothing, even if its error is swallowed', async () => {
  const amara = await (await first.company()).hire('Amara Okafor');
  const phone = await listenAs(amara);
  const failing = first.ctx.transaction(async (tx) => {
    await createAlerts(tx, [approval(amara.id)]);
    await queueShiftNotices(tx, [notice(amara.id, 'Mill Lane')]);
    await tx.db.run('select 1 / 0').catch(() => 0);
  });
  await expect(failing).rejects.toThrow('rolled back');

  const id = randomUUID();
  await first.ctx.transaction(async (tx) => {
    tx.live.changed({ users: [amara.id] }, 'shift', id);
    await queueShiftNotices(tx, [notice(amara.id, 'Harbour House'), notice(amara.id, 'Town Hall')]);
  });
  await expect.poll(() => phone.changes).toContainEqual({ resource: 'shift', id });
  await expect
    .poll(() => first.inbox.messagesTo(amara.email)[0]?.text)
    .toContain('Cancelled shift: Harbour House, Wed 9 Jun, 09:00–17:00');
  expect(first.inbox.messagesTo(amara.email)).toHaveLength(1);
  expect(phone.alerts).toEqual([]);
});

test('signing out, leaving and stepping down take hold of sockets on another process', async () => {
  const { admin, ...company } = await first.company();
  const [amara, ben] = [await company.hire('Amara Okafor'), await company.hire('Ben Carter')];
  const omar = await company.hire('Omar Aziz', { isAdmin: true });
  const phones = await Promise.all([amara, ben].map((person) => listenAs(onSecond(person))));
  const omars = await listenAs(onSecond(omar));

  await amara.post('/auth/sign-out');
  await admin.patch(`/employer/people/${ben.id}`, { active: false });
  await admin.patch(`/employer/people/${omar.id}`, { isAdmin: false });
  const site = await company.addSite();
  await admin.patch('/employer/settings', { name: 'Brighter' });

  await expect.poll(() => phones.map(({ socket }) => socket.connected)).toEqual([false, false]);
  await expect.poll(() => omars.changes).toContainEqual({ resource: 'workspace', id: company.id });
  expect(omars.changes).not.toContainEqual({ resource: 'site', id: site.id });
});

test('sign-in limits are shared by the processes, and a forwarded address counts only from a trusted proxy', async () => {
  const { code: companyCode, admin } = await first.company();
  const direct = await startAnother({ TRUST_PROXY: '0' });
  onTestFinished(direct.stop);
  const lookUp = async ({ url }: { url: string }, body: object, address = '192.0.2.1') =>
    (await new Client(url).post('/auth/lookup', body, { 'x-forwarded-for': address })).status;

  expect(await lookUp(first, { email: admin.email })).toBe(200);
  expect(await lookUp(second, { email: admin.email })).toBe(429);

  for (let round = 0; round < 150; round += 1) {
    await Promise.all([first, second].map((server) => lookUp(server, { companyCode: 'NOSUCH' })));
  }
  for (const server of [first, second]) {
    expect(await lookUp(server, { companyCode })).toBe(429);
    expect(await lookUp(server, { companyCode }, '192.0.2.2')).toBe(200);
  }
  expect(await lookUp(direct, { companyCode })).toBe(200);
});

test('a full server refuses at once, and a stopping one finishes what it has begun', async () => {
  const company = await first.company();
  const small = await startAnother({ MAX_REQUESTS_IN_FLIGHT: '1' });
  onTestFinished(small.stop);
  const office = new Client(small.url, company.admin.token);
  const { socket } = await listenAs(office);
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  const elsewhere = await listenAs(company.admin);

  const { renaming } = await first.ctx.transaction(async (tx) => {
    await tx.db.run('select from workspaces where id = $1 for update', [company.id]);
    const request = succeed(office.patch('/employer/settings', { name: 'Brighter' }));
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
    await expect.poll(() => first.ctx.db.run(waiting)).toBe(1);

    const refused = await office.get('/me');
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([503, true]);
    void small.stop();
    // For this reason a client reconnects by itself.
    expect(await dropped).toBe('transport close');
    return { renaming: request };
  });

  expect(await renaming).toMatchObject({ name: 'Brighter' });
  await small.stop();
  await expect.poll(() => elsewhere.changes).toContainEqual({ resource: 'workspace', id: company.id });
});

test('processes that start together on an empty database all succeed', async () => {
  const database = await scratchDatabase('test');
  onTestFinished(() => database.drop());
  await expect(Promise.all([1, 2, 3].map(() => migrate(database.url)))).resolves.toHaveLength(3);
});

test('a taken port, a missing database and an unusable folder each stop the start with one line', async () => {
  await expect(startAnother({ PORT: new URL(first.url).port })).rejects.toThrow(/^PORT \d+ is taken.*$/);
  const missing = new URL(first.databaseUrl);
  missing.pathname += '_missing';
  await expect(startAnother({ DATABASE_URL: missing.href })).rejects.toThrow(
    /^PostgreSQL cannot be reached at DATABASE_URL.*$/,
  );
  await expect(startAnother({ FILES_DIR: import.meta.filename })).rejects.toThrow(/^FILES_DIR must be.*$/);
});

test('after every database connection drops, phones are told to resync, and requests, updates and jobs resume', async () => {
  const { admin, ...company } = await first.company();
  const office = await listenAs(onSecond(admin));
  const resynced = new Promise<void>((resolve) => office.socket.once('resync', resolve));

  await first.ctx.db.run(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
  await resynced;

  const site = await company.addSite();
  await queueShiftNotices(first.ctx, [notice(admin.id, site.name)]);
  await expect.poll(() => office.changes).toContainEqual({ resource: 'site', id: site.id });
  await expect.poll(() => first.inbox.messagesTo(admin.email)).toHaveLength(1);
  expect((await onSecond(admin).get('/health')).status).toBe(200);
});
