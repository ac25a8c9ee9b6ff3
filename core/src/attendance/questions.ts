import type { ExceptionKind } from './exception-types';
import { findingsOn, overdueOut } from './flags';
import { effectiveMsOf, type LedgerEntry } from './ledger-entry';
import { counts, timeOnShift, type WorkedTime } from './worked-time';

/** One worker's standing on one shift. */
export interface ShiftStanding {
  shiftId: string;
  events: LedgerEntry[];
  /** What approval and adjustments have paid for it. Null until its week is approved. */
  paidMinutes: number | null;
  /** Its minutes when the employer declined a difference after approval. */
  declinedMinutes: number | null;
}

/** The cause of an exception. */
export interface Question {
  kind: Exclude<ExceptionKind, 'request'>;
  /** With `eventIds`, it names the facts as they are: when they change, it is another question. */
  mark: string;
  eventIds: string[];
  atMs: number;
}

/** The change in an approved shift's minutes that has been neither paid nor declined. */
export function unsettledMinutes(
  { shiftId, paidMinutes, declinedMinutes }: ShiftStanding,
  time: WorkedTime,
): number {
  const { workedMinutes } = timeOnShift(time, shiftId);
  return paidMinutes === null || workedMinutes === declinedMinutes ? 0 : workedMinutes - paidMinutes;
}

function askAbout(kind: Question['kind'], entries: LedgerEntry[]): Question[] {
  const open = entries.filter((entry) => !entry.reviewed?.includes(kind));
  if (open.length === 0) return [];
  return [
    { kind, mark: kind, eventIds: open.map((entry) => entry.id), atMs: Math.min(...open.map(effectiveMsOf)) },
  ];
}

/** A break may be taken anywhere, and an event that the employer entered has no place. */
const needsLocation = (entry: LedgerEntry): boolean =>
  counts(entry) && !entry.correctionId && (entry.type === 'in' || entry.type === 'out');

/** Events that make sense only together are asked about together, such as all that a changed clock has moved. */
function questionsAboutTaps(events: LedgerEntry[]): Question[] {
  const standing = events.filter((entry) => !entry.voided);
  const claims = standing.filter((entry) => entry.claim);
  const competing = claims.filter((entry) => entry.claimCause === 'competes_with_correction');
  const mistimed = standing.filter((entry) => entry.offeredAt);
  const unverified = standing.filter((entry) => needsLocation(entry) && !entry.verified);
  return [
    ...claims.filter((entry) => !competing.includes(entry)).flatMap((entry) => askAbout('claim', [entry])),
    ...askAbout('claim', competing),
    ...askAbout('clock_changed', mistimed),
    ...askAbout('unverified', unverified),
  ];
}

function questionsAboutStints({ shiftId, events }: ShiftStanding, time: WorkedTime): Question[] {
  return findingsOn(shiftId, events, time).flatMap(({ flag, eventId, atMs }) => {
    const overdue = flag === 'automatic' ? overdueOut(events, atMs) : undefined;
    const evidenceIds = overdue ? [overdue.id] : [];
    const mark = [flag, atMs, ...evidenceIds].join('@');
    const answered = events.some((entry) => entry.id === eventId && entry.reviewed?.includes(mark));
    return answered ? [] : [{ kind: flag, mark, eventIds: [eventId, ...evidenceIds], atMs }];
  });
}

function questionAboutPay(standing: ShiftStanding, time: WorkedTime): Question[] {
  const minutes = unsettledMinutes(standing, time);
  if (minutes === 0) return [];
  const { events, paidMinutes } = standing;
  return [
    {
      kind: 'after_approval',
      mark: ['after_approval', paidMinutes, minutes].join('@'),
      eventIds: events.filter((entry) => entry.flags?.includes('after_approval')).map((entry) => entry.id),
      atMs: Math.max(...events.map(effectiveMsOf)),
    },
  ];
}

/** All that the employer has yet to decide about a worker's events on a shift. */
export function openQuestions(standing: ShiftStanding, time: WorkedTime): Question[] {
  return [
    ...questionsAboutTaps(standing.events),
    ...questionsAboutStints(standing, time),
    ...questionAboutPay(standing, time),
  ];
}
