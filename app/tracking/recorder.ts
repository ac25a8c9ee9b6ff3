import { isWithin, shouldKeepFix, type TimedPoint } from '@shiftlark/core/attendance/route';
import type { Fix, RoutePointInput } from '@shiftlark/core/attendance/types';
import { positionOf } from '@shiftlark/core/attendance/verification';
import type { WorkedTime } from '@shiftlark/core/attendance/worked-time';
import { LIMITS } from '@shiftlark/core/limits';
import type { Bounds } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import { routePointsWrite, type SavedPoints } from '../outbox/route-batches';
import { storedRecord } from '../store/records';
import { expectedServerMs } from '../store/server-clock';
import type { SessionBase } from '../store/session';
import { timeOnDuty, type Work } from '../store/work';
import { createTurns, ignore } from '../sync/flow';
import type { EndedStint } from './ended-stint';

type StintSpan = Bounds & { shiftId: string; clockInId: string };
type KeptFix = TimedPoint & { clockInId: string };

/** Newest first, so that a fix at the very moment of a change of shift belongs to the new one. */
function spansOf({ shifts, open }: WorkedTime, endedHereId: string | null): StintSpan[] {
  const ended: StintSpan[] = [...shifts.values()].flatMap((shift) => shift.stints);
  return [
    ...(open && open.clockInId !== endedHereId ? [{ ...open, endMs: open.cutoffMs }] : []),
    ...ended.sort((a, b) => b.startMs - a.startMs),
  ];
}

/** Six decimals are about 10 cm. The rest would be a fifth of a shift's mobile data. */
const roundDegrees = (degrees: number): number => Number(degrees.toFixed(6));

function toPoint(id: string, { lat, lng, accuracyM, atMs }: Fix): RoutePointInput {
  const position = { lat: roundDegrees(lat), lng: roundDegrees(lng) };
  return { id, at: toInstant(atMs), ...position, accuracyM: accuracyM && Math.ceil(accuracyM) };
}

/**
 * Thins fixes and saves the rest in the outbox. The system may deliver them minutes late, so each is judged by
 * its own time: one from before the clock-out still counts after it, and one from outside a stint never does.
 */
export function createRecorder(
  session: SessionBase,
  work: Work,
  ended: EndedStint,
): (fixes: readonly Fix[]) => Promise<void> {
  const { device, clock, outbox, folder } = session;
  const record = storedRecord<KeptFix>(device.storage, `${folder.cache}/last-kept-fix`);
  const inTurn = createTurns();
  let lastKept: KeptFix | null | undefined;

  function follows(fix: Fix, previous: KeptFix | null, { clockInId }: StintSpan): boolean {
    if (previous?.clockInId !== clockInId) return true;
    const clockWentBack = previous.atMs > device.now();
    return fix.atMs < previous.atMs ? clockWentBack : shouldKeepFix(fix, previous);
  }

  async function save(fixes: readonly Fix[]): Promise<void> {
    let previous = lastKept === undefined ? await record.read().catch(() => null) : lastKept;
    await ended.restored;
    const spans = spansOf(timeOnDuty(work.store.getState().events, clock.now()), ended.clockInId());
    const items: SavedPoints[] = [];

    // A mocked position is no evidence of where anyone was, so its minutes count as unknown.
    const real = fixes.filter((fix) => positionOf(fix) && !fix.mockDetected);
    for (const fix of real.sort((a, b) => a.atMs - b.atMs)) {
      const atMs = expectedServerMs(fix.atMs, clock.offsetMs());
      const stint = spans.find((span) => isWithin([span], atMs));
      if (!stint || !follows(fix, previous, stint)) continue;

      const { shiftId, clockInId } = stint;
      const point = toPoint(device.newId(), fix);
      const item = items.at(-1);
      if (item?.clockInId === clockInId && item.points.length < LIMITS.routePointsPerBatch)
        item.points.push(point);
      else items.push({ id: device.newId(), shiftId, clockInId, points: [point] });
      previous = { lat: fix.lat, lng: fix.lng, atMs: fix.atMs, clockInId };
    }

    for (const item of items) await outbox.add(routePointsWrite, item);
    lastKept = previous;
    if (previous && items.length > 0 && !session.signal.aborted) await record.write(previous).catch(ignore);
  }

  return (fixes) => inTurn(() => save(fixes));
}
