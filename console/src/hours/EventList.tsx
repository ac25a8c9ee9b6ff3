import { isAutomatic } from '@shiftlark/core/attendance/correction-form';
import { eventStanding, type EventStanding } from '@shiftlark/core/attendance/evidence';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import { doubtAboutReading } from '@shiftlark/core/attendance/verification';
import { formatDateTime, timeInShift } from '@shiftlark/core/time/format';
import type { Instant } from '@shiftlark/core/time/types';
import clsx from 'clsx';
import { createOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useZone } from '../api/account';
import { formatMetres } from '../format';
import { Chip, type ChipLook } from '../kit/Chip';
import { statusLook } from '../kit/StatusChip';
import { EVENT_NAMES } from './words';

const LOOKS: Record<EventStanding, ChipLook> = {
  voided: { ...statusLook('cancelled'), label: 'Does not count' },
  claim: { ...statusLook('pending'), label: 'Claimed' },
  corrected: { tone: 'info', icon: createOutline, label: 'Set by the office' },
  automatic: { ...statusLook('flagged'), label: 'Automatic' },
  verified: statusLook('verified'),
  not_verified: statusLook('not_verified'),
};

function whereabouts(event: ClockEvent): string {
  const doubt = doubtAboutReading(event);
  if (doubt === 'mock_location') return 'The phone reported a simulated location';
  if (event.distanceM === null || event.accuracyM === null) return 'The phone could not find its location';
  const reading = `${formatMetres(event.distanceM)} from the site, give or take ${formatMetres(event.accuracyM)}`;
  return doubt === 'weak_fix' ? `Weak signal: ${reading}` : reading;
}

function TapEvidence({ event, bothClocks }: { event: ClockEvent; bothClocks: boolean }): ReactElement {
  const zone = useZone();
  return (
    <div className="mt-0.5 text-caption text-secondary">
      <p>{whereabouts(event)}</p>
      {bothClocks && (
        <p>
          Phone said {formatDateTime(event.deviceAt, zone)} · arrived {formatDateTime(event.at, zone)}
        </p>
      )}
      {event.offeredAt && <p>Probably tapped {formatDateTime(event.offeredAt, zone)}</p>}
      {event.overrideReason && <p className="mt-0.5 text-sm text-text">“{event.overrideReason}”</p>}
    </div>
  );
}

interface EventListProps {
  events: readonly ClockEvent[];
  shiftStart: Instant;
  /** The events that a decision is about. */
  markedIds?: readonly string[];
}

export function EventList({ events, shiftStart, markedIds = [] }: EventListProps): ReactElement {
  const zone = useZone();
  if (events.length === 0) return <p className="text-secondary">No clock-in has arrived for this shift.</p>;
  return (
    <ol aria-label="Clock events">
      {events.map((event) => {
        const marked = markedIds.includes(event.id);
        return (
          <li key={event.id} className="group relative pb-3 pl-5 last:pb-0">
            <span className="absolute left-1 top-3 h-full w-0.5 bg-divider group-last:hidden" />
            <span
              className={clsx(
                'absolute left-0 top-[7px] size-2.5 rounded-full',
                marked ? 'bg-warn-ink ring-4 ring-warn-tint' : 'bg-outline',
              )}
            />
            <div className="flex items-center justify-between gap-3">
              <p className={clsx(event.voided && 'text-secondary line-through')}>
                <span className="mr-1 font-semibold tabular-nums">
                  {timeInShift(event.effectiveAt, shiftStart, zone)}
                </span>{' '}
                {EVENT_NAMES[event.type]}
              </p>
              <Chip {...LOOKS[eventStanding(event)]} />
            </div>
            {!event.correctionId && !isAutomatic(event) && (
              <TapEvidence event={event} bothClocks={marked || event.flags.includes('clock_skew')} />
            )}
          </li>
        );
      })}
    </ol>
  );
}
