import { toServerClockMs } from '@shiftlark/core/attendance/effective-time';
import { SECOND_MS } from '@shiftlark/core/time/units';
import type { Device } from '../device';
import { ignore } from '../sync/flow';
import { storedRecord } from './records';

/** A smaller difference between two readings is the network's delay, and would only make durations jump. */
const NOISE_MS = 2 * SECOND_MS;

export interface ServerClock {
  /** The server's time, as far as the phone can tell. */
  now(): number;
  /** Server minus phone, as last learned. Null until the server has answered once. */
  offsetMs(): number | null;
  learn(offsetMs: number): void;
  restore(): Promise<void>;
}

/** The time that the server is expected to give to something that happened at `deviceMs` on the phone's clock. */
export function expectedServerMs(deviceMs: number, offsetMs: number | null | undefined): number {
  return toServerClockMs(deviceMs, { sentMs: deviceMs, arrivedMs: deviceMs + (offsetMs ?? 0) });
}

export function createServerClock(device: Device): ServerClock {
  const record = storedRecord<number>(device.storage, 'clock-offset');
  let offsetMs: number | null = null;

  return {
    now: () => device.now() + (offsetMs ?? 0),
    offsetMs: () => offsetMs,
    learn(measuredMs) {
      if (offsetMs !== null && Math.abs(measuredMs - offsetMs) < NOISE_MS) return;
      offsetMs = Math.abs(measuredMs) < NOISE_MS ? 0 : Math.round(measuredMs);
      record.write(offsetMs).catch(ignore);
    },
    async restore() {
      const savedMs = await record.read().catch(() => null);
      offsetMs ??= savedMs;
    },
  };
}
