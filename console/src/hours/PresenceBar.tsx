import { presenceParts } from '@shiftlark/core/attendance/evidence';
import type { Whereabouts } from '@shiftlark/core/attendance/presence';
import type { TimesheetStint } from '@shiftlark/core/attendance/timesheet-types';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { ReactElement } from 'react';

const LOOKS: Record<Whereabouts, { label: string; color: string }> = {
  onSite: { label: 'On site', color: 'bg-good-ink' },
  away: { label: 'Away', color: 'bg-warn-ink' },
  unknown: { label: 'Unknown', color: 'bg-outline' },
};

export function PresenceBar({ stints }: { stints: readonly TimesheetStint[] }): ReactElement | null {
  const parts = presenceParts(stints).map(({ where, minutes }) => ({ ...LOOKS[where], minutes }));
  if (parts.length === 0) return null;
  return (
    <div>
      <div className="flex h-1.5 gap-0.5 overflow-hidden rounded-full">
        {parts.map(({ label, color, minutes }) => (
          <span key={label} className={`min-w-1 ${color}`} style={{ flexGrow: minutes }} />
        ))}
      </div>
      <ul className="mt-1.5 flex flex-wrap gap-x-4 text-caption tabular-nums text-secondary">
        {parts.map(({ label, color, minutes }) => (
          <li key={label} className="flex items-center gap-1.5">
            <span className={`size-2 rounded-full ${color}`} />
            {label} {formatMinutes(minutes)}
          </li>
        ))}
      </ul>
    </div>
  );
}
