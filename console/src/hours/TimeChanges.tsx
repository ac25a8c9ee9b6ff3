import { timeInShift } from '@shiftlark/core/attendance/format';
import type { EventDraft } from '@shiftlark/core/attendance/types';
import type { Instant } from '@shiftlark/core/time/types';
import type { ReactElement } from 'react';
import { useZone } from '../api/account';
import { EVENT_NAMES } from './words';

const SHIFT_ORDER = ['in', 'break_start', 'break_end', 'out'] as const;

interface TimeChangesProps {
  removed: readonly EventDraft[];
  added: readonly EventDraft[];
  shiftStart: Instant;
}

/** The old and the new times of a correction, side by side. */
export function TimeChanges({ removed, added, shiftStart }: TimeChangesProps): ReactElement {
  const zone = useZone();
  return (
    <ul className="tabular-nums empty:hidden">
      {SHIFT_ORDER.map((type) => {
        const [before, after] = [removed, added].map((events) =>
          events
            .filter((event) => event.type === type)
            .map((event) => timeInShift(event.effectiveAt, shiftStart, zone))
            .join(', '),
        );
        if (!before && !after) return null;
        return (
          <li key={type}>
            {EVENT_NAMES[type]}{' '}
            {after ? (
              <>
                {before ? `from ${before} to` : 'added at'} <strong className="font-semibold">{after}</strong>
              </>
            ) : (
              `at ${before} removed`
            )}
          </li>
        );
      })}
    </ul>
  );
}
