import { toInstant } from '../time/zone';
import { effectiveMsOf, type LedgerEntry } from './ledger-entry';
import { FLAGS, type ClockEvent, type Flag } from './types';
import { counts, timeOnShift, type Finding, type WorkedTime } from './worked-time';

/** A clock-out that follows a claimed clock-in is part of that claim, and not a second problem. */
export function findingsOn(shiftId: string, entries: readonly LedgerEntry[], time: WorkedTime): Finding[] {
  const followsClaim = ({ atMs }: Finding): boolean =>
    entries.some((entry) => entry.type === 'in' && entry.claim && effectiveMsOf(entry) <= atMs);
  return timeOnShift(time, shiftId).findings.filter(
    (finding) => finding.flag !== 'no_clock_in' || !followsClaim(finding),
  );
}

/** The first clock-out that came too late for a stint, which had ended by itself at `cutoffMs`. */
export function overdueOut<Entry extends LedgerEntry>(
  entries: readonly Entry[],
  cutoffMs: number,
): Entry | undefined {
  const later = entries.filter((entry) => counts(entry) && effectiveMsOf(entry) >= cutoffMs);
  const nextInMs = Math.min(...later.filter((entry) => entry.type === 'in').map(effectiveMsOf));
  return later
    .filter(
      (entry) => entry.type === 'out' && effectiveMsOf(entry) > cutoffMs && effectiveMsOf(entry) <= nextInMs,
    )
    .sort((a, b) => effectiveMsOf(a) - effectiveMsOf(b))[0];
}

/** `entries` are one worker's on the shift, here and below. */
export function shiftFlags(shiftId: string, entries: readonly LedgerEntry[], time: WorkedTime): Flag[] {
  const raised = new Set<Flag>([
    ...entries.flatMap((entry) => (entry.voided ? [] : (entry.flags ?? []))),
    ...findingsOn(shiftId, entries, time).map((finding) => finding.flag),
  ]);
  return FLAGS.filter((flag) => raised.has(flag));
}

/** The flags that an event has by its place among the others. Unlike those from its arrival, they can change. */
function flagsByPlace(event: ClockEvent, entries: readonly LedgerEntry[], time: WorkedTime): Flag[] {
  if (event.voided || event.claim) return [];
  const isAtEvent = (finding: Finding): boolean => finding.atMs === effectiveMsOf(event);
  if (event.type === 'in') {
    const everyFinding = [...time.shifts.values()].flatMap((shift) => shift.findings);
    return everyFinding.some((finding) => finding.flag === 'overlap' && isAtEvent(finding))
      ? ['overlap']
      : [];
  }
  if (event.type !== 'out') return [];
  return findingsOn(event.shiftId, entries, time)
    .filter(isAtEvent)
    .map((finding) => finding.flag);
}

/** An event as it stands now, from the event as it was judged on arrival. */
export function presentEvent(
  judged: ClockEvent,
  entries: readonly LedgerEntry[],
  time: WorkedTime,
): ClockEvent {
  const { claim, voided, cutoffAt } = entries.find((entry) => entry.id === judged.id) ?? judged;
  const event = { ...judged, claim, voided, cutoffAt };
  return { ...event, flags: [...judged.flags, ...flagsByPlace(event, entries, time)] };
}

/** An event that no phone made. */
export function untappedEvent(
  facts: Pick<ClockEvent, 'id' | 'userId' | 'shiftId' | 'type' | 'effectiveAt'> & Partial<ClockEvent>,
): ClockEvent {
  return {
    at: facts.effectiveAt,
    deviceAt: facts.effectiveAt,
    offeredAt: null,
    cutoffAt: null,
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    verified: false,
    mockDetected: false,
    overrideReason: null,
    flags: [],
    claim: false,
    claimCause: null,
    voided: false,
    correctionId: null,
    ...facts,
  };
}

/** An automatic clock-out is never stored, so its id is its clock-in's with the first group inverted. */
export function automaticOutId(clockInId: string): string {
  return (
    (0xffffffff - parseInt(clockInId.slice(0, 8), 16)).toString(16).padStart(8, '0') + clockInId.slice(8)
  );
}

/** The clock-outs to show for the stints on a shift that ended by themselves. */
export function automaticOuts(userId: string, shiftId: string, time: WorkedTime): ClockEvent[] {
  return timeOnShift(time, shiftId)
    .stints.filter((stint) => stint.endedBy === 'automatic')
    .map(({ clockInId, endMs, openBreak }) =>
      untappedEvent({
        id: automaticOutId(clockInId),
        userId,
        shiftId,
        type: 'out',
        effectiveAt: toInstant(endMs),
        flags: openBreak ? ['automatic', 'open_break'] : ['automatic'],
      }),
    );
}
