import { randomUUID } from 'node:crypto';
import type {
  EmployerSite,
  NewApiKey,
  Person,
  WorkspaceSettings,
} from '@shiftlark/core/account/employer-types';
import type { Page } from '@shiftlark/core/http';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { Client, succeed } from '../../../../dev/testing/client';
import { listenAs } from '../../../../dev/testing/live';
import { startTestServer } from '../../../../dev/testing/server';

const server = await startTestServer({ runJobs: true });
afterAll(() => server.stop());

const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
const at = ({ id }: { id: string }) => `/employer/people/${id}`;

test('the office pages through its people by name, and searches for text literally but for its accents', async () => {
  const company = await server.company();
  for (const name of ['zoë Young', 'Amara Okafor', 'Amara Okafor']) await company.hire(name);
  await company.hire('Ben Carter', { payrollId: '10%', active: false });
  const list = (query: string) => succeed(company.admin.get<Page<Person>>(`/employer/people?${query}`));

  const names = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await list(`limit=1&cursor=${cursor}`);
    names.push(...page.items.map(({ firstName }) => firstName));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(['Amara', 'Amara', 'Ben', 'Helen', 'zoë']);
  expect((await list('search=ZOE+Y')).items).toMatchObject([{ lastName: 'Young' }]);
  expect((await list('search=%25')).items).toMatchObject([{ firstName: 'Ben' }]);
  expect((await list('active=true&role=operative')).items).toHaveLength(3);
  expect(await company.admin.get('/employer/people?cursor=nonsense')).toMatchObject(
    refusal(400, 'invalid_input'),
  );
});

test('an e-mail and a payroll id belong to one person, and a change touches only what it names', async () => {
  const { admin, ...company } = await server.company();
  const amara = await company.hire('Amara Okafor', { payrollId: '007' });
  const ben = await company.hire('Ben Carter', { payrollId: '008' });

  expect(await admin.patch(at(ben), { email: amara.email.toUpperCase() })).toMatchObject(
    refusal(409, 'email_taken'),
  );
  expect(await admin.patch(at(ben), { payrollId: '007' })).toMatchObject(refusal(409, 'payroll_id_taken'));
  expect((await admin.patch(at(ben), { lastName: 'Cole' })).body).toMatchObject({
    displayName: 'Ben Cole',
    payrollId: '008',
  });
  expect((await admin.patch(at(ben), { payrollId: ' ' })).body).toMatchObject({ payrollId: null });
  expect(await amara.patch(at(amara), { isAdmin: true })).toMatchObject(refusal(403, 'forbidden'));
  expect(await (await server.company()).admin.patch(at(ben), {})).toMatchObject(refusal(404, 'not_found'));
});

test('a team is led only by one of the company’s current supervisors', async () => {
  const { admin, ...company } = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id });
  const outsider = (await server.company()).admin;

  expect(await admin.patch(at(dana), { supervisorId: amara.id })).toMatchObject(
    refusal(422, 'not_a_supervisor'),
  );
  expect(await admin.patch(at(dana), { supervisorId: dana.id })).toMatchObject(
    refusal(422, 'not_a_supervisor'),
  );
  expect(await admin.patch(at(amara), { supervisorId: outsider.id })).toMatchObject(
    refusal(404, 'not_found'),
  );
  expect(await admin.patch(at(dana), { role: 'operative' })).toMatchObject(refusal(409, 'has_team'));

  expect((await admin.patch(at(dana), { active: false })).body).toMatchObject({
    active: false,
    role: 'supervisor',
  });
  expect((await admin.get(at(amara))).body).toMatchObject({ supervisorId: null });
});

test('when two administrators step down at the same moment, one stays', async () => {
  const company = await server.company();
  const admins = [company.admin, await company.hire('Omar Aziz', { isAdmin: true })];
  const replies = await Promise.all(admins.map((admin) => admin.patch(at(admin), { isAdmin: false })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

  const last = admins[replies.findIndex(({ status }) => status === 409)];
  expect(await last?.patch(at(last), { active: false })).toMatchObject(refusal(409, 'last_administrator'));
});

test('the office sees when a phone last synced, and signs out a lost one', async () => {
  server.clock.set('2027-03-01T09:00:00Z');
  const { admin, ...company } = await server.company();
  const amara = await company.hire('Amara Okafor');
  server.clock.advance(5 * MINUTE_MS);
  await amara.get('/me');
  await expect
    .poll(() => succeed(admin.get(at(amara))))
    .toMatchObject({ lastSyncedAt: '2027-03-01T09:05:00.000Z', signedInPhones: 1 });

  await succeed(admin.post(`${at(amara)}/sign-out`));
  await succeed(admin.post(`${at(admin)}/sign-out`));
  expect((await amara.get('/me')).status).toBe(401);
  expect((await admin.get(at(amara))).body).toMatchObject({ active: true, signedInPhones: 0 });
});

test('people are invited only when the office asks, each in their language', async () => {
  const { admin, code } = await server.company({ name: 'Mop & Co' });
  const ioana = {
    email: 'ioana@mop.example',
    firstName: 'Ioana',
    lastName: 'Pop',
    role: 'operative',
    language: 'ro',
  };
  const { id, invitedAt } = await succeed(admin.post<Person>('/employer/people', ioana));
  expect(invitedAt).toBeNull();

  expect((await admin.post('/employer/invitations', {})).body).toEqual({ invited: 1 });
  expect((await admin.post('/employer/invitations', {})).body).toEqual({ invited: 0 });
  expect((await admin.post('/employer/invitations', { userIds: [id] })).body).toEqual({ invited: 1 });
  await expect.poll(() => server.inbox.messagesTo(ioana.email)).toHaveLength(2);
  const [mail] = server.inbox.messagesTo(ioana.email);
  expect(mail?.subject).toBe('Mop & Co te invită în Shiftlark');
  expect(mail?.text).toContain(code);
});

test('a site takes the company’s radius, keeps its tasks, and tells its crew of a change', async () => {
  const { admin, ...company } = await server.company();
  await admin.patch('/employer/settings', { geofenceDefaultM: 80 });
  const site = await company.addSite({ radiusM: undefined, taskTitles: [' Bins ', 'Mop "hall"'] });
  expect(site).toMatchObject({ radiusM: 80, accessNotes: '', taskTitles: ['Bins', 'Mop "hall"'] });

  const amara = await company.hire('Amara Okafor');
  await company.addShift([amara], { siteId: site.id });
  const phone = await listenAs(amara);
  const path = `/employer/sites/${site.id}`;
  const changed = await succeed(admin.patch<EmployerSite>(path, { accessNotes: 'Side door' }));
  expect(changed).toEqual({ ...site, accessNotes: 'Side door' });
  await expect.poll(() => phone.changes).toContainEqual({ resource: 'site', id: site.id });

  expect((await admin.patch(path, { lat: 91 })).body).toHaveProperty('error.fields.lat');
  expect((await (await server.company()).admin.patch(path, { name: 'Ours' })).status).toBe(404);
  expect((await admin.get('/employer/sites?search=quay')).body).toEqual({
    items: [changed],
    nextCursor: null,
  });
});

test('a new logo and colour reach the phones, and the logo is public at a new address each time', async () => {
  const { admin, ...company } = await server.company();
  const amara = await company.hire('Amara Okafor');
  const phone = await listenAs(amara);
  const picture = await sharp({ create: { width: 1024, height: 256, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const upload = (content: Buffer | string) =>
    admin.upload<WorkspaceSettings>('/employer/settings/logo', {}, { content });

  const first = await succeed(upload(picture));
  const { logoUrl } = await succeed(upload(picture));
  expect(logoUrl).not.toBe(first.logoUrl);
  expect(await upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toMatchObject(
    refusal(422, 'not_an_image'),
  );
  expect(await upload(picture.subarray(0, 600))).toMatchObject(refusal(422, 'not_an_image'));
  const settings = { primaryColor: '#0F766E', overtimeThresholdMinutes: 2400, adpCompanyCode: 'XYZ' };
  expect((await admin.patch('/employer/settings', settings)).body).toMatchObject(settings);

  await expect.poll(() => phone.changes).toContainEqual({ resource: 'workspace', id: company.id });
  expect((await amara.get('/workspace/branding')).body).toEqual({
    name: company.name,
    logoUrl,
    primaryColor: '#0F766E',
  });
  const logo = new Client(String(logoUrl));
  expect(await sharp((await logo.get('')).bytes).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 128,
  });
  expect((await admin.delete('/employer/settings/logo')).body).toMatchObject({ logoUrl: null });
  expect((await logo.get('')).status).toBe(404);
});

test('a resent preference does not undo a later one', async () => {
  const amara = await (await server.company()).hire('Amara Okafor');
  const polish = { id: randomUUID(), language: 'pl', pushEnabled: false };
  expect(await amara.post('/me/preferences', polish)).toMatchObject({ status: 201, body: polish });
  await amara.post('/me/preferences', { id: randomUUID(), language: 'es' });
  expect(await amara.post('/me/preferences', polish)).toMatchObject({
    status: 200,
    body: { ...polish, language: 'es' },
  });
});

test('an API key opens the employer’s routes alone, until it is revoked or its maker steps down', async () => {
  const { admin, ...company } = await server.company();
  const omar = await company.hire('Omar Aziz', { isAdmin: true });
  const key = await succeed(admin.post<NewApiKey>('/employer/api-keys', { name: 'Payroll' }));
  const omarsKey = await succeed(omar.post<NewApiKey>('/employer/api-keys', { name: 'Rota' }));
  const payroll = new Client(server.url, key.token);

  expect((await payroll.get('/employer/people')).status).toBe(200);
  expect((await payroll.get('/me')).status).toBe(403);
  expect((await payroll.post('/employer/api-keys', { name: 'Another' })).status).toBe(403);
  await expect(listenAs(payroll)).rejects.toThrow('unauthorized');
  const listed = JSON.stringify((await admin.get('/employer/api-keys')).body);
  expect(listed).toContain(key.prefix);
  expect(listed).not.toContain(key.token);

  await succeed(omar.delete(`/employer/api-keys/${key.id}`));
  for (const isAdmin of [false, true]) await admin.patch(at(omar), { isAdmin });
  expect((await payroll.get('/employer/people')).status).toBe(401);
  expect((await new Client(server.url, omarsKey.token).get('/employer/people')).status).toBe(401);
});

test('a leaked API key cannot make its holder an administrator', async () => {
  const { admin, ...company } = await server.company();
  const amara = await company.hire('Amara Okafor');
  const { token } = await succeed(admin.post<NewApiKey>('/employer/api-keys', { name: 'Payroll' }));
  const key = new Client(server.url, token);
  const newcomer = { email: 'new@example.com', firstName: 'Nia', lastName: 'Bell', role: 'operative' };

  expect((await key.post('/employer/people', { ...newcomer, isAdmin: true })).status).toBe(403);
  expect((await key.patch(at(amara), { isAdmin: true })).status).toBe(403);
  expect((await key.patch(at(admin), { email: newcomer.email })).status).toBe(403);
  expect((await key.patch(at(admin), { email: admin.email, payrollId: '1' })).status).toBe(200);
  expect((await key.post('/employer/people', newcomer)).status).toBe(201);
});
