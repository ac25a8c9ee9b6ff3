import type { ClockEvent, Geofence } from '@shiftlark/core/attendance/types';
import { positionOf } from '@shiftlark/core/attendance/verification';
import type { ReactElement } from 'react';
import { useRoute } from '../api/board';
import { countOf } from '../format';
import { Section } from '../kit/Section';
import { SiteMap, type MapMark } from '../kit/SiteMap';

function markOf(event: ClockEvent): MapMark | [] {
  const position = positionOf(event);
  if (!position || (event.type !== 'in' && event.type !== 'out')) return [];
  const tone = event.verified ? 'good' : 'warn';
  return {
    ...position,
    id: event.id,
    tone,
    ...(event.type === 'in' ? { label: 'In', labelSide: 'left' } : { label: 'Out', labelSide: 'right' }),
  };
}

interface RouteMapProps {
  shiftId: string;
  userId: string;
  site: Geofence;
  events: readonly ClockEvent[];
}

export function RouteMap({ shiftId, userId, site, events }: RouteMapProps): ReactElement | null {
  const { data: route, isError } = useRoute(shiftId, userId);
  const marks = events.flatMap(markOf);
  if (marks.length === 0 && !route?.length) return null;
  const recorded =
    route && (route.length > 0 ? `${countOf(route.length, 'position')} recorded` : 'No route has arrived');
  return (
    <Section title="Route" aside={recorded ?? (isError && 'The route could not be loaded')}>
      <SiteMap site={site} route={route} marks={marks} />
    </Section>
  );
}
