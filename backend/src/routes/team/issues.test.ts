import { randomUUID } from 'node:crypto';
import type { Alert } from '@shiftlark/core/alerts/types';
import type { Page } from '@shiftlark/core/http';
import { directThreadId } from '@shiftlark/core/team/threads';
import type { Issue, Message } from '@shiftlark/core/team/types';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Person } from '../../../../dev/testing/company';
import { listenAs } from '../../../../dev/testing/live';
import { sendPhoto } from '../../../../dev/testing/photos';
import { startTestServer } from '../../../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

const list = async <Item>(person: Person, path: string) =>
  (await succeed(person.get<Page<Item>>(path))).items;
const advance = (person: Person, issue: Issue, status: string) =>
  person.post(`/issues/${issue.id}/status`, { id: randomUUID(), status });

async function amaraOnShift() {
  const company = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id });
  const ben = await company.hire('Ben Ito');
  const { id: shiftId } = await company.addShift([amara, ben]);
  const report = (fields = {}, reporter = amara) =>
    reporter.post<Issue>('/issues', {
      id: randomUUID(),
      shiftId,
      category: 'damage',
      description: 'The kitchen tap is leaking.',
      photoIds: [],
      deviceAt: server.clock.inMinutes(0),
      ...fields,
    });
  const thread = (reader: Person) =>
    list<Message>(reader, `/threads/${directThreadId(amara.id, dana.id)}/messages`);
  return { company, dana, amara, ben, shiftId, report, thread };
}

test('a report sent three times reaches the supervisor’s thread once, and its photo follows', async () => {
  const { dana, amara, shiftId, report, thread } = await amaraOnShift();
  const [id, photoId] = [randomUUID(), randomUUID()];
  const heard = await listenAs(dana);
  const replies = await Promise.all([1, 2, 3].map(() => report({ id, photoIds: [photoId] })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await thread(dana)).toMatchObject([
    { issueId: id, issue: { status: 'open', siteName: 'Harbour House', photos: [] } },
  ]);
  await expect.poll(() => heard.alerts).toMatchObject([{ type: 'message', details: { content: 'issue' } }]);
  await expect.poll(() => heard.changes).toContainEqual({ resource: 'issue', id });

  heard.changes.length = 0;
  await succeed(sendPhoto(amara, { id: photoId, shiftId, kind: 'issue' }));
  await expect.poll(() => heard.changes).toContainEqual({ resource: 'issue', id });
  expect(await thread(dana)).toMatchObject([{ issue: { photos: [{ id: photoId }] } }]);
  heard.socket.close();
});

test('the worker sees the supervisor acknowledge and resolve it, and a late step does not reopen it', async () => {
  const { company, dana, amara, report, thread } = await amaraOnShift();
  const issue = await succeed(report());
  expect((await advance(amara, issue, 'resolved')).status).toBe(404);
  await succeed(advance(dana, issue, 'acknowledged'));
  expect(await list(company.admin, '/issues?unresolved=true')).toMatchObject([{ status: 'acknowledged' }]);
  await succeed(advance(dana, issue, 'resolved'));

  expect((await advance(company.admin, issue, 'acknowledged')).status).toBe(200);
  expect(await list(company.admin, '/issues?unresolved=true')).toEqual([]);
  expect(await thread(amara)).toMatchObject([
    { issueStep: 'resolved', senderName: 'Dana Whitfield' },
    { issueStep: 'acknowledged' },
    { issueStep: null, issue: { status: 'resolved' } },
  ]);
  expect((await list<Alert>(amara, '/alerts'))[0]).toMatchObject({
    refId: issue.threadId,
    details: { content: 'issue_status' },
  });
});

test('an old open issue is listed above a newer resolved one', async () => {
  const { dana, report } = await amaraOnShift();
  const [old, newer] = [await succeed(report()), await succeed(report())];
  await succeed(advance(dana, newer, 'resolved'));

  const { items, nextCursor } = await succeed(dana.get<Page<Issue>>('/issues?limit=1'));
  expect(items).toMatchObject([{ id: old.id }]);
  expect(await list(dana, `/issues?cursor=${nextCursor}`)).toMatchObject([{ id: newer.id }]);
});

test('a worker with no supervisor reports to an administrator, and the only administrator to themself', async () => {
  const { company, ben, report } = await amaraOnShift();
  expect((await ben.get('/issues/recipient')).body).toMatchObject({ displayName: 'Helen Marsh' });
  expect((await succeed(report({}, ben))).threadId).toBe(directThreadId(ben.id, company.admin.id));

  const { id: shiftId } = await company.addShift([company.admin]);
  const { threadId } = await succeed(report({ shiftId }, company.admin));
  expect(await list(company.admin, `/threads/${threadId}/messages`)).toMatchObject([
    { issue: { recipientId: company.admin.id } },
  ]);
});

test('the crew sees an issue but not its thread, and nobody else sees either', async () => {
  const { company, ben, shiftId, report } = await amaraOnShift();
  const issue = await succeed(report());
  expect(await list(ben, `/issues?shiftId=${shiftId}`)).toMatchObject([{ id: issue.id }]);
  expect((await ben.get(`/threads/${issue.threadId}/messages`)).status).toBe(404);
  expect((await report({ id: issue.id }, ben)).status).toBe(404);

  for (const person of [
    await company.hire('Omar Aziz', { role: 'supervisor' }),
    (await server.company()).admin,
  ]) {
    expect(await list(person, '/issues')).toEqual([]);
    expect((await person.get(`/issues?shiftId=${shiftId}`)).status).toBe(404);
    expect((await advance(person, issue, 'resolved')).status).toBe(404);
    expect((await report({}, person)).status).toBe(404);
  }
});

test('naming someone else’s photo in a report shows it to nobody', async () => {
  const { company, dana, amara, ben, report, thread } = await amaraOnShift();
  const his = await succeed(sendPhoto(ben, { shiftId: (await company.addShift([ben])).id }));
  await succeed(report({ photoIds: [his.id] }));
  expect(await thread(dana)).toMatchObject([{ issue: { photos: [] } }]);
  for (const person of [amara, dana]) expect((await person.get(`/photos/${his.id}/file`)).status).toBe(404);
});

test('a report outside the limits is refused, naming the field', async () => {
  const { report } = await amaraOnShift();
  const wrong = [
    { description: '  too short  ' },
    { description: 'x'.repeat(1001) },
    { category: 'weather' },
    { photoIds: Array.from({ length: 6 }, () => randomUUID()) },
  ];
  for (const fields of wrong) {
    const { status, body } = await report(fields);
    expect(status).toBe(400);
    expect(body).toHaveProperty(['error', 'fields', Object.keys(fields)[0]!]);
  }
  expect((await report({ description: '🚰'.repeat(1000) })).status).toBe(201);
});
