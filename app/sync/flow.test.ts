import { expect, onTestFinished, test, vi } from 'vitest';
import { createBackoff } from './backoff';
import { coalesced } from './flow';

test('retries wait twice as long each time, up to a minute, and no two phones wait alike', () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const lifetime = new AbortController();
  const backoff = createBackoff(() => backoff.schedule(), lifetime.signal);
  backoff.schedule();

  const waitsMs = [1, 2, 4, 8, 16, 32, 60, 60, 60, 60, 60].map((longestS) => {
    const beforeMs = Date.now();
    vi.advanceTimersToNextTimer();
    expect(Date.now() - beforeMs).toBeGreaterThanOrEqual(longestS * 500);
    expect(Date.now() - beforeMs).toBeLessThanOrEqual(longestS * 1000);
    return Date.now() - beforeMs;
  });
  expect(new Set(waitsMs.slice(6)).size).toBeGreaterThan(1);

  lifetime.abort();
  expect(vi.getTimerCount()).toBe(0);
});

test('calls during a run share one further run, so none is answered by work from before it', async () => {
  let runs = 0;
  const run = coalesced(async () => {
    const own = ++runs;
    await new Promise(setImmediate);
    return own;
  });
  const first = run();
  await Promise.resolve();
  expect(await Promise.all([first, run(), run()])).toEqual([1, 2, 2]);
});
