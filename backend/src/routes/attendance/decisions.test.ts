import { randomUUID } from 'node:crypto';
import type { BulkDecision, ExceptionPage } from '@shiftlark/core/attendance/exception-types';
import { HOUR_MS } from '@shiftlark/core/time/units';
import { afterAll, describe, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import { startTestServer } from '../../../../dev/testing/server';
import { at, drafts, stint, Workplace } from '../../../../dev/testing/workplace';

const server = await startTestServer();
afterAll(() => server.stop());

const NINE_TO_FIVE = stint('09:00', '17:00');
const NO_FIX = { lat: null, lng: null, accuracyM: null, overrideReason: 'No signal in the basement' };

async function theDayAfter() {
  const work = await Workplace.open(server, 'Tue 08:00');
  return { work, shift: await work.shift() };
}

describe('a claim', () => {
  test('on a shift cancelled while Amara was offline is paid once accepted', async () => {
    const { work, shift } = await theDayAfter();
    await work.editShift(shift, { status: 'cancelled' });
    await work.sync(shift, ...NINE_TO_FIVE);
    expect([await work.minutes(), await work.blockers()]).toEqual([0, ['claim']]);

    expect(await work.decide('accept', 'claim')).toMatchObject({
      byName: 'Helen Marsh',
      at: at('Tue 08:00'),
      reason: 'Checked with Dana',
    });
    expect(await work.alerts(work.amara, 'timesheet')).toEqual([{ outcome: 'accepted' }]);
    expect([await work.minutes(), await work.blockers()]).toEqual([480, []]);
  });

  test("is what the phone's own times become after the office has entered the shift", async () => {
    const { work, shift } = await theDayAfter();
    await succeed(work.correct(shift, NINE_TO_FIVE));
    expect(await work.sync(shift, ...stint('09:02', '19:00'))).toMatchObject([
      { claim: true },
      { claim: true },
    ]);
    expect(await work.minutes()).toBe(480);
    await work.decide('accept', 'claim');
    expect([await work.minutes(), await work.blockers()]).toEqual([598, []]);
  });

  test('is only the event that competes, and accepting it voids only its rival', async () => {
    const { work, shift } = await theDayAfter();
    await succeed(work.correct(shift, stint('09:00', '12:00')));
    const events = await work.sync(shift, ['out', '12:15'], ...stint('13:00', '17:00'));
    expect(events.map((event) => event.claim)).toEqual([true, false, false]);
    expect((await work.decide('accept', 'claim')).voided).toMatchObject(drafts([['out', '12:00']]));
    expect(await work.minutes()).toBe(435);
  });
});

describe.each([
  { kind: 'claim', taps: stint('08:00', '17:00'), now: 0, accept: 540, decline: 0 },
  { kind: 'automatic', taps: [['in', '09:00']], now: 720, accept: 720, decline: 480 },
  {
    kind: 'open_break',
    taps: [...NINE_TO_FIVE, ['break_start', '12:00']],
    now: 180,
    accept: 180,
    decline: 480,
  },
  { kind: 'no_clock_in', taps: [['out', '17:00']], now: 0, accept: 0, decline: 0 },
] as const)('$kind blocks approval and shows what each answer would pay', (story) => {
  test.each(['accept', 'decline'] as const)('%s', async (verb) => {
    const { work, shift } = await theDayAfter();
    for (const [type, when] of story.taps) await work.sync(shift, [type, when]);
    expect(await work.blockers()).toEqual([story.kind]);
    const effect = {
      minutesNow: story.now,
      minutesIfAccepted: story.accept,
      minutesIfDeclined: story.decline,
    };
    expect(await work.exceptions()).toMatchObject([
      { kind: story.kind, userId: work.amara.id, shiftId: shift.id, effect },
    ]);

    const decision = await work.decide(verb, story.kind);
    expect(await work.blockers()).toEqual([]);
    expect(await work.timesheet()).toMatchObject({
      workedMinutes: story[verb],
      shifts: [{ corrections: [decision] }],
    });
  });
});

describe('other exceptions', () => {
  test('declining an overlap ends the forgotten shift when it was due to end', async () => {
    const { work, shift } = await theDayAfter();
    const evening = await work.shift('19:00', '21:00');
    await work.sync(shift, ['in', '09:00']);
    await work.sync(evening, ...stint('19:00', '21:00'));
    expect(await work.decide('decline', 'overlap')).toMatchObject({ minutesBefore: 600, minutesAfter: 480 });
    expect([await work.minutes(), await work.blockers()]).toEqual([600, []]);
  });

  test('a clock that was put right before sending blocks approval, and its true time is offered', async () => {
    const { work, shift } = await theDayAfter();
    const { body } = await work.amara.clock(shift, 'in', {
      deviceAt: at('07:00'),
      clockOffsetMs: 2 * HOUR_MS,
    });
    await work.sync(shift, ['out', '17:00']);
    expect(body).toMatchObject({ flags: ['time_gap', 'clock_changed'], offeredAt: at('09:00') });
    expect(await work.blockers()).toEqual(['claim', 'clock_changed']);
    await work.decide('accept', 'clock_changed');
    expect([await work.minutes(), await work.blockers()]).toEqual([480, []]);
  });

  test('an unverified shift is listed with its reason, and neither blocks nor loses its pay', async () => {
    const { work, shift } = await theDayAfter();
    for (const [type, when] of NINE_TO_FIVE)
      await work.amara.clock(shift, type, { ...NO_FIX, deviceAt: at(when) });
    expect(await work.exceptions()).toMatchObject([
      { kind: 'unverified', blocksApproval: false, clockEvents: [NO_FIX, NO_FIX] },
    ]);
    expect((await work.timesheet()).blockers).toEqual([]);
    await work.decide('decline', 'unverified');
    expect([await work.minutes(), await work.alerts(work.amara, 'timesheet')]).toEqual([
      480,
      [{ outcome: 'declined' }],
    ]);
  });

  test('several are paged oldest first and decided at once, with one alert, and only once', async () => {
    const work = await Workplace.open(server, 'Fri 08:00');
    for (const day of ['Wed', 'Mon', 'Tue'])
      await work.sync(await work.shift(`${day} 09:00`, `${day} 17:00`), ['in', `${day} 09:00`]);
    const first = await succeed(
      work.office.get<ExceptionPage>('/employer/exceptions?kind=automatic&limit=2'),
    );
    const rest = await succeed(
      work.office.get<ExceptionPage>(`/employer/exceptions?cursor=${first.nextCursor ?? ''}`),
    );
    const listed = [...first.items, ...rest.items];
    expect([first.counts, listed.map((item) => item.occurredAt)]).toEqual([
      { automatic: 3 },
      ['21:00', 'Tue 21:00', 'Wed 21:00'].map(at),
    ]);

    const answer = { ids: listed.map((item) => item.id), reason: 'Left on time' };
    const outsider = (await server.company()).admin;
    expect((await outsider.post<BulkDecision>('/employer/exceptions/accept', answer)).body.decided).toEqual(
      [],
    );
    const twice = await Promise.all(
      [1, 2].map(() =>
        succeed(work.office.post('/employer/exceptions/decline', { ...answer, ids: answer.ids.slice(0, 1) })),
      ),
    );
    expect(twice[0]).toEqual(twice[1]);
    expect(await succeed(work.office.post('/employer/exceptions/decline', answer))).toEqual({
      decided: answer.ids,
      failed: [],
    });
    expect(
      (await work.office.post<BulkDecision>('/employer/exceptions/accept', answer)).body.failed,
    ).toMatchObject(Array(3).fill({ code: 'already_decided' }));
    expect(await work.minutes()).toBe(3 * 480);
    expect(await work.alerts(work.amara, 'timesheet')).toHaveLength(2);
  });
});

describe('a correction', () => {
  test('shows Amara the old time, the new one, who and why, and is made once if sent twice', async () => {
    const { work, shift } = await theDayAfter();
    const wrong = (await work.sync(shift, ...stint('09:00', '16:00'))).slice(1);
    const id = randomUUID();
    expect((await work.correct(shift, [['out', '17:00']], wrong, id)).status).toBe(201);
    expect((await work.correct(shift, [['out', '17:00']], wrong, id)).status).toBe(200);
    expect((await work.correct(shift, [['out', '16:30']], wrong)).body).toMatchObject({
      error: { code: 'already_voided' },
    });

    const change = { voided: [{ effectiveAt: at('16:00') }], added: [{ effectiveAt: at('17:00') }] };
    expect(await work.timesheet()).toMatchObject({
      workedMinutes: 480,
      clockEvents: [{ voided: false }, { voided: true }, { correctionId: id }],
      shifts: [{ corrections: [{ ...change, byName: 'Helen Marsh', reason: 'From the site log' }] }],
    });
    expect(await work.alerts(work.amara, 'timesheet')).toEqual([{ outcome: 'corrected' }]);
  });

  test.each([
    ['17:30', 510],
    ['23:00', 840],
  ])('replaces an automatic clock-out with one at %s', async (time, minutes) => {
    const { work, shift } = await theDayAfter();
    await work.sync(shift, ['in', '09:00']);
    const automatic = (await work.timesheet()).clockEvents.filter((event) =>
      event.flags.includes('automatic'),
    );
    await succeed(work.correct(shift, [['out', time]], automatic));
    expect([await work.minutes(), await work.blockers()]).toEqual([minutes, []]);
  });

  test('is refused with its cause, and changes nothing', async () => {
    const { work, shift } = await theDayAfter();
    const evening = await work.shift('18:00', '20:00');
    await work.sync(shift, ...NINE_TO_FIVE);
    const before = await work.timesheet();
    const refusals = [
      [work.correct(evening, stint('16:00', '20:00')), 'overlaps_other_work'],
      [work.correct(evening, stint('08:00', '20:00')), 'overlaps_other_work'],
      [work.correct(shift, stint('08:00', '10:00')), 'overlaps_other_work'],
      [work.correct(evening, stint('18:00', 'Tue 08:01')), 'in_the_future'],
      [work.correct(evening, stint('20:00', '18:00')), 'unpaired_event'],
      [work.correct(evening, [], before.clockEvents), 'not_found'],
      [work.correct(evening, []), 'invalid_input'],
    ] as const;
    for (const [reply, code] of refusals) expect((await reply).body).toMatchObject({ error: { code } });
    expect(await work.timesheet()).toEqual(before);
  });
});

test("a request changes only its own shift, though it names another shift's break", async () => {
  const { work, shift } = await theDayAfter();
  const evening = await work.shift('18:00', '22:00');
  await work.sync(evening, ...stint('18:00', '22:00'));
  const pause = await work.sync(evening, ['break_start', '19:00'], ['break_end', '20:00']);
  await work.ask(shift, NINE_TO_FIVE, pause);
  await work.decide('accept', 'request');
  await work.approve();
  expect((await work.timesheet()).shifts.map(({ workedMinutes }) => workedMinutes)).toEqual([480, 180]);
});

describe('a wrong date', () => {
  const TOO_LONG = { status: 409, body: { error: { code: 'too_long' } } };

  async function onFriday() {
    const work = await Workplace.open(server, 'Fri 18:00');
    return { work, shift: await work.shift() };
  }

  async function acceptTheException(work: Workplace) {
    const [exception] = await work.exceptions();
    return work.office.post(`/employer/exceptions/${exception?.id ?? ''}/accept`, { reason: 'Agreed' });
  }

  test('in a correction is refused, unless the shift is that long', async () => {
    const { work, shift } = await onFriday();
    expect(await work.correct(shift, stint('09:00', 'Fri 17:00'))).toMatchObject(TOO_LONG);
    expect(await work.correct(shift, stint('09:00', 'Tue 09:01'))).toMatchObject(TOO_LONG);
    expect(await work.minutes()).toBe(0);

    await work.editShift(shift, { end: at('Fri 09:00') });
    await succeed(work.correct(shift, stint('09:00', 'Fri 17:00')));
    expect(await work.minutes()).toBe(104 * 60);
  });

  test('on the clock-in of someone still at work is refused', async () => {
    const { work } = await onFriday();
    const tonight = await work.shift('Fri 17:00', 'Fri 20:00');
    expect(await work.correct(tonight, [['in', 'Thu 17:00']])).toMatchObject(TOO_LONG);
  });

  test('in a request reaches the office, who cannot accept it', async () => {
    const { work, shift } = await onFriday();
    await work.ask(shift, stint('09:00', 'Fri 17:00'));
    expect(await acceptTheException(work)).toMatchObject(TOO_LONG);
    expect([await work.minutes(), await work.blockers()]).toEqual([0, ['request']]);
  });

  test("on the phone's own clock makes a claim that cannot be accepted, and can be corrected", async () => {
    const { work, shift } = await onFriday();
    await work.amara.clock(shift, 'in', { deviceAt: '2000-01-01T00:00:00Z' });
    await work.sync(shift, ['out', '17:00']);
    expect(await acceptTheException(work)).toMatchObject(TOO_LONG);
    await work.decide('decline', 'claim');
    await succeed(work.correct(shift, [['in', '09:00']]));
    expect([await work.minutes(), await work.blockers()]).toEqual([480, []]);
  });
});

describe('a request for missing time', () => {
  test.each([
    ['accept', 'accepted', 480],
    ['decline', 'declined', 0],
  ] as const)('blocks approval until the office answers: %s', async (verb, status, minutes) => {
    const { work, shift } = await theDayAfter();
    const request = {
      id: randomUUID(),
      shiftId: shift.id,
      events: drafts(NINE_TO_FIVE),
      reason: 'My phone was flat',
    };
    expect(await work.amara.post('/correction-requests', request)).toMatchObject({
      status: 201,
      body: request,
    });
    expect(await work.amara.post('/correction-requests', request)).toMatchObject({
      status: 200,
      body: request,
    });
    expect((await work.dana.post('/correction-requests', request)).status).toBe(404);
    expect(await work.blockers()).toEqual(['request']);
    expect(await work.exceptions()).toMatchObject([
      { request, effect: { minutesIfAccepted: 480, minutesIfDeclined: 0 } },
    ]);

    const decision = await work.decide(verb, 'request');
    expect(await work.timesheet()).toMatchObject({
      workedMinutes: minutes,
      blockers: [],
      shifts: [{ flags: [], requests: [{ status, decision }] }],
    });
  });
});
