import type { Bounds } from '../time/types';
import { DAY_MS, SECOND_MS } from '../time/units';
import { CLOCK_TOLERANCE_MS, toServerClockMs, type DeliveryTimes } from './effective-time';
import type { Coordinates, LedgerEvent, RoutePointInput } from './types';
import { haversineM } from './verification';
import { asIfAccepted, countWorkedTime, timeOnShift } from './worked-time';

const KEEP_AFTER_MS = 60 * SECOND_MS;
const KEEP_AFTER_M = 50;

export const ROUTE_RETENTION_MS = 90 * DAY_MS;

export interface TimedPoint extends Coordinates {
  atMs: number;
}

/** A route point with its time on the server's clock. */
export interface TrackPoint extends TimedPoint {
  id: string;
  accuracyM: number | null;
}

export function shouldKeepFix(fix: TimedPoint, lastKept: TimedPoint | null): boolean {
  return !lastKept || fix.atMs - lastKept.atMs >= KEEP_AFTER_MS || haversineM(lastKept, fix) >= KEEP_AFTER_M;
}

function stintSpans(events: readonly LedgerEvent[], shiftId: string, nowMs: number): Bounds[] {
  const time = countWorkedTime(events, nowMs);
  const { stints } = timeOnShift(time, shiftId);
  return time.open?.shiftId === shiftId
    ? [...stints, { startMs: time.open.startMs, endMs: time.open.cutoffMs }]
    : stints;
}

/** When a worker's route on a shift may be stored: in their stints, and in those that their claims would make. */
export function recordableSpans(events: readonly LedgerEvent[], shiftId: string, nowMs: number): Bounds[] {
  const spans = stintSpans(events, shiftId, nowMs);
  if (!events.some((event) => event.claim)) return spans;
  return [...spans, ...stintSpans(asIfAccepted(events), shiftId, nowMs)];
}

export const isWithin = (spans: readonly Bounds[], atMs: number): boolean =>
  spans.some((span) => span.startMs <= atMs && atMs <= span.endMs);

/** The points of a batch that may be stored, with their times moved to the server's clock. */
export function admitPoints(
  points: readonly RoutePointInput[],
  spans: readonly Bounds[],
  delivery: DeliveryTimes,
): TrackPoint[] {
  const latestMs = Math.max(delivery.sentMs, delivery.arrivedMs) + CLOCK_TOLERANCE_MS;
  const admitted: TrackPoint[] = [];
  for (const { id, at, lat, lng, accuracyM = null } of points) {
    const deviceMs = Date.parse(at);
    const atMs = toServerClockMs(deviceMs, delivery);
    if (deviceMs <= latestMs && isWithin(spans, atMs)) admitted.push({ id, atMs, lat, lng, accuracyM });
  }
  return admitted;
}
