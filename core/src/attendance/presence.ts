import type { Bounds } from '../time/types';
import { MINUTE_MS } from '../time/units';
import type { TrackPoint } from './route';
import type { Geofence } from './types';
import { isPrecise, positionOf, reachesSite } from './verification';
import { toMinutes } from './worked-time';

/** Points come every minute, but a dozing phone skips a few without its owner going anywhere. */
const POINT_HOLDS_FOR_MS = 5 * MINUTE_MS;
const MAX_GAP_MS = 30 * MINUTE_MS;

/** Where a stint's worked minutes were spent. Breaks are left out. It never changes pay. */
export interface Presence {
  onSiteMinutes: number;
  awayMinutes: number;
  unknownMinutes: number;
  /** More than half an hour in a row was away or unknown. */
  hasGap: boolean;
}

export type Whereabouts = 'onSite' | 'away' | 'unknown';
type Sighting = Bounds & { where: Whereabouts };

function whereabouts(point: TrackPoint, site: Geofence): Whereabouts {
  const position = positionOf(point);
  if (!position) return 'unknown';
  if (!reachesSite(position, site)) return 'away';
  return isPrecise(position) ? 'onSite' : 'unknown';
}

function sightingsOf(route: readonly TrackPoint[], site: Geofence): Sighting[] {
  return route.map((point, index) => ({
    where: whereabouts(point, site),
    startMs: point.atMs,
    endMs: Math.min(point.atMs + POINT_HOLDS_FOR_MS, route[index + 1]?.atMs ?? Infinity),
  }));
}

function workingSpans({ startMs, endMs, breaks }: Bounds & { breaks: Bounds[] }): Bounds[] {
  const starts = [startMs, ...breaks.map((pause) => pause.endMs)];
  return starts.map((fromMs, index) => ({ startMs: fromMs, endMs: breaks[index]?.startMs ?? endMs }));
}

/** `route` is in order of time. */
export function presenceDuring(
  stint: Bounds & { breaks: Bounds[] },
  route: readonly TrackPoint[],
  site: Geofence,
): Presence {
  const sightings = sightingsOf(route, site);
  const totalMs = { worked: 0, onSite: 0, away: 0 };
  let longestGapMs = 0;

  for (const working of workingSpans(stint)) {
    totalMs.worked += working.endMs - working.startMs;
    let lastOnSiteMs = working.startMs;
    for (const { where, ...seen } of sightings) {
      const startMs = Math.max(seen.startMs, working.startMs);
      const endMs = Math.min(seen.endMs, working.endMs);
      if (endMs <= startMs || where === 'unknown') continue;
      totalMs[where] += endMs - startMs;
      if (where === 'away') continue;
      longestGapMs = Math.max(longestGapMs, startMs - lastOnSiteMs);
      lastOnSiteMs = endMs;
    }
    longestGapMs = Math.max(longestGapMs, working.endMs - lastOnSiteMs);
  }

  // Rounding running totals makes the three parts add up to the stint's minutes.
  const onSiteMinutes = toMinutes(totalMs.onSite);
  const knownMinutes = toMinutes(totalMs.onSite + totalMs.away);
  return {
    onSiteMinutes,
    awayMinutes: knownMinutes - onSiteMinutes,
    unknownMinutes: toMinutes(totalMs.worked) - knownMinutes,
    hasGap: longestGapMs > MAX_GAP_MS,
  };
}
