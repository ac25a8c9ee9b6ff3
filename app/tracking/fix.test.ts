import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Fix } from '@shiftlark/core/attendance/types';
import { createFakePhone } from '../../dev/stand-ins/phone';
import type { Change } from '../../dev/stand-ins/state';
import { getFix } from './fix';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function search(state: Change, { lagMs = 0, clockOffsetMs = 0 } = {}) {
  const phone = createFakePhone({ serverUrl: '' });
  phone.grantAll();
  phone.set(state);
  const device = phone.launch();
  const cancel = new AbortController();
  const heard: Fix[] = [];
  const found = vi.fn();
  const options = { signal: cancel.signal, clockOffsetMs, onFix: (fix: Fix) => heard.push(fix) };
  void getFix({ ...device, now: () => device.now() + lagMs }, options).then(found);
  return { phone, cancel, heard, found };
}

test('a weak fix is bettered when she walks to the door, and the search ends there', async () => {
  const { phone, heard, found } = search({ accuracyM: 300 });
  await vi.advanceTimersByTimeAsync(5000);
  expect(found).not.toHaveBeenCalled();

  phone.set({ accuracyM: 100 });
  await vi.advanceTimersByTimeAsync(0);
  phone.set({ accuracyM: 5 });
  expect(found).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: 100 }));
  expect([heard.length, vi.getTimerCount()]).toEqual([2, 0]);
});

test('after 20 s the best of the weak fixes is taken', async () => {
  const { phone, found } = search({ accuracyM: 400 });
  for (const accuracyM of [150, 0, null, 250]) {
    await vi.advanceTimersByTimeAsync(4000);
    phone.set({ accuracyM });
  }
  await vi.advanceTimersByTimeAsync(3999);
  expect(found).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(found).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: 150 }));
});

test.each([
  ['no fix at all', { hasFix: false }, 0],
  ['a precise fix that is over 30 s old', {}, 31_000],
  ['a weak fix that has gone stale by the deadline', { accuracyM: 200 }, 11_000],
])('%s is no fix', async (_case, state, lagMs) => {
  const { found } = search(state, { lagMs });
  await vi.advanceTimersByTimeAsync(20_000);
  expect(found).toHaveBeenCalledWith(null);
});

test('a fix timed by the satellites is fresh on a phone whose clock is five minutes fast', async () => {
  const { found } = search({}, { lagMs: 300_000, clockOffsetMs: -300_000 });
  await vi.advanceTimersByTimeAsync(0);
  expect(found).toHaveBeenCalledWith(expect.objectContaining({ atMs: Date.now() + 300_000 }));
});

test('a fix taken as the phone leaves her pocket an hour later does not vouch for the tap', async () => {
  const { phone, found } = search({ accuracyM: 300 });
  await vi.advanceTimersByTimeAsync(0);
  vi.setSystemTime(Date.now() + 3_600_000);
  phone.set({ accuracyM: 5 });
  await vi.advanceTimersByTimeAsync(20_000);
  expect(found).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: 300 }));
});

test('a missing permission and a cancelled search both end at once', async () => {
  const denied = search({ permissions: { location: 'denied' } });
  const cancelled = search({ accuracyM: 300 });
  cancelled.cancel.abort();
  await vi.advanceTimersByTimeAsync(0);

  expect([denied.found.mock.calls, cancelled.found.mock.calls]).toEqual([[[null]], [[null]]]);
  expect([cancelled.heard, vi.getTimerCount()]).toEqual([[], 0]);
});
