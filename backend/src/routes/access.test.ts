import { randomUUID } from 'node:crypto';
import { isUuid } from '@shiftlark/core/fields';
import { afterAll, describe, expect, test } from 'vitest';
import { Client, succeed } from '../../../dev/testing/client';
import { listenAs } from '../../../dev/testing/live';
import { sampleFor, samples } from '../../../dev/testing/routes';
import { NOW, PRIVATE_WORDS, stockFirm } from '../../../dev/testing/routes/firm';
import {
  isForEmployers,
  nameOf,
  sendSample,
  valuesOf,
  withValue,
  type Place,
  type Sample,
} from '../../../dev/testing/routes/sample';
import { startTestServer } from '../../../dev/testing/server';
import { createLog } from '../config/log';
import type { Route } from '../http/route';
import { openSession } from '../services/account/sessions';
import { routes } from '.';

const logged: string[] = [];
const server = await startTestServer({
  log: createLog({ write: (line) => void logged.push(line) }, 'debug'),
});
afterAll(() => server.stop());
const { db } = server.ctx;

const [firm, rival] = [await stockFirm(server), await stockFirm(server)];
const { admin, amara } = firm;
const outsiders = {
  'another company’s administrator': (await server.company()).admin,
  'a colleague': await firm.hire('Ben Carter', { supervisorId: firm.dana.id }),
  'another team’s supervisor': await firm.hire('Omar Aziz', { role: 'supervisor' }),
};
const key = await succeed(admin.post<{ token: string }>('/employer/api-keys', { name: 'Rota' }));
const apiKey = new Client(server.url, key.token);

/** Until an hour ago, an administrator on Amara's crew. */
async function addLeaver() {
  const lena = await firm.hire('Lena Nowak', { isAdmin: true });
  await succeed(admin.patch(`/employer/shifts/${firm.shift.id}`, { assigneeIds: [amara.id, lena.id] }));
  server.clock.set(server.clock.inMinutes(-60));
  await succeed(admin.patch(`/employer/people/${lena.id}`, { active: false }));
  server.clock.set(NOW);
  return lena;
}
const leaver = await addLeaver();

const listeners = await Promise.all(
  [amara, ...Object.values(outsiders)].map(async (person) => {
    const { socket } = await listenAs(person);
    const heard: unknown[][] = [];
    socket.onAny((...event) => heard.push(event));
    return { person, socket, heard };
  }),
);

const tables = await db.rows<{ name: string }>(
  `select tablename as name from pg_tables
   where schemaname = 'public' and tablename not in ('sessions', 'socket_io_attachments')`,
);
const EVERY_ROW = tables
  .map(({ name }) => `select (to_jsonb(t) - 'last_synced_at')::text as row from ${name} t where t::text ~ $1`)
  .join(' union all ');

async function rowsNaming(...ids: string[]) {
  const rows = await db.rows<{ row: string }>(`${EVERY_ROW} order by 1`, [ids.join('|')]);
  return rows.map(({ row }) => row);
}
const firmsRows = () => rowsNaming(firm.id, amara.id);
const amarasAmong = (rows: string[]) =>
  rows.filter((row) => row.includes(amara.id) || row.includes(PRIVATE_WORDS));
const idsIn = (rows: string[]) => rows.join().match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

/** Another company may learn nothing of the firm. Its own people may know who works there, and nothing of Amara's. */
function secretsFrom({ user }: typeof amara, rows: string[], mayKnowOfAmara = false) {
  if (user.workspaceId !== firm.id) return [...idsIn(rows), amara.email];
  const known = idsIn(rows.filter((row) => row.includes('"is_admin"')));
  const records = idsIn(amarasAmong(rows)).filter((id) => !known.includes(id));
  return [...records, amara.email, PRIVATE_WORDS, ...(mayKnowOfAmara ? [] : [amara.id])];
}

/** What the caller sent is no news to them. */
function leaked(secrets: string[], answer: string, sample: Sample = {}) {
  const sent = JSON.stringify({ ...sample, by: null });
  return [...new Set(secrets)].filter((secret) => answer.includes(secret) && !sent.includes(secret));
}

/** An `id` in a body is the new thing's own. Every other one names a record. */
const recordsIn = (sample: Sample) =>
  valuesOf(sample).filter(
    ([place, value]) =>
      typeof value === 'string' && isUuid(value) && !(place[0] === 'body' && place.at(-1) === 'id'),
  );
const isPassedOver = (sample: Sample, [, field]: Place) => sample.passesOver?.includes(field!);

/** A list is also asked for with no filter, as each caller's own. */
function formsOf(sample: Sample) {
  const filters = recordsIn(sample).filter(([[part]]) => part === 'query');
  return [sample, ...filters.map(([place]) => withValue(sample, place, undefined))];
}

function answersTo({ user }: typeof amara, route: Route, sample: Sample) {
  if (isForEmployers(route) && !user.isAdmin) return [403];
  if (sample.namesPeople) return [422];
  const isRefused = recordsIn(sample).some(([place]) => !isPassedOver(sample, place));
  return isRefused ? [404] : [200, 201, 204];
}

async function expectShutOut(route: Route, sample: Sample) {
  const statusFor = async (client: Client) => (await sendSample(client, route, sample)).status;
  const endsSession = route.path === '/auth/sign-out';
  expect(await statusFor(server.stranger), 'a stranger').toBe(401);
  expect(await statusFor(endsSession ? await addLeaver() : leaver), 'a leaver').toBe(endsSession ? 204 : 401);
  if (route.caller !== 'employer') expect(await statusFor(apiKey), 'an API key').toBe(403);
}

/** In a session of its own, since the request may end it. */
async function sendAs({ id }: typeof amara, route: Route, sample: Sample) {
  return sendSample(new Client(server.url, await openSession(server.ctx, id)), route, sample);
}

async function expectKeptFromOutsiders(route: Route, sample: Sample) {
  const before = await firmsRows();
  for (const [who, person] of Object.entries(outsiders)) {
    const secrets = secretsFrom(person, before, sample.listsColleagues);
    for (const form of formsOf(sample)) {
      const theirs = form.body?.id ? withValue(form, ['body', 'id'], randomUUID()) : form;
      const { status, bytes } = await sendAs(person, route, theirs);
      expect(status, who).toBeOneOf(answersTo(person, route, theirs));
      expect(leaked(secrets, bytes.toString(), theirs), who).toEqual([]);
    }
    if (route.method !== 'get' && person.user.isAdmin) expect(await firmsRows(), who).toEqual(before);
  }
  if (route.method !== 'get') expect(amarasAmong(await firmsRows())).toEqual(amarasAmong(before));
}

/** A repeat is answered with the stored record, but only to its author. */
async function expectRepeatKeptFromOutsiders(route: Route, sample: Sample) {
  const rows = await firmsRows();
  const fromRival = withValue(await sampleFor(route, rival), ['body', 'id'], sample.body?.id);
  const { bytes } = await sendSample(fromRival.by, route, fromRival);
  expect(leaked(secretsFrom(rival.amara, rows), bytes.toString(), fromRival)).toEqual([]);
  expect(await firmsRows()).toEqual(rows);
  for (const [who, person] of Object.entries(outsiders)) {
    const reply = await sendAs(person, route, sample);
    expect(leaked(secretsFrom(person, rows), reply.bytes.toString(), sample), who).toEqual([]);
  }
}

/** The rival's own request, with one of the firm's ids in place of each of its own in turn. */
async function expectIdsUselessToRival(route: Route, sample: Sample) {
  for (const [place, id] of recordsIn(sample)) {
    const mixed = withValue(await sampleFor(route, rival), place, id);
    const before = await firmsRows();
    const { status, bytes } = await sendSample(mixed.by, route, mixed);
    const field = place.join('.');
    expect(status, field).toBeOneOf(isPassedOver(sample, place) ? [200, 201, 404] : [404]);
    expect(leaked(secretsFrom(rival.amara, before), bytes.toString(), mixed), field).toEqual([]);
    expect(await firmsRows(), field).toEqual(before);
  }
}

test('every declared route has a sample request, and only the known few are open to anyone', () => {
  expect(Object.keys(samples).sort()).toEqual(routes.map(nameOf).sort());
  expect(routes.filter(({ caller }) => caller === 'anyone').map(nameOf)).toEqual([
    'POST /auth/lookup',
    'POST /auth/verify',
    'POST /auth/console',
    'GET /workspaces/:id/logo',
    'GET /health',
    'GET /openapi.json',
  ]);
});

test('what is looked for as a leak would be found in Amara’s own replies', async () => {
  const rows = await firmsRows();
  for (const list of ['/shifts', '/alerts', '/issues', '/threads', '/pay-documents']) {
    const hers = (await amara.get(list)).bytes.toString();
    for (const person of Object.values(outsiders)) {
      expect(leaked(secretsFrom(person, rows, true), hers), list).not.toEqual([]);
    }
  }
});

describe('a request succeeds for its rightful caller, and gives nothing away to anyone else', () => {
  test.each(routes.map((route) => [nameOf(route), route] as const))('%s', async (_, route) => {
    const sample = await sampleFor(route, firm);
    if (route.caller !== 'anyone') {
      await expectShutOut(route, sample);
      await expectKeptFromOutsiders(route, sample);
      await expectIdsUselessToRival(route, sample);
    }
    const { status, bytes } = await sendSample(sample.by, route, sample);
    expect(status, bytes.toString().slice(0, 300)).toBeOneOf([200, 201, 204]);
    if (sample.body?.id) await expectRepeatKeptFromOutsiders(route, sample);
  });
});

test('the socket turns away a stranger, a made-up token, a leaver and an API key', async () => {
  for (const client of [server.stranger, new Client(server.url, 'made-up\0'), leaver, apiKey]) {
    await expect(listenAs(client)).rejects.toThrow('unauthorized');
  }
});

test('through all of that, only Amara’s socket heard of her records, whatever the others sent', async () => {
  const [hers, ...others] = listeners;
  const rooms = [`u:${amara.id}`, `a:${firm.id}`];
  const forged = { changes: [{ resource: 'shift', id: 'forged', rooms }], alerts: [], recheckedUserIds: [] };
  for (const { socket } of others) {
    for (const event of ['changed', 'alert', 'resync', 'batch', 'probe']) socket.emit(event, forged);
    socket.emit('join', rooms);
  }

  const shift = await firm.addShift([amara]);
  await expect
    .poll(() => hers!.heard)
    .toContainEqual(['alert', expect.objectContaining({ refId: shift.id })]);
  const lastWord = { resource: 'issue', id: randomUUID() } as const;
  server.ctx.live.changed({ users: listeners.map(({ person }) => person.id) }, 'issue', lastWord.id);
  for (const { heard } of listeners) await expect.poll(() => heard).toContainEqual(['changed', lastWord]);

  expect(JSON.stringify(hers!.heard)).not.toContain('forged');
  const rows = await firmsRows();
  for (const { person, heard } of others) {
    expect(leaked(secretsFrom(person, rows), JSON.stringify(heard))).toEqual([]);
  }
});

test('and the log holds no token, code, coordinate, address or message', () => {
  const entries = logged.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
  const requests = entries.filter(({ msg }) => msg === 'request');
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter(({ requestId }) => !isUuid(requestId))).toEqual([]);

  const codes = server.inbox.messages.flatMap(({ code }) => code ?? []);
  const { lat, lng } = firm.shift.site;
  const secrets = [admin.token, amara.token, key.token, ...codes, lat, lng, amara.email, PRIVATE_WORDS];
  const text = JSON.stringify(entries.map(({ requestId, ...entry }) => entry));
  expect(leaked(secrets.map(String), text)).toEqual([]);
});
