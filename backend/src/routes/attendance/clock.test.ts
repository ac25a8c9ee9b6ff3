import { randomUUID } from 'node:crypto';
import type { ClockEvent, ClockEventType, RoutePoint } from '@shiftlark/core/attendance/types';
import { moveBy } from '@shiftlark/core/geo/projection';
import type { Page } from '@shiftlark/core/http';
import type { Shift } from '@shiftlark/core/rota/types';
import { afterAll, describe, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Person } from '../../../../dev/testing/company';
import { listenAs } from '../../../../dev/testing/live';
import { startTestServer } from '../../../../dev/testing/server';
import { at, WEEK, Workplace } from '../../../../dev/testing/workplace';

const server = await startTestServer();
afterAll(() => server.stop());

async function dayShift(now: string) {
  const work = await Workplace.open(server, now);
  return { work, amara: work.amara, shift: await work.shift() };
}

const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });

const statusOf = async (person: Person, shift: Shift) =>
  (await person.get<Shift>(`/shifts/${shift.id}`)).body.status;

function tapWithWrongClock(
  person: Person,
  shift: Shift,
  type: ClockEventType,
  tapped: string,
  sent = tapped,
) {
  const { lat, lng } = shift.site;
  const event = { id: randomUUID(), shiftId: shift.id, type, deviceAt: at(tapped), lat, lng, accuracyM: 10 };
  return succeed(person.post<ClockEvent>('/clock-events', event, { 'x-device-time': at(sent) }));
}

describe('a live clock-in', () => {
  test('is allowed exactly 15 minutes before the start, and refused a second earlier', async () => {
    const { amara, shift } = await dayShift('08:44:59');
    expect(await amara.clock(shift, 'in')).toMatchObject(refusal(409, 'outside_window'));
    server.clock.set(at('08:45'));
    const { status, body } = await amara.clock(shift, 'in', {
      ...moveBy(shift.site, { northM: 40 }),
      verified: false,
    });
    expect([status, body.verified, body.claim, body.flags]).toEqual([201, true, false, []]);
    expect(body.distanceM).toBeCloseTo(40, 1);
  });

  test('is stored once when its reply is lost and it is sent three times', async () => {
    const { work, amara, shift } = await dayShift('09:00');
    const id = randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => amara.clock(shift, 'in', { id })));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 201]);
    const { clockEvents } = await work.timesheet();
    for (const reply of replies) expect([reply.body]).toEqual(clockEvents);
  });

  test('is one of twenty at once with different ids, and nineteen are refused', async () => {
    const { work, amara, shift } = await dayShift('09:00');
    const other = await work.shift();
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, n) => amara.clock(n % 2 ? shift : other, 'in')),
    );
    expect(replies.filter((reply) => reply.status !== 201)).toMatchObject(
      Array(19).fill(refusal(409, 'already_clocked_in')),
    );
    expect((await work.timesheet()).clockEvents).toHaveLength(1);
  });

  test('needs a reason away from the site, which a clock-out never does', async () => {
    const { amara, shift } = await dayShift('09:00');
    const away = moveBy(shift.site, { northM: 2000 });
    expect(await amara.clock(shift, 'in', { ...away, overrideReason: ' van ' })).toMatchObject(
      refusal(422, 'reason_required'),
    );
    const stored = { status: 201, body: { verified: false } };
    expect(await amara.clock(shift, 'in', { ...away, overrideReason: 'Fetching keys' })).toMatchObject(
      stored,
    );
    expect(await amara.clock(shift, 'out', { lat: null, lng: null, accuracyM: null })).toMatchObject(stored);
  });

  test("is refused on a cancelled shift, and a colleague's shift is not found", async () => {
    const { work, amara, shift } = await dayShift('09:00');
    expect(await work.dana.clock(shift, 'in')).toMatchObject(refusal(404, 'not_found'));
    await work.editShift(shift, { status: 'cancelled' });
    expect(await amara.clock(shift, 'in')).toMatchObject(refusal(409, 'shift_cancelled'));
  });

  test("takes the server's time when the phone's clock is two hours slow", async () => {
    const { amara, shift } = await dayShift('09:00');
    expect(await tapWithWrongClock(amara, shift, 'in', '07:00')).toMatchObject({
      deviceAt: at('07:00'),
      effectiveAt: at('09:00'),
      flags: ['time_gap', 'clock_skew'],
    });
  });

  test('stays after the clock-out before it, when a wrong clock meets a slow network', async () => {
    const { work, amara, shift } = await dayShift('09:00');
    await tapWithWrongClock(amara, shift, 'in', '07:00');
    server.clock.set(at('12:00:15'));
    await tapWithWrongClock(amara, shift, 'out', '10:00:00', '10:00:05');
    await tapWithWrongClock(amara, shift, 'in', '10:00:04', '10:00:15');
    server.clock.set(at('17:00'));
    await tapWithWrongClock(amara, shift, 'out', '15:00');
    expect(await work.minutes()).toBe(480);
  });

  test('reaches the crew, the supervisor and the office, and the shift ends with its last stint', async () => {
    const work = await Workplace.open(server, '09:00');
    const { amara, dana, office } = work;
    const ben = await work.company.hire('Ben Carter');
    const heard = await Promise.all([listenAs(amara), listenAs(ben), listenAs(dana), listenAs(office)]);
    const shift = await work.shift('09:00', '17:00', [amara, ben]);
    await expect.poll(() => heard[1].alerts).toHaveLength(1);
    heard[1].changes.length = 0;

    await amara.clock(shift, 'in');
    await expect.poll(() => heard[0].changes).toContainEqual({ resource: 'timesheet', id: WEEK });
    await expect.poll(() => heard[1].changes).toContainEqual({ resource: 'shift', id: shift.id });
    await expect.poll(() => heard[2].changes).toContainEqual({ resource: 'attendance', id: amara.id });
    await expect.poll(() => heard[3].changes).toContainEqual({ resource: 'attendance', id: amara.id });
    for (const { socket } of heard) socket.close();

    await ben.clock(shift, 'in');
    server.clock.set(at('17:00'));
    await amara.clock(shift, 'out');
    expect(await statusOf(amara, shift)).toBe('in_progress');
    await ben.clock(shift, 'out');
    expect(await statusOf(amara, shift)).toBe('completed');
  });
});

describe('late events', () => {
  test('pay a night in a basement that had already been marked missed', async () => {
    const work = await Workplace.open(server, 'Tue 07:10');
    const night = await work.shift('22:00', 'Tue 06:00');
    expect(await statusOf(work.amara, night)).toBe('missed');
    const events = await work.sync(night, ['in', '22:00'], ['out', 'Tue 06:00']);
    expect(events.map((event) => event.flags)).toEqual([['time_gap'], ['time_gap']]);
    expect([await work.minutes(), await statusOf(work.amara, night), await work.blockers()]).toEqual([
      480,
      'completed',
      [],
    ]);
  });

  test('from two phones are split where the second shift began', async () => {
    const { work, shift } = await dayShift('Tue 08:00');
    const second = await work.shift('12:00', '15:00');
    await work.sync(shift, ['in', '09:00'], ['out', '12:10']);
    const [clockIn] = await work.sync(second, ['in', '12:00'], ['out', '15:00']);
    expect(clockIn?.flags).toContain('overlap');
    expect((await work.timesheet()).shifts.map((row) => row.workedMinutes)).toEqual([180, 180]);
    expect(await work.blockers()).toEqual(['overlap']);
  });

  test('become a claim outside the window, or on a shift since taken away', async () => {
    const { work, shift } = await dayShift('Wed 08:00');
    const taken = await work.shift('Tue 09:00', 'Tue 17:00');
    await work.editShift(taken, { assigneeIds: [work.dana.id] });
    expect(await work.sync(shift, ['in', '08:00'])).toMatchObject([
      { claim: true, claimCause: 'outside_window' },
    ]);
    expect(await work.sync(taken, ['in', 'Tue 09:00'])).toMatchObject([
      { claim: true, claimCause: 'shift_cancelled' },
    ]);
    expect(await work.minutes()).toBe(0);
  });

  test('are kept from a phone whose clock had been reset to 1970', async () => {
    const { work, amara, shift } = await dayShift('12:00');
    expect(await amara.clock(shift, 'in', { deviceAt: '1970-01-01T00:00:00+01:00' })).toMatchObject({
      status: 201,
      body: { claim: true },
    });
    expect(await work.exceptions()).toMatchObject([{ kind: 'claim', weekStart: WEEK }]);
  });

  test("of a leaver's last shift are delivered, and none from after they left", async () => {
    const { work, amara, shift } = await dayShift('18:00');
    await succeed(work.office.patch(`/employer/people/${amara.id}`, { active: false }));
    server.clock.set(at('Fri 10:00'));
    await work.sync(shift, ['in', '09:00'], ['out', '17:00']);
    expect((await amara.clock(shift, 'in', { deviceAt: at('18:01') })).status).toBe(401);
    expect(await work.office.get(`/employer/timesheets/${WEEK}/${amara.id}`)).toMatchObject({
      body: { workedMinutes: 480 },
    });
  });
});

describe('route points', () => {
  const pointsAt = (shift: Shift, ...times: string[]) =>
    times.map((time) => ({
      id: randomUUID(),
      at: at(time),
      lat: shift.site.lat,
      lng: shift.site.lng,
      accuracyM: 8,
    }));

  const send = (person: Person, shift: Shift, points: unknown, headers = {}) =>
    person.post('/route-points', { id: randomUUID(), shiftId: shift.id, points }, headers);

  async function storedTimes(work: Workplace, shift: Shift) {
    const { items } = await succeed(
      work.office.get<Page<RoutePoint>>(`/employer/shifts/${shift.id}/route-points`),
    );
    return items.map((point) => point.at);
  }

  test('are stored only inside a stint, once each, and a later clock-out removes those after it', async () => {
    const { work, amara, shift } = await dayShift('12:30');
    await work.sync(shift, ['in', '09:00']);
    const points = pointsAt(shift, '08:59:59', '09:00', '12:00', '12:01', '15:00');
    expect(await send(amara, shift, points)).toMatchObject({
      status: 200,
      body: { stored: 3, discarded: 2 },
    });
    await send(amara, shift, points);
    await send(amara, shift, pointsAt(shift, '12:20'));
    expect(await storedTimes(work, shift)).toEqual(['09:00', '12:00', '12:01', '12:20'].map(at));

    await work.sync(shift, ['out', '12:00']);
    expect(await storedTimes(work, shift)).toEqual(['09:00', '12:00'].map(at));
  });

  test('that race a clock-out never end up outside the stint', async () => {
    const { work, amara, shift } = await dayShift('12:30');
    await work.sync(shift, ['in', '09:00']);
    const batch = () => send(amara, shift, pointsAt(shift, '11:00', '12:10'));
    await Promise.all([
      batch(),
      batch(),
      batch(),
      work.sync(shift, ['out', '12:00']),
      batch(),
      batch(),
      batch(),
    ]);
    expect(await storedTimes(work, shift)).toEqual(Array(6).fill(at('11:00')));
  });

  test('get the same clock correction as events', async () => {
    const { work, amara, shift } = await dayShift('10:00');
    await work.sync(shift, ['in', '09:00']);
    await send(amara, shift, pointsAt(shift, '07:30'), { 'x-device-time': at('08:00') });
    expect(await storedTimes(work, shift)).toEqual([at('09:30')]);
  });

  test('are evidence for a claim, and go when it is declined', async () => {
    const { work, amara, shift } = await dayShift('18:00');
    await work.sync(shift, ['in', '07:00'], ['out', '08:00']);
    await send(amara, shift, pointsAt(shift, '07:30', '08:30'));
    expect(await storedTimes(work, shift)).toEqual([at('07:30')]);
    await work.decide('decline', 'claim');
    expect(await storedTimes(work, shift)).toEqual([]);
  });

  test("come page by page, and a worker sees no one's but their own", async () => {
    const work = await Workplace.open(server, '09:00');
    const shift = await work.shift('09:00', '17:00', [work.amara, work.dana]);
    server.clock.set(at('10:00'));
    for (const person of [work.amara, work.dana]) {
      await person.clock(shift, 'in', { deviceAt: at('09:00') });
      await send(person, shift, pointsAt(shift, '09:10', '09:20'));
    }
    const path = `/shifts/${shift.id}/route-points`;
    const first = await succeed(work.office.get<Page<RoutePoint>>(`/employer${path}?limit=3`));
    const rest = await succeed(
      work.office.get<Page<RoutePoint>>(`/employer${path}?cursor=${first.nextCursor ?? ''}`),
    );
    expect([...first.items, ...rest.items].map((point) => point.at)).toEqual(
      ['09:10', '09:20', '09:10', '09:20'].map(at),
    );
    expect((await work.dana.get(path)).body).toMatchObject({
      items: Array(2).fill({ userId: work.dana.id }),
    });
    expect((await work.office.get(path)).status).toBe(404);
    expect((await (await server.company()).admin.get(`/employer${path}`)).status).toBe(404);
  });

  test('show presence by where the site was, and never change pay', async () => {
    const { work, amara, shift } = await dayShift('18:00');
    await work.sync(shift, ['in', '09:00'], ['out', '10:00']);
    await send(amara, shift, pointsAt(shift, '09:00', '09:05', '09:10'));
    await succeed(work.office.patch(`/employer/sites/${shift.siteId}`, { lat: 51.5 }));
    expect((await work.timesheet()).shifts).toMatchObject([
      {
        workedMinutes: 60,
        flags: ['time_gap', 'presence_gap'],
        stints: [{ presence: { onSiteMinutes: 15, awayMinutes: 0, unknownMinutes: 45 } }],
      },
    ]);
    expect(await work.blockers()).toEqual([]);
  });

  test('are refused whole, naming the field, when one is wrong or there are too many', async () => {
    const { work, amara, shift } = await dayShift('10:00');
    await work.sync(shift, ['in', '09:00']);
    const [good] = pointsAt(shift, '09:30');
    const wrongs = {
      'points[1].lat': [good, { ...good, lat: '53' }],
      'points[0].id': [null],
    };
    for (const [field, points] of Object.entries(wrongs)) {
      const reply = await send(amara, shift, points);
      expect(reply.status).toBe(400);
      expect(reply.body).toHaveProperty(['error', 'fields', field]);
    }
    expect((await send(amara, shift, Array(501).fill(good))).status).toBe(413);
    expect(await storedTimes(work, shift)).toEqual([]);
  });
});
