import { toInstant } from '../time/zone';
import { liveClockInRefusal, rotaObjection, stintCutoffMs, type ClockInRefusal } from './clock-in';
import { CLOCK_TOLERANCE_MS, effectiveTime, isLive, type DeliveryTimes } from './effective-time';
import { effectiveMsOf, rivalOf, type LedgerEntry } from './ledger-entry';
import type { ClockEventRequest } from './schemas';
import type { ClaimCause, ClockEvent, Geofence, ShiftTimes } from './types';
import { positionOf, verifyLocation } from './verification';
import { countWorkedTime } from './worked-time';

/** How things stand when an event arrives. */
interface Circumstances {
  userId: string;
  shift: ShiftTimes;
  site: Geofence;
  /** The shift was cancelled, or taken from this worker. */
  withdrawn: boolean;
  weekApproved: boolean;
  /** The worker's events on this shift and on those around it. */
  ledger: readonly LedgerEntry[];
  delivery: DeliveryTimes;
}

/**
 * A wrong clock is put right with each request's delay on the network mixed in, which could swap two taps made
 * moments apart and so lose the second one's stint.
 */
function keepTapOrder(effectiveMs: number, deviceMs: number, { ledger, delivery }: Circumstances): number {
  let orderedMs = effectiveMs;
  for (const earlier of ledger) {
    if (earlier.deviceAt === undefined) continue;
    const tappedAfterMs = deviceMs - Date.parse(earlier.deviceAt);
    const swappedByMs = effectiveMsOf(earlier) - effectiveMs;
    if (tappedAfterMs >= 0 && swappedByMs > 0 && tappedAfterMs + swappedByMs <= CLOCK_TOLERANCE_MS) {
      orderedMs = Math.max(orderedMs, effectiveMsOf(earlier) + tappedAfterMs);
    }
  }
  return Math.min(orderedMs, delivery.arrivedMs);
}

/** Judges an event once, on arrival. Only a live clock-in is ever refused: late work is already done. */
export function judgeClockEvent(
  request: ClockEventRequest,
  circumstances: Circumstances,
): { event: ClockEvent } | { refusal: ClockInRefusal } {
  const { id, shiftId, type, overrideReason } = request;
  const { userId, shift, site, withdrawn, ledger, delivery } = circumstances;
  const deviceMs = Date.parse(request.deviceAt);
  const timing = effectiveTime(deviceMs, request.clockOffsetMs ?? null, delivery);
  const atMs = keepTapOrder(timing.effectiveMs, deviceMs, circumstances);
  const { verified, distanceM } = verifyLocation(request, site);

  if (type === 'in' && isLive(atMs, delivery.arrivedMs)) {
    const clockedIn = countWorkedTime(ledger, delivery.arrivedMs).open !== null;
    const refusal = liveClockInRefusal({ shift, withdrawn, atMs, clockedIn, verified, overrideReason });
    if (refusal) return { refusal };
  }

  const effectiveAt = toInstant(atMs);
  const objection = type === 'in' ? rotaObjection({ shift, withdrawn, atMs }) : null;
  const claimCause: ClaimCause | null = rivalOf({ shiftId, type, effectiveAt }, ledger)
    ? 'competes_with_correction'
    : objection;
  const position = positionOf(request);

  return {
    event: {
      id,
      shiftId,
      userId,
      type,
      at: toInstant(delivery.arrivedMs),
      deviceAt: toInstant(deviceMs),
      effectiveAt,
      offeredAt: timing.offeredMs === null ? null : toInstant(timing.offeredMs),
      cutoffAt: type === 'in' ? toInstant(stintCutoffMs(shift, atMs)) : null,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      accuracyM: position?.accuracyM ?? null,
      distanceM,
      verified,
      mockDetected: request.mockDetected ?? false,
      overrideReason: overrideReason?.length ? overrideReason : null,
      flags: circumstances.weekApproved ? [...timing.flags, 'after_approval'] : timing.flags,
      claim: claimCause !== null,
      claimCause,
      voided: false,
      correctionId: null,
    },
  };
}
