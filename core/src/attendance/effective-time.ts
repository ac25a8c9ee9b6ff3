import { MINUTE_MS } from '../time/units';
import type { Flag } from './types';

/** A phone's clock counts as right while it is this close to the server's. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;
const TIME_GAP_MS = 10 * MINUTE_MS;
const LIVE_MS = 2 * MINUTE_MS;

/** Both clocks at the moment of a request. */
export interface DeliveryTimes {
  /** The server's clock on arrival. */
  arrivedMs: number;
  /** The phone's clock at sending. Without one, pass `arrivedMs`: the clock counts as right. */
  sentMs: number;
}

interface EffectiveTime {
  effectiveMs: number;
  flags: Flag[];
  /** With `clock_changed`: the time of the tap by the offset that the phone knew then. */
  offeredMs: number | null;
}

const exceedsTolerance = (differenceMs: number): boolean => Math.abs(differenceMs) > CLOCK_TOLERANCE_MS;

const notAfterArrival = (ms: number, { arrivedMs }: DeliveryTimes): number =>
  Math.max(0, Math.min(ms, arrivedMs));

/** Moves a time from the phone's clock to the server's. */
export function toServerClockMs(deviceMs: number, delivery: DeliveryTimes): number {
  const offsetMs = delivery.arrivedMs - delivery.sentMs;
  const wentBack = delivery.sentMs < deviceMs;
  return notAfterArrival(exceedsTolerance(offsetMs) && !wentBack ? deviceMs + offsetMs : deviceMs, delivery);
}

/** `knownOffsetMs` is server minus phone, as the phone last learned it before the tap. */
export function effectiveTime(
  deviceMs: number,
  knownOffsetMs: number | null,
  delivery: DeliveryTimes,
): EffectiveTime {
  const offsetMs = delivery.arrivedMs - delivery.sentMs;
  const changed = knownOffsetMs !== null && exceedsTolerance(knownOffsetMs - offsetMs);

  const flags: Flag[] = [];
  if (Math.abs(delivery.arrivedMs - deviceMs) > TIME_GAP_MS) flags.push('time_gap');
  if (exceedsTolerance(offsetMs) || deviceMs - delivery.sentMs > CLOCK_TOLERANCE_MS) flags.push('clock_skew');
  if (changed) flags.push('clock_changed');

  return {
    effectiveMs: toServerClockMs(deviceMs, delivery),
    flags,
    offeredMs: changed ? notAfterArrival(deviceMs + knownOffsetMs, delivery) : null,
  };
}

/** A live event is recent enough for the worker to be there to hear a refusal. */
export const isLive = (effectiveMs: number, arrivedMs: number): boolean => arrivedMs - effectiveMs <= LIVE_MS;
