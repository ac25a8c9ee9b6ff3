import { sumOf } from '../lists';
import type { Instant } from '../time/types';
import { isAutomatic } from './correction-form';
import type { Whereabouts } from './presence';
import type { TimesheetStint } from './timesheet-types';
import type { ClockEvent, ClockEventType, EventDraft } from './types';

const SHIFT_ORDER: ClockEventType[] = ['in', 'break_start', 'break_end', 'out'];

export type EventStanding = 'voided' | 'claim' | 'corrected' | 'automatic' | 'verified' | 'not_verified';

export function eventStanding(event: ClockEvent): EventStanding {
  if (event.voided) return 'voided';
  if (event.claim) return 'claim';
  if (event.correctionId) return 'corrected';
  if (isAutomatic(event)) return 'automatic';
  return event.verified ? 'verified' : 'not_verified';
}

/** A correction's old and new times, for each type of event that it touches. */
export function changedTimes(
  voided: readonly EventDraft[],
  added: readonly EventDraft[],
): { type: ClockEventType; before: Instant[]; after: Instant[] }[] {
  return SHIFT_ORDER.map((type) => {
    const timesOf = (events: readonly EventDraft[]): Instant[] =>
      events.filter((event) => event.type === type).map(({ effectiveAt }) => effectiveAt);
    return { type, before: timesOf(voided), after: timesOf(added) };
  }).filter(({ before, after }) => before.length + after.length > 0);
}

/** Where the stints' minutes were spent, leaving out whatever has none. */
export function presenceParts(stints: readonly TimesheetStint[]): { where: Whereabouts; minutes: number }[] {
  return (['onSite', 'away', 'unknown'] as const)
    .map((where) => ({ where, minutes: sumOf(stints, ({ presence }) => presence?.[`${where}Minutes`] ?? 0) }))
    .filter(({ minutes }) => minutes > 0);
}
