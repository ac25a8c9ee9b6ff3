import { format } from 'date-fns-tz/format';
import { addDays, mondayOf, sundayOf } from './calendar';
import type { Bounds, Instant, LocalDate, LocalTime, Moment } from './types';
import { DAY_MS, MINUTE_MS } from './units';

// A zone is an IANA name, or a fixed offset such as "+05:30", which date-fns-tz reads without Intl.
// Only the offset is taken from date-fns-tz: its zoned dates are an hour out when they fall in the
// daylight-saving gap of the process's own zone.

const REMEMBERED_DAYS = 20_000;
const midnightOffsets = new Map<string, Map<number, number>>();

export function toMs(moment: Moment): number {
  return typeof moment === 'string' ? Date.parse(moment) : Number(moment);
}

export function toInstant(moment: Moment): Instant {
  return new Date(moment).toISOString();
}

function lookUpOffsetMinutes(ms: number, zone: string): number {
  const offset = format(ms, 'xxx', { timeZone: zone });
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4, 6));
  return offset.startsWith('-') ? -minutes : minutes;
}

function offsetAtMidnight(utcDay: number, zone: string): number {
  let days = midnightOffsets.get(zone);
  if (!days || days.size > REMEMBERED_DAYS) midnightOffsets.set(zone, (days = new Map<number, number>()));
  let minutes = days.get(utcDay);
  if (minutes === undefined) days.set(utcDay, (minutes = lookUpOffsetMinutes(utcDay * DAY_MS, zone)));
  return minutes;
}

/** Asking Intl is slow, so the exact moment is looked up only on a day when the clocks change. */
export function utcOffsetMinutes(moment: Moment, zone: string): number {
  const ms = toMs(moment);
  const utcDay = Math.floor(ms / DAY_MS);
  const minutes = offsetAtMidnight(utcDay, zone);
  return minutes === offsetAtMidnight(utcDay + 1, zone) ? minutes : lookUpOffsetMinutes(ms, zone);
}

export function isKnownZone(zone: string): boolean {
  try {
    lookUpOffsetMinutes(DAY_MS, zone);
    return zone !== '';
  } catch {
    return false;
  }
}

/** 330 gives "+05:30". */
function fixedOffsetZone(offsetMinutes: number): string {
  return (offsetMinutes < 0 ? '-' : '+') + toInstant(Math.abs(offsetMinutes) * MINUTE_MS).slice(11, 16);
}

/** The workspace's zone or, on an engine that does not know it, its present offset. */
export function usableZone(workspace: { timezone: string; utcOffsetMinutes: number }): string {
  return isKnownZone(workspace.timezone) ? workspace.timezone : fixedOffsetZone(workspace.utcOffsetMinutes);
}

function wallClock(moment: Moment, zone: string): string {
  const ms = toMs(moment);
  return toInstant(ms + utcOffsetMinutes(ms, zone) * MINUTE_MS);
}

export function localDateOf(moment: Moment, zone: string): LocalDate {
  return wallClock(moment, zone).slice(0, 10);
}

export function localTimeOf(moment: Moment, zone: string): LocalTime {
  return wallClock(moment, zone).slice(11, 16);
}

/** A time that happens twice is the first of the two. One that the clocks skip moves forward with them. */
export function localToMs(date: LocalDate, time: LocalTime, zone: string): number {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const before = utcOffsetMinutes(wallMs - DAY_MS, zone);
  const after = utcOffsetMinutes(wallMs + DAY_MS, zone);
  const holds = (minutes: number): boolean =>
    utcOffsetMinutes(wallMs - minutes * MINUTE_MS, zone) === minutes;
  return wallMs - (!holds(before) && holds(after) ? after : before) * MINUTE_MS;
}

export function localToInstant(date: LocalDate, time: LocalTime, zone: string): Instant {
  return toInstant(localToMs(date, time, zone));
}

export function weekStartOf(moment: Moment, zone: string): LocalDate {
  return mondayOf(localDateOf(moment, zone));
}

/** The whole of the days `from` to `to`, both included. */
export function dayBounds(from: LocalDate, to: LocalDate, zone: string): Bounds {
  return { startMs: localToMs(from, '00:00', zone), endMs: localToMs(addDays(to, 1), '00:00', zone) };
}

export function weekBounds(weekStart: LocalDate, zone: string): Bounds {
  return dayBounds(weekStart, sundayOf(weekStart), zone);
}
