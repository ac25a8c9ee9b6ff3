import { toInstant } from '../time/zone';
import type { Amendment } from './amendments';
import type { CorrectionRequest, Verdict } from './exception-types';
import { effectiveMsOf, enteredTwinOf, rivalOf, type LedgerEntry } from './ledger-entry';
import type { Question } from './questions';
import type { PlannedShift } from './types';
import { counts, timeOnShift, type Stint, type WorkedTime } from './worked-time';

interface Facts {
  shift: PlannedShift;
  /** The worker's events on the shift. */
  events: LedgerEntry[];
  time: WorkedTime;
}

type Answer = (question: Question, facts: Facts) => Amendment;

const inQuestion = ({ eventIds }: Question, { events }: Facts): LedgerEntry[] =>
  events.filter((entry) => eventIds.includes(entry.id));

const stintInQuestion = ({ eventIds }: Question, { shift, time }: Facts): Stint | undefined =>
  timeOnShift(time, shift.id).stints.find((stint) => eventIds.includes(stint.clockInId));

const letStand: Answer = ({ mark, eventIds }) => ({ reviews: { mark, eventIds } });

/** The claim's evidence showed where it was made, so its location is not asked about again. */
const countClaim: Answer = (question, facts) => ({
  accepts: question.eventIds,
  voids: inQuestion(question, facts).flatMap(
    (claim, _, claims) => rivalOf(claim, facts.events, claims)?.id ?? [],
  ),
  reviews: { mark: 'unverified', eventIds: question.eventIds },
});

const dropClaim: Answer = ({ eventIds }) => ({ voids: eventIds });

const takeOfferedTimes: Answer = (question, facts) => ({
  voids: question.eventIds,
  adds: inQuestion(question, facts).map(({ type, offeredAt, effectiveAt }) => ({
    type,
    effectiveAt: offeredAt ?? effectiveAt,
  })),
});

/** Time up to the scheduled end, or up to a later tap that shows the worker was still there, is not in doubt. */
const endAsScheduled: Answer = (question, facts) => {
  const stint = stintInQuestion(question, facts);
  if (!stint) return letStand(question, facts);
  const tapsMs = facts.events
    .filter(counts)
    .map(effectiveMsOf)
    .filter((atMs) => atMs <= stint.endMs);
  const endMs = Math.max(Date.parse(facts.shift.end), ...tapsMs);
  return endMs < stint.endMs
    ? { adds: [{ type: 'out', effectiveAt: toInstant(endMs) }] }
    : letStand(question, facts);
};

const removeOpenBreak: Answer = (question, facts) => {
  const pause = stintInQuestion(question, facts)?.breaks.at(-1);
  if (!pause) return letStand(question, facts);
  const starts = facts.events.filter((entry) => entry.type === 'break_start' && counts(entry));
  const isInBreak = (entry: LedgerEntry): boolean =>
    effectiveMsOf(entry) >= pause.startMs && effectiveMsOf(entry) <= pause.endMs;
  return { voids: starts.filter(isInBreak).map((entry) => entry.id) };
};

/**
 * A doubtful location does not prove absence, and a lone clock-out does not say when work began. Neither answer
 * to those changes the hours: that takes a correction, which names the times. A difference after approval
 * changes what is paid, and no event.
 */
const ANSWERS: Record<Question['kind'], Record<Verdict, Answer>> = {
  claim: { accepted: countClaim, declined: dropClaim },
  clock_changed: { accepted: takeOfferedTimes, declined: letStand },
  automatic: { accepted: letStand, declined: endAsScheduled },
  overlap: { accepted: letStand, declined: endAsScheduled },
  open_break: { accepted: letStand, declined: removeOpenBreak },
  no_clock_in: { accepted: letStand, declined: letStand },
  unverified: { accepted: letStand, declined: letStand },
  after_approval: { accepted: () => ({}), declined: () => ({}) },
};

/** What accepting or declining an exception does to the worker's events. */
export function answer(question: Question, verdict: Verdict, facts: Facts): Amendment {
  return ANSWERS[question.kind][verdict](question, facts);
}

/** What accepting a request does. Each time asked for also replaces one that the office has entered for that moment. */
export function grant(
  { shiftId, voids, events }: Pick<CorrectionRequest, 'shiftId' | 'voids' | 'events'>,
  ledger: readonly LedgerEntry[],
): Amendment {
  const kept = ledger.filter((entry) => !voids.includes(entry.id));
  const overtaken = events.flatMap((event) => enteredTwinOf({ ...event, shiftId }, kept, events)?.id ?? []);
  return { voids: [...voids, ...overtaken], adds: events };
}
