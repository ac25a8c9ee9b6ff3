import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { NO_LOSSES } from './audit';
import { simulate } from './simulate';

const server = await startTestServer();
afterAll(() => server.stop());

test('200 shifts through every kind of mishap lose no minute and record no point off duty', async () => {
  const report = await simulate(server, { shifts: 200, seed: 'test' });

  expect(report.losses).toEqual(NO_LOSSES);
  expect(report.faults).toEqual([]);
  expect(report.totals.shifts).toBe(200);
  expect(report.totals.points).toBeGreaterThan(1500);
  expect(Object.keys(report.mishaps).sort()).toEqual([
    'expiry',
    'full_storage',
    'kill',
    'lose_reply',
    'lose_request',
    'offline',
    'portal',
    'repeat',
  ]);
}, 300_000);

test('an outbox that lets go of an item on sending it, without a receipt, is caught losing minutes', async () => {
  const { losses } = await simulate(server, {
    shifts: 30,
    seed: 'test',
    sabotage(outbox) {
      outbox.store.subscribe(() => {
        const queued = outbox.all().filter(({ state }) => state === 'queued');
        if (queued.length > 0) setImmediate(() => void outbox.forget(queued));
      });
    },
  });

  expect(losses.eventsLost).toBeGreaterThan(0);
  expect(losses.minutesLost + losses.minutesAdded).toBeGreaterThan(0);
  expect(losses.pointsLost).toBeGreaterThan(0);
});
