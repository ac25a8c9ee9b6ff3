import { randomUUID } from 'node:crypto';
import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { SignedIn, SignInChallenge } from '@shiftlark/core/account/types';
import type { Page } from '@shiftlark/core/http';
import type { Shift, WorkerShift } from '@shiftlark/core/rota/types';
import { Client, succeed } from '../testing/client';
import { startTestServer } from '../testing/server';
import type { PayFigures } from './records';
import { startMemoryServer } from './server';

const at = (time: string) => new Date(`2027-02-03T${time}Z`).toISOString();
const NINE_TO_FIVE = { start: at('09:00'), end: at('17:00') };
const JPEG = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

const [real, memory] = await Promise.all([startTestServer(), startMemoryServer()]);
afterAll(() => Promise.all([real.stop(), memory.stop()]));
real.clock.set(at('08:00'));
const company = await real.company();

function blankPdf() {
  const pdf = new PDFDocument();
  pdf.end();
  return buffer(pdf);
}

type Hired = { id: string; email: string; token: string };

// What the employer does is all that differs between the two.
const SERVERS = {
  'the real server': {
    url: real.url,
    clock: real.clock,
    companyCode: company.code,
    hire: (name: string): Promise<Hired> => company.hire(name),
    codeSentTo: ({ email }: Hired) => real.inbox.messagesTo(email)[0]!.code!,
    addShift: (worker: Hired, times = NINE_TO_FIVE) => company.addShift([worker], times),
    cancel: (shift: Shift) =>
      succeed(company.admin.patch(`/employer/shifts/${shift.id}`, { status: 'cancelled' })),
    issuePay: async ({ id }: Hired, figures: PayFigures) =>
      succeed(
        company.admin.upload(
          '/employer/pay-documents',
          { userId: id, ...figures },
          { content: await blankPdf(), name: 'pay.pdf' },
        ),
      ),
  },
  'the in-memory server': {
    url: memory.url,
    clock: memory.clock,
    companyCode: memory.records.workspace.code,
    hire: async (name: string): Promise<Hired> => memory.records.hire(name),
    codeSentTo: ({ id }: Hired) => memory.records.codes.get(id)!.code,
    addShift: async (worker: Hired, times = NINE_TO_FIVE) => memory.records.addShift([worker], times),
    cancel: async (shift: Shift) => memory.records.cancel(shift),
    issuePay: async (worker: Hired, figures: PayFigures) => memory.records.issuePay(worker, figures),
  },
};

const refusal = (status: number, code: string) => ({
  status,
  body: { error: { code, message: expect.any(String) } },
});

describe.each(Object.entries(SERVERS))('%s', (_name, server) => {
  const stranger = new Client(server.url);
  let amara: Hired;
  let phone: Client;
  let shift: Shift;

  beforeEach(async () => {
    server.clock.set(at('09:00'));
    amara = await server.hire('Amara Okafor');
    phone = new Client(server.url, amara.token);
    shift = await server.addShift(amara);
  });

  const tap = (type: string, changes = {}) => ({
    id: randomUUID(),
    shiftId: shift.id,
    type,
    deviceAt: server.clock.now().toISOString(),
    lat: shift.site.lat,
    lng: shift.site.lng,
    accuracyM: 10,
    mockDetected: false,
    ...changes,
  });
  const clock = (type: string, changes = {}) => phone.post('/clock-events', tap(type, changes));
  const lookUp = (who: object) => stranger.post<SignInChallenge>('/auth/lookup', who);
  const ownShifts = async (query = 'from=2027-02-01&to=2027-02-07') =>
    (await succeed(phone.get<Page<WorkerShift>>(`/shifts?${query}`))).items;

  test('a company code names the company, and an unknown code or e-mail is told apart', async () => {
    expect((await lookUp({ companyCode: ` ${server.companyCode.toLowerCase()} ` })).body).toEqual({
      workspace: {
        id: expect.any(String),
        name: 'Brightwell Cleaning',
        logoUrl: null,
        primaryColor: '#2563EB',
      },
      challengeId: null,
    });
    expect(await lookUp({ companyCode: 'NOBODY' })).toMatchObject(refusal(404, 'unknown_company_code'));
    expect(await lookUp({ email: 'nobody@nowhere.example' })).toMatchObject(refusal(404, 'no_account'));
  });

  test('the code signs Amara in once, and her token opens the branding', async () => {
    const { challengeId } = await succeed(lookUp({ email: amara.email.toUpperCase() }));
    const code = server.codeSentTo(amara);
    const verify = (tried: string) => stranger.post<SignedIn>('/auth/verify', { challengeId, code: tried });

    expect(await lookUp({ email: amara.email })).toMatchObject(refusal(429, 'resend_too_soon'));
    expect(await verify(code === '000000' ? '000001' : '000000')).toMatchObject(refusal(400, 'wrong_code'));
    const { token, user, workspace } = await succeed(verify(code));
    expect(user).toMatchObject({
      id: amara.id,
      displayName: 'Amara Okafor',
      role: 'operative',
      pushEnabled: true,
    });
    expect(workspace).toMatchObject({ timezone: 'Europe/London', geofenceDefaultM: 150 });
    expect(await verify(code)).toMatchObject(refusal(400, 'code_expired'));
    expect((await new Client(server.url, token).get('/workspace/branding')).body).toEqual({
      name: 'Brightwell Cleaning',
      logoUrl: null,
      primaryColor: '#2563EB',
    });
  });

  test('a code has expired after ten minutes', async () => {
    const { challengeId } = await succeed(lookUp({ email: amara.email }));
    server.clock.set(at('09:10'));
    const reply = await stranger.post('/auth/verify', { challengeId, code: server.codeSentTo(amara) });
    expect(reply).toMatchObject(refusal(400, 'code_expired'));
  });

  test('an unknown token gets a 401 that still bears the server’s time', async () => {
    const reply = await new Client(server.url, 'expired').get('/shifts');
    expect(reply).toMatchObject(refusal(401, 'unauthorized'));
    expect(reply.headers.get('x-server-time')).toBe(at('09:00'));
  });

  test('the schedule holds her own shifts between the two dates, with her clock events', async () => {
    await server.addShift(await server.hire('Tomasz Nowak'));
    const later = await server.addShift(amara, {
      start: '2027-02-07T22:00:00.000Z',
      end: '2027-02-08T06:00:00.000Z',
    });
    const event = tap('in');
    await phone.post('/clock-events', event);

    expect(await ownShifts()).toMatchObject([
      {
        id: shift.id,
        ...NINE_TO_FIVE,
        status: 'in_progress',
        weekStart: '2027-02-01',
        site: { name: 'Harbour House', radiusM: 150 },
        tasks: [],
        clockEvents: [
          { id: event.id, type: 'in', effectiveAt: at('09:00'), cutoffAt: at('21:00'), voided: false },
        ],
      },
      { id: later.id, status: 'scheduled', weekStart: null, clockEvents: [] },
    ]);
    expect(await ownShifts('from=2027-02-04&to=2027-02-06')).toEqual([]);
  });

  test('a clock-in sent three times is stored once', async () => {
    const event = tap('in');
    const first = await phone.post('/clock-events', event);
    expect(first).toMatchObject({
      status: 201,
      body: { ...event, verified: true, distanceM: 0, claim: false, flags: [] },
    });

    server.clock.set(at('09:30'));
    for (let resend = 0; resend < 2; resend++) {
      expect(await phone.post('/clock-events', event)).toMatchObject({
        status: 200,
        body: first.body as object,
      });
    }
    expect((await ownShifts())[0]!.clockEvents).toHaveLength(1);
  });

  test('a live clock-in is refused for each broken rule', async () => {
    server.clock.set(at('08:44:59'));
    expect(await clock('in')).toMatchObject(refusal(409, 'outside_window'));
    server.clock.set(at('08:45'));
    expect(await clock('in', { lat: 53.5 })).toMatchObject(refusal(422, 'reason_required'));
    expect(await clock('in', { lat: 53.5, overrideReason: 'At the depot' })).toMatchObject({
      status: 201,
      body: { verified: false },
    });
    expect(await clock('in')).toMatchObject(refusal(409, 'already_clocked_in'));
    await server.cancel(shift);
    expect(await clock('in')).toMatchObject(refusal(409, 'shift_cancelled'));
  });

  test('a late clock-in on a cancelled shift is kept as a claim', async () => {
    await server.cancel(shift);
    server.clock.set(at('18:00'));
    expect(await clock('in', { deviceAt: at('09:00') })).toMatchObject({
      status: 201,
      body: { claim: true, effectiveAt: at('09:00'), at: at('18:00'), flags: ['time_gap'] },
    });
  });

  test('a phone that is two hours slow is paid by the server’s clock', async () => {
    const reply = await phone.post('/clock-events', tap('in', { deviceAt: at('07:00') }), {
      'x-device-time': at('07:00'),
    });
    expect(reply.body).toMatchObject({
      deviceAt: at('07:00'),
      effectiveAt: at('09:00'),
      flags: ['time_gap', 'clock_skew'],
    });
  });

  test('bad input names its field, and someone else’s shift is not found', async () => {
    expect(await clock('lunch')).toMatchObject({
      status: 400,
      body: { error: { fields: { type: expect.any(String) } } },
    });
    const others = await server.addShift(await server.hire('Tomasz Nowak'));
    expect(await clock('in', { shiftId: others.id })).toMatchObject(refusal(404, 'not_found'));
  });

  test('route points are stored only between clock-in and clock-out', async () => {
    await clock('in');
    server.clock.set(at('10:00'));
    await clock('out');
    server.clock.set(at('10:30'));

    const points = ['08:59', '09:01', '09:59', '10:01'].map((time) => ({
      id: randomUUID(),
      at: at(time),
      lat: 53.48,
      lng: -2.25,
      accuracyM: 9,
    }));
    const batch = { id: randomUUID(), shiftId: shift.id, points };
    expect(await phone.post('/route-points', batch)).toMatchObject({
      status: 200,
      body: { id: batch.id, stored: 2, discarded: 2 },
    });
  });

  test('a shift takes twenty photos, each once, and nothing that is not a photo', async () => {
    const upload = (id: string, content: Buffer | string = JPEG) =>
      phone.upload('/photos', { id, shiftId: shift.id, kind: 'before', takenAt: at('09:00') }, { content });
    const id = randomUUID();

    expect(await upload(randomUUID(), 'plain words')).toMatchObject(refusal(422, 'not_an_image'));
    expect(await upload(id)).toMatchObject({
      status: 201,
      body: { id, width: 40, height: 30, caption: null, uploadState: 'uploaded' },
    });
    await Promise.all(Array.from({ length: 19 }, () => succeed(upload(randomUUID()))));
    expect(await upload(id)).toMatchObject({ status: 200, body: { id } });
    expect(await upload(randomUUID())).toMatchObject(refusal(409, 'photo_limit'));
  });

  test('an issue is open at once, without waiting for its photo', async () => {
    const report = {
      id: randomUUID(),
      shiftId: shift.id,
      category: 'supplies',
      description: 'The mop heads have run out.',
      photoIds: [randomUUID()],
      deviceAt: at('09:00'),
    };
    expect(await phone.post('/issues', report)).toMatchObject({
      status: 201,
      body: { ...report, siteId: shift.siteId, status: 'open' },
    });
    expect(await phone.post('/issues', report)).toMatchObject({ status: 200, body: { id: report.id } });
  });

  test('pay documents are her own, and can be narrowed to a kind', async () => {
    const figures = {
      periodStart: '2027-01-01',
      periodEnd: '2027-01-31',
      gross: '1900.00',
      net: '1612.45',
      currency: 'GBP',
    };
    await server.issuePay(amara, { ...figures, kind: 'payslip' });
    await server.issuePay(amara, { ...figures, kind: 'receipt' });
    await server.issuePay(await server.hire('Tomasz Nowak'), { ...figures, kind: 'payslip' });

    expect((await phone.get<Page<unknown>>('/pay-documents')).body.items).toHaveLength(2);
    expect((await phone.get('/pay-documents?kind=payslip')).body).toMatchObject({
      items: [{ ...figures, kind: 'payslip', userId: amara.id }],
      nextCursor: null,
    });
  });

  test('a deletion request is pending, however often it is sent', async () => {
    const id = randomUUID();
    const body = { id, userId: amara.id, status: 'pending', createdAt: at('09:00') };
    expect(await phone.post('/deletion-requests', { id })).toMatchObject({ status: 201, body });
    expect(await phone.post('/deletion-requests', { id })).toMatchObject({ status: 200, body });
  });
});
