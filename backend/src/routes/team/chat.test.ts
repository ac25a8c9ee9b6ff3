import { randomUUID } from 'node:crypto';
import type { Page } from '@shiftlark/core/http';
import { directThreadId } from '@shiftlark/core/team/threads';
import type { Colleague, Message, Thread } from '@shiftlark/core/team/types';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Person } from '../../../../dev/testing/company';
import { sendPhoto } from '../../../../dev/testing/photos';
import { startTestServer } from '../../../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

async function danasTeam() {
  server.clock.set('2027-06-09T09:00:00Z');
  const company = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id });
  const ben = await company.hire('Ben Ito', { supervisorId: dana.id });
  return { company, dana, amara, ben };
}

const between = (from: Person, to: Person) => ({
  threadId: directThreadId(from.id, to.id),
  recipientId: to.id,
});
const say = (person: Person, where: object, text: string, fields = {}) =>
  person.post<Message>('/messages', {
    id: randomUUID(),
    ...where,
    text,
    deviceAt: server.clock.inMinutes(0),
    ...fields,
  });
const read = (person: Person, threadId: string, seq: number) =>
  person.post(`/threads/${threadId}/read`, { id: randomUUID(), seq });

async function everyPage<Item>(person: Person, path: string, limit = 100) {
  const items: Item[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Item> = await succeed(person.get<Page<Item>>(`${path}?limit=${limit}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
const threadsOf = (person: Person) => everyPage<Thread>(person, '/threads', 1);
const history = (person: Person, threadId: string) =>
  everyPage<Message>(person, `/threads/${threadId}/messages`, 7);

test('two people who each start a chat at once share one thread, with their text as typed', async () => {
  const { amara, ben } = await danasTeam();
  const texts = ['Cześć! 👩🏽‍🔧 <script>alert("x")</script>', "مرحبا\n'); drop table messages; -- {{name}}"];
  await Promise.all([
    succeed(say(amara, between(amara, ben), texts[0]!)),
    succeed(say(ben, between(ben, amara), texts[1]!)),
  ]);

  expect(await threadsOf(amara)).toMatchObject([
    { kind: 'direct', person: { displayName: 'Ben Ito' }, unreadCount: 1 },
    { kind: 'team', lastMessage: null },
  ]);
  expect((await history(ben, directThreadId(amara.id, ben.id))).map(({ text }) => text).sort()).toEqual(
    texts,
  );
});

test('messages that three people each send twice keep their order and never double, page after page', async () => {
  const { dana, amara, ben } = await danasTeam();
  const lines = ['one', 'two', 'three', 'four', 'five', 'six'];
  await Promise.all(
    [dana, amara, ben].map(async (person) => {
      for (const line of lines) {
        const id = randomUUID();
        await Promise.all([1, 2].map(() => succeed(say(person, { threadId: dana.id }, line, { id }))));
      }
    }),
  );
  const messages = (await history(amara, dana.id)).reverse();
  expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 18 }, (_, at) => at + 1));
  for (const { id } of [dana, amara, ben]) {
    expect(messages.filter(({ senderId }) => senderId === id).map(({ text }) => text)).toEqual(lines);
  }
});

test('reading a thread to its end clears its count and its alert, and tells the sender when', async () => {
  const { dana, amara, ben } = await danasTeam();
  for (const text of ['Morning', 'The lift is out', 'Use the stairs'])
    await succeed(say(dana, { threadId: dana.id }, text));
  expect((await amara.get('/alerts')).body).toMatchObject({ unreadCount: 1, items: [{ refId: dana.id }] });

  await succeed(read(amara, dana.id, 2));
  expect(await threadsOf(amara)).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'Use the stairs' } }]);
  expect((await amara.get('/alerts')).body).toMatchObject({ unreadCount: 1 });

  server.clock.set('2027-06-09T09:30:00Z');
  await succeed(read(amara, dana.id, 99));
  await succeed(read(amara, dana.id, 1));
  expect((await amara.get('/alerts')).body).toMatchObject({ unreadCount: 0 });
  expect((await history(dana, dana.id)).map(({ readBy }) => readBy)).toEqual(
    ['09:30', '09:00', '09:00'].map((time) => ({ [amara.id]: `2027-06-09T${time}:00.000Z` })),
  );

  await succeed(say(dana, { threadId: dana.id }, 'It works again'));
  expect(await threadsOf(amara)).toMatchObject([{ unreadCount: 1 }]);
  expect(await threadsOf(ben)).toMatchObject([{ unreadCount: 4 }]);
});

test('a team’s thread follows the team', async () => {
  const { company, dana, amara, ben } = await danasTeam();
  const omar = await company.hire('Omar Aziz', { role: 'supervisor' });
  const sent = await succeed(say(amara, { threadId: dana.id }, 'Goodbye, all'));
  await succeed(company.admin.patch(`/employer/people/${amara.id}`, { supervisorId: omar.id }));

  expect((await threadsOf(dana))[0]!.memberIds.sort()).toEqual([dana.id, ben.id].sort());
  expect(await threadsOf(amara)).toMatchObject([{ id: omar.id, kind: 'team' }]);
  expect((await amara.get(`/threads/${dana.id}/messages`)).status).toBe(404);
  expect((await say(amara, { threadId: dana.id }, 'One more thing')).status).toBe(404);
  expect((await say(amara, { threadId: dana.id }, sent.text, { id: sent.id })).status).toBe(200);
});

test('a chat photo may arrive before or after its message, and only the thread’s members see it', async () => {
  const { company, dana, amara, ben } = await danasTeam();
  const where = between(amara, ben);
  const early = await succeed(sendPhoto(amara, { ...where, kind: 'chat' }));
  const lateId = randomUUID();
  await succeed(say(amara, where, '', { photoId: early.id }));
  expect((await succeed(say(amara, where, '', { photoId: lateId }))).photo).toBeNull();
  await succeed(sendPhoto(amara, { ...where, kind: 'chat', id: lateId }));
  expect(await history(ben, where.threadId)).toMatchObject([
    { photo: { id: lateId } },
    { photo: { id: early.id } },
  ]);
  expect((await ben.get(`/photos/${early.id}/file`)).status).toBe(200);

  expect((await succeed(say(dana, { threadId: dana.id }, '', { photoId: early.id }))).photo).toBeNull();
  for (const person of [dana, company.admin]) {
    expect((await person.get(`/photos/${early.id}/file`)).status).toBe(404);
    expect((await person.get(`/threads/${where.threadId}/messages?recipientId=${ben.id}`)).status).toBe(404);
    expect((await say(person, where, 'Hello')).status).toBe(404);
    expect((await read(person, where.threadId, 1)).status).toBe(404);
    expect((await sendPhoto(person, { ...where, kind: 'chat' })).status).toBe(404);
  }
});

test('a message that is empty, too long, or for a stranger or a leaver is refused', async () => {
  const { company, amara, ben } = await danasTeam();
  expect((await say(amara, between(amara, ben), '   ')).status).toBe(400);
  expect((await say(amara, between(amara, ben), 'x'.repeat(2001))).status).toBe(400);
  expect((await say(amara, between(amara, (await server.company()).admin), 'Hello')).status).toBe(404);

  await succeed(company.admin.patch(`/employer/people/${ben.id}`, { active: false }));
  expect((await say(amara, between(amara, ben), 'Hello')).body).toMatchObject({
    error: { code: 'recipient_left' },
  });
});

test('colleagues come nearest first, and are found without their accents', async () => {
  const { company, amara } = await danasTeam();
  await company.hire('Łukasz Wiśniewski');
  const names = (people: Colleague[]) => people.map(({ displayName }) => displayName);
  const search = async (text: string) =>
    names(
      (await succeed(amara.get<Page<Colleague>>(`/colleagues?search=${encodeURIComponent(text)}`))).items,
    );

  expect(names(await everyPage(amara, '/colleagues', 1))).toEqual([
    'Dana Whitfield',
    'Ben Ito',
    'Helen Marsh',
    'Łukasz Wiśniewski',
  ]);
  expect(await search('lukasz wis')).toEqual(['Łukasz Wiśniewski']);
  expect(await search('%')).toEqual([]);
});
