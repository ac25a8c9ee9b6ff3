import { automaticOuts, presentEvent } from '@shiftlark/core/attendance/flags';
import { effectiveMsOf, type LedgerEntry } from '@shiftlark/core/attendance/ledger-entry';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import type { WorkedTime } from '@shiftlark/core/attendance/worked-time';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { prepared } from '../../db/database';

const READ_EVENTS = prepared(`
  select e.id, e.shift_id as "shiftId", e.user_id as "userId", e.type, e.at, e.device_at as "deviceAt",
    e.effective_at as "effectiveAt", e.offered_at as "offeredAt", e.lat, e.lng, e.accuracy_m as "accuracyM",
    e.distance_m as "distanceM", e.verified, e.mock_detected as "mockDetected",
    e.override_reason as "overrideReason", e.flags, e.claim_cause as "claimCause",
    e.claim_cause is not null as claim, false as voided, null as "cutoffAt", e.correction_id as "correctionId"
  from json_to_recordset($1) as k(index integer, "userId" uuid, id uuid)
  cross join lateral (select * from clock_events where user_id = k."userId" and id = k.id limit 1) e
  order by k.index`);

/** A stored event as it was judged on arrival. */
export const readJudgedEvent = batched<{ userId: string; id: string }, ClockEvent>((ctx, keys) =>
  ctx.db.rows<ClockEvent>(READ_EVENTS, [JSON.stringify(keys.map((key, index) => ({ ...key, index })))]),
);

/** A worker's events on a shift as they stand now, oldest first, with the automatic clock-outs among them. */
export async function readClockEvents(
  ctx: Context,
  userId: string,
  { shiftId, events }: { shiftId: string; events: LedgerEntry[] },
  time: WorkedTime,
): Promise<ClockEvent[]> {
  const judged = await Promise.all(events.map(({ id }) => readJudgedEvent(ctx, { userId, id })));
  return [
    ...judged.map((event) => presentEvent(event, events, time)),
    ...automaticOuts(userId, shiftId, time),
  ].sort((a, b) => effectiveMsOf(a) - effectiveMsOf(b));
}
