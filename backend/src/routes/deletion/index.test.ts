import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { DeletionCase, DeletionRequest } from '@shiftlark/core/deletion/types';
import type { Page } from '@shiftlark/core/http';
import type { IssuedPage } from '@shiftlark/core/pay/types';
import { directThreadId } from '@shiftlark/core/team/threads';
import type { Message } from '@shiftlark/core/team/types';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Company, Person } from '../../../../dev/testing/company';
import { issuePayslip } from '../../../../dev/testing/pay';
import { plainPicture, sendPhoto } from '../../../../dev/testing/photos';
import { startTestServer } from '../../../../dev/testing/server';
import { at, drafts, WEEK } from '../../../../dev/testing/workplace';
import { attendanceJobs } from '../../jobs/attendance';

const server = await startTestServer();
afterAll(() => server.stop());

const EMAIL = 'zw1984@post.example';
const DOOR = { lat: 53.4797531, lng: -2.2528642 };
const STAIRS = { lat: 53.4791357, lng: -2.2522468 };
const WORDS = {
  message: 'My landlord is evicting me',
  issue: 'I slipped and hurt my knee',
  caption: 'Taken after my hospital visit',
  override: 'Collecting my daughter',
  request: 'Stayed late for the locksmith',
};
const TRACES = ['Żaneta', 'Wróblewska', EMAIL, ...[DOOR, STAIRS, WORDS].flatMap(Object.values).map(String)];

const ask = (person: Person, id: string = randomUUID()) =>
  person.post<DeletionRequest>('/deletion-requests', { id });
const complete = (office: Person, { id }: DeletionRequest) =>
  office.post<DeletionCase>(`/employer/deletion-requests/${id}/complete`);

/** Every row of every table, the job queue's included. */
async function dumpDatabase() {
  const tables = await server.ctx.db.rows<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const rows = await Promise.all(
    tables.map(({ name }) =>
      server.ctx.db.rows<{ row: string }>(`select whole::text as row from ${name} whole`),
    ),
  );
  return Buffer.from(
    rows
      .flat()
      .map(({ row }) => row)
      .join('\n'),
  );
}

async function everythingStored(keptKey: string) {
  const entries = await readdir(server.filesDir, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile() && !keptKey.endsWith(entry.name));
  const contents = await Promise.all(
    files.map(({ parentPath, name }) => readFile(path.join(parentPath, name))),
  );
  return Buffer.concat([await dumpDatabase(), ...contents]);
}

/** A Monday in which Żaneta, her supervisor and the office write in every place that they can. */
async function leaveTraces(company: Company, dana: Person, zaneta: Person) {
  const { admin: office } = company;
  const write = (person: Person, route: string, body: object) =>
    succeed(person.post(route, { id: randomUUID(), deviceAt: server.clock.inMinutes(0), ...body }));
  const site = await company.addSite({
    accessNotes: 'Żaneta Wróblewska has the spare key',
    taskTitles: ['Ask Wróblewska, Żaneta for the list'],
  });
  const plan = {
    siteId: site.id,
    start: at('09:00'),
    end: at('17:00'),
    instructions: 'Żaneta Wróblewska opens up',
    repeat: { weekdays: [1] },
  };
  const shift = await company.addShift([zaneta], plan);
  await succeed(office.post('/employer/invitations', { userIds: [zaneta.id] }));
  await succeed(server.stranger.post('/auth/lookup', { email: EMAIL }));

  for (const time of ['09:00', '09:20']) {
    server.clock.set(at(time));
    for (const job of attendanceJobs) await job.run(server.ctx, {});
  }
  await succeed(zaneta.clock(shift, 'in', { ...DOOR, accuracyM: 300, overrideReason: WORDS.override }));
  server.clock.set(at('12:00'));
  await write(zaneta, '/route-points', {
    shiftId: shift.id,
    points: [{ id: randomUUID(), at: at('11:00'), ...STAIRS, accuracyM: 8 }],
  });
  await succeed(sendPhoto(zaneta, { shiftId: shift.id, caption: WORDS.caption }));
  await write(zaneta, '/issues', {
    shiftId: shift.id,
    category: 'safety',
    description: WORDS.issue,
    photoIds: [],
  });

  const threadId = directThreadId(zaneta.id, dana.id);
  const selfie = await succeed(
    sendPhoto(zaneta, { kind: 'chat', threadId }, await plainPicture(90, 70, 'red').jpeg().toBuffer()),
  );
  await write(zaneta, '/messages', { threadId, text: WORDS.message, photoId: selfie.id });
  await write(dana, '/messages', {
    threadId: dana.id,
    text: `Get well, Żaneta Wróblewska! Write to her at ${EMAIL.toUpperCase()}.`,
  });

  server.clock.set(at('17:00'));
  const out = await succeed(zaneta.clock(shift, 'out', DOOR));
  server.clock.set(at('18:00'));
  await write(zaneta, '/correction-requests', {
    shiftId: shift.id,
    voids: [out.id],
    events: drafts([['out', '17:20']]),
    reason: WORDS.request,
  });
  return { threadId, selfie: (await zaneta.get(`/photos/${selfie.id}/file`)).bytes };
}

test('once her week is approved Żaneta is erased without trace, and her hours and payslip stand', async () => {
  server.clock.set(at('08:00'));
  const company = await server.company();
  const { admin: office } = company;
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const zaneta = await company.hire('Żaneta Wróblewska', { email: EMAIL, supervisorId: dana.id });
  const { threadId, selfie } = await leaveTraces(company, dana, zaneta);
  const payslip = await succeed(issuePayslip(office, zaneta));

  const request = await succeed(ask(zaneta));
  expect(await complete(office, request)).toMatchObject({
    status: 409,
    body: { error: { code: 'unapproved_hours' } },
  });
  const waiting = await succeed(office.get<Page<DeletionCase>>('/employer/deletion-requests'));
  expect(waiting.items).toMatchObject([{ status: 'pending', waitsFor: { weeks: [WEEK], undecided: 1 } }]);

  const exceptions = await succeed(office.get<Page<{ id: string }>>('/employer/exceptions'));
  await succeed(
    office.post('/employer/exceptions/accept', {
      ids: exceptions.items.map(({ id }) => id),
      reason: 'Żaneta rang me',
    }),
  );
  await succeed(office.post('/employer/timesheets/approve', { weekStart: WEEK, userIds: [zaneta.id] }));
  const before = await everythingStored(payslip.fileKey);
  expect([...TRACES, 'workerName', selfie].filter((trace) => !before.includes(trace))).toEqual([]);

  const done = await succeed(complete(office, request));
  expect(done).toMatchObject({ status: 'done', payrollId: expect.stringMatching(/^DEL-/) });
  const after = await everythingStored(payslip.fileKey);
  expect([...TRACES, EMAIL.toUpperCase(), selfie].filter((trace) => after.includes(trace))).toEqual([]);

  expect((await office.get(`/employer/timesheets/${WEEK}/${zaneta.id}`)).body).toMatchObject({
    status: 'approved',
    workedMinutes: 480,
  });
  const payroll = await office.get<string>(
    `/employer/payroll-export?from=${WEEK}&to=${WEEK}&layout=standard`,
  );
  expect(payroll.body).toContain(`${done.payrollId},Deleted,person,,480,8.00`);
  const { items: kept } = await succeed(office.get<IssuedPage>('/employer/pay-documents'));
  expect(kept).toMatchObject([{ id: payslip.id, payrollId: done.payrollId }]);
  expect((await office.get(`/pay-documents/${payslip.id}/file`)).status).toBe(200);

  expect((await zaneta.get('/me')).status).toBe(401);
  expect((await server.stranger.post('/auth/lookup', { email: EMAIL })).status).toBe(404);
  const textsIn = async (id: string) =>
    (await succeed(dana.get<Page<Message>>(`/threads/${id}/messages`))).items.map(({ text }) => text);
  expect(await textsIn(dana.id)).toEqual(['Get well, […]! Write to her at […].']);
  expect(await textsIn(threadId)).toEqual([]);
  expect(await succeed(complete(office, request))).toEqual(done);
});

test('asking twice, or from two phones, makes one request, which only their own company can complete', async () => {
  const company = await server.company();
  const amara = await company.hire('Amara Okafor', { payrollId: '00101' });
  const [id, otherId] = [randomUUID(), randomUUID()];
  const first = await ask(amara, id);

  expect(first).toMatchObject({ status: 201, body: { id, userId: amara.id, status: 'pending' } });
  expect(await ask(amara, id)).toMatchObject({ status: 200, body: first.body });
  expect(await ask(amara, otherId)).toMatchObject({ status: 200, body: { id: otherId } });
  expect((await amara.get('/deletion-requests')).body).toMatchObject({ items: [{ id }] });
  expect((await ask(company.admin, id)).status).toBe(404);
  expect((await complete((await server.company()).admin, first.body)).status).toBe(404);
  expect((await complete(company.admin, first.body)).body).toMatchObject({
    status: 'done',
    payrollId: '00101',
  });
});

test('a name that is also a word, a street or someone else’s is not taken out of what others wrote', async () => {
  const company = await server.company();
  const mark = await company.hire('Mark Green', { email: 'mark@post.example' });
  const amara = await company.hire('Amara Okafor');
  const accessNotes =
    'Mark the wet floor, and mark green bins on Green Lane. Ask Mark at anne.mark@post.example.';
  const site = await company.addSite({ accessNotes });
  const instructions = 'Green cloths only. Covering for Mark Green (mark@post.example).';
  const shift = await company.addShift([amara, mark], { siteId: site.id, instructions });
  await succeed(complete(company.admin, await succeed(ask(mark))));
  expect(await succeed(amara.get(`/shifts/${shift.id}`))).toMatchObject({
    site: { accessNotes },
    instructions: 'Green cloths only. Covering for […] ([…]).',
    assigneeIds: [amara.id],
  });
});

test('the only administrator cannot be erased', async () => {
  const { admin } = await server.company();
  const refusal = await complete(admin, await succeed(ask(admin)));
  expect(refusal).toMatchObject({ status: 409, body: { error: { code: 'last_administrator' } } });
  expect((await admin.get('/deletion-requests')).body).toMatchObject({ items: [{ status: 'pending' }] });
});
