import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LIMITS } from '@shiftlark/core/limits';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../dev/testing/server';
import { createLog } from '../config/log';
import { routes } from '../routes';

const consoleDir = await mkdtemp(path.join(tmpdir(), 'shiftlark-console-'));
await mkdir(path.join(consoleDir, 'assets'));
await writeFile(path.join(consoleDir, 'index.html'), '<title>Console</title>');
await writeFile(path.join(consoleDir, 'assets/main-1a2b.js'), 'start();');

const logged: string[] = [];
const log = createLog({ write: (line) => void logged.push(line) });
const server = await startTestServer({ consoleDir, log, env: { CORS_ORIGINS: 'https://rota.example' } });
const { stranger } = server;
const { admin, ...company } = await server.company();
afterAll(() => Promise.all([server.stop(), rm(consoleDir, { recursive: true })]));

const postSite = (body: string, headers = {}) =>
  fetch(`${server.url}/employer/sites`, {
    method: 'POST',
    headers: { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json', ...headers },
    body,
  });

test('every wrong field is named at once', async () => {
  const reply = await admin.post('/employer/sites', {
    name: 'a\0',
    lat: '53',
    lng: 0,
    taskTitles: ['Bins', 7],
  });
  expect(reply.status).toBe(400);
  expect(reply.body).toHaveProperty('error.fields', {
    name: 'This holds a character that cannot be saved.',
    address: 'This is required.',
    lat: 'This must be a number.',
    'taskTitles[1]': 'This must be text.',
  });
});

test('whatever cannot be read is a 400 or 413 in the usual shape', async () => {
  const deep = `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
  for (const body of ['{"name":', 'null', '[]', '{"constructor":1}', '{"name":{"toString":1}}', deep]) {
    expect(await (await postSite(body)).json()).toMatchObject({ error: { code: 'invalid_input' } });
  }
  expect((await postSite('{}', { 'content-encoding': 'gzip' })).status).toBe(400);
  expect(await (await postSite('a=1', { 'content-type': 'text/plain' })).text()).toContain(
    'application/json',
  );
  expect((await postSite(JSON.stringify({ name: 'a'.repeat(LIMITS.jsonBytes) }))).status).toBe(413);
  expect((await admin.get('/employer/sites/%E0')).status).toBe(400);
  expect((await admin.get('/me', { 'x-device-time': 'teatime' })).status).toBe(400);

  const lost = await stranger.get('/nowhere');
  expect(lost).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  expect(lost.headers.has('x-server-time')).toBe(true);
});

test('an upload leaves no temporary file however it ends, and a failing disk is one to retry', async () => {
  const temporary = await mkdtemp(path.join(server.filesDir, 'temporary-'));
  vi.stubEnv('TMPDIR', temporary);
  onTestFinished(() => void vi.unstubAllEnvs());
  const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const logo = '/employer/settings/logo';

  expect((await stranger.upload(logo, {}, { content })).status).toBe(401);
  expect((await admin.upload(logo, {})).body).toHaveProperty('error.fields.file');
  expect((await admin.post(logo, {})).status).toBe(400);
  expect((await admin.upload(logo, {}, { content, field: 'picture' })).status).toBe(400);
  expect((await admin.upload(logo, {}, { content }, { content })).status).toBe(413);
  expect((await admin.upload(logo, {}, { content: Buffer.alloc(LIMITS.logoBytes + 1) })).status).toBe(413);
  expect((await admin.upload(logo, {}, { content: Buffer.alloc(LIMITS.logoBytes * 3) })).status).toBe(413);

  const inTheWay = path.join(server.filesDir, company.id);
  await writeFile(inTheWay, '');
  const refused = await admin.upload(logo, {}, { content });
  expect([refused.status, refused.headers.has('retry-after')]).toEqual([503, true]);
  await rm(inTheWay);
  expect((await admin.upload(logo, {}, { content })).status).toBe(200);
  expect(await readdir(temporary)).toEqual([]);
});

test('the log follows a request by its id, and holds nothing that anyone sent', async () => {
  const { headers } = await admin.get('/employer/people?search=Okafor');
  await company.addSite({ lat: 51.50123 });
  await server.ctx.db
    .run('select $1::uuid', ['Okafor\n    at 51.50123'])
    .catch((err: unknown) => log.error({ err }));

  const entries = logged.map((line): unknown => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({
      requestId: headers.get('x-request-id'),
      path: '/employer/people',
      status: 200,
    }),
  );
  expect(entries.at(-1)).toMatchObject({ err: { type: 'DatabaseError', code: '22P02' } });
  expect(logged.join()).not.toMatch(new RegExp(`Okafor|51\\.50123|${admin.token}`));
});

test('a fault of the disk, the database or the mail server is logged in its own words', async () => {
  await server.inbox.stop();
  onTestFinished(() => server.inbox.resume());
  const { files, db, mailer } = server.ctx;
  const faults = {
    'no such file': () => files.read('missing'),
    'does not exist': () => db.run('select from missing'),
    'connect ECONNREFUSED': () =>
      mailer.send({ userId: admin.id, to: admin.email, subject: 'Hi', text: 'Hi' }),
  };
  for (const [words, fail] of Object.entries(faults)) {
    await fail().catch((err: unknown) => log.error({ err }));
    expect(logged.at(-1)).toContain(words);
  }
});

test('only the listed sites may call from a page, and never with the cookie', async () => {
  const from = async (origin: string) =>
    (await stranger.send('options', '/me', undefined, { origin })).headers;
  const listed = await from('https://rota.example');
  expect(listed.get('access-control-allow-origin')).toBe('https://rota.example');
  expect(listed.has('access-control-allow-credentials')).toBe(false);
  expect((await from('https://other.example')).has('access-control-allow-origin')).toBe(false);
});

test('a phone that asks for tags is not sent the same reply twice', async () => {
  expect((await admin.get('/me')).headers.has('etag')).toBe(false);
  const tag = {
    'if-none-match': String((await admin.get('/me', { 'if-none-match': '""' })).headers.get('etag')),
  };
  expect((await admin.get('/me', tag)).status).toBe(304);
  await admin.patch('/employer/settings', { name: 'Brighter Cleaning' });
  expect((await admin.get('/me', tag)).status).toBe(200);
});

test('a long reply is compressed for those who accept that', async () => {
  const gzipped = await stranger.get('/openapi.json', { 'accept-encoding': 'gzip' });
  const plain = await stranger.get('/openapi.json', { 'accept-encoding': 'identity' });
  expect([gzipped, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(gzipped.body).toEqual(plain.body);
});

test('the console opens at any of its pages, and cannot be framed', async () => {
  for (const address of ['/', '/console', '/console/people/42']) {
    const page = await stranger.get(address);
    expect(page.body).toBe('<title>Console</title>');
    expect(page.headers.get('cache-control')).toBe('no-store');
    expect(page.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  }
  expect((await stranger.get('/console/assets/main-1a2b.js')).headers.get('cache-control')).toContain(
    'immutable',
  );
  expect((await stranger.get('/console/assets/main-old.js')).status).toBe(404);
});

test('the OpenAPI document has every route, with the rules that it validates by', async () => {
  const { body } = await stranger.get<{
    paths: Record<string, Record<string, { parameters: { name: string; in: string }[] }>>;
  }>('/openapi.json');
  const operations = Object.entries(body.paths).flatMap(([address, methods]) =>
    Object.values(methods).map(({ parameters }) => ({ address, parameters })),
  );
  expect(operations).toHaveLength(routes.length);
  for (const { address, parameters } of operations) {
    const declared = parameters.filter((parameter) => parameter.in === 'path').map(({ name }) => `{${name}}`);
    expect(declared.sort(), address).toEqual([...(address.match(/\{\w+\}/g) ?? [])].sort());
  }

  const schema = {
    required: ['name', 'address', 'lat', 'lng'],
    properties: {
      lat: { type: 'number', minimum: -90, maximum: 90 },
      radiusM: { type: ['integer', 'null'] },
      taskTitles: { type: 'array', maxItems: 100, items: { type: 'string', maxLength: 200 } },
    },
  };
  expect(body.paths['/employer/sites']).toMatchObject({
    post: { requestBody: { content: { 'application/json': { schema } } } },
  });
});
