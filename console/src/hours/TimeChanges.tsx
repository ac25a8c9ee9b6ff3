import { changedTimes } from '@shiftlark/core/attendance/evidence';
import type { EventDraft } from '@shiftlark/core/attendance/types';
import { timeInShift } from '@shiftlark/core/time/format';
import type { Instant } from '@shiftlark/core/time/types';
import type { ReactElement } from 'react';
import { useZone } from '../api/account';
import { EVENT_NAMES } from './words';

interface TimeChangesProps {
  removed: readonly EventDraft[];
  added: readonly EventDraft[];
  shiftStart: Instant;
}

/** The old and the new times of a correction, side by side. */
export function TimeChanges({ removed, added, shiftStart }: TimeChangesProps): ReactElement {
  const zone = useZone();
  const listed = (times: Instant[]): string =>
    times.map((time) => timeInShift(time, shiftStart, zone)).join(', ');
  return (
    <ul className="tabular-nums empty:hidden">
      {changedTimes(removed, added).map(({ type, ...times }) => {
        const [before, after] = [listed(times.before), listed(times.after)];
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
