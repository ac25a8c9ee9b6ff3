import { afterEach, expect, test, vi } from 'vitest';
import { coalesce } from './coalesce';

afterEach(() => void vi.useRealTimers());

test('a rush of a thousand clock-ins causes two refetches, and the last change is not left out', async () => {
  vi.useFakeTimers();
  const batches: string[][] = [];
  const changed = coalesce<string>(async (batch) => void batches.push(batch), 750);

  for (let count = 0; count < 1000; count += 1) changed('attendance');
  changed('issue');
  await vi.runAllTimersAsync();

  expect(batches).toEqual([['attendance'], ['attendance', 'issue']]);
});

test('a slow server is not asked again until it has answered', async () => {
  vi.useFakeTimers();
  const answers: (() => void)[] = [];
  const changed = coalesce<string>(() => new Promise((answer) => answers.push(answer)), 750);

  changed('shift');
  changed('shift');
  await vi.runAllTimersAsync();
  expect(answers).toHaveLength(1);

  answers[0]!();
  await vi.runAllTimersAsync();
  expect(answers).toHaveLength(2);
});
