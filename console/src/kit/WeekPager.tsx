import { addDays, DAYS_PER_WEEK, isLocalDate, mondayOf } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { calendarOutline, chevronBackOutline, chevronForwardOutline } from 'ionicons/icons';
import { useRef, type ReactElement } from 'react';
import { formatWeek } from '../format';
import { useThisWeek } from '../hooks/use-week';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';

interface WeekPagerProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
}

/** The week's dates, which open the browser's own calendar. */
function WeekPicker({ weekStart, onChange }: WeekPagerProps): ReactElement {
  const calendar = useRef<HTMLInputElement>(null);

  // Set only on opening, or the calendar would jump back to a Monday at each arrow key.
  function openCalendar(): void {
    if (!calendar.current) return;
    calendar.current.value = weekStart;
    calendar.current.showPicker();
  }

  return (
    <div className="relative">
      <button
        type="button"
        title="Choose a date"
        className="flex min-h-10 min-w-[11.5rem] items-center justify-center gap-2 rounded-full px-2 font-semibold tabular-nums transition hover:bg-idle-tint"
        onClick={openCalendar}
      >
        <Icon icon={calendarOutline} size={16} className="text-secondary" />
        <span aria-live="polite">{formatWeek(weekStart)}</span>
      </button>
      <input
        ref={calendar}
        type="date"
        aria-hidden
        tabIndex={-1}
        className="pointer-events-none absolute inset-0 size-full opacity-0"
        onChange={({ target }) => isLocalDate(target.value) && onChange(mondayOf(target.value))}
      />
    </div>
  );
}

export function WeekPager({ weekStart, onChange }: WeekPagerProps): ReactElement {
  const thisWeek = useThisWeek();
  return (
    <div className="flex flex-wrap items-center gap-2">
      <div role="group" aria-label="Week" className="flex items-center rounded-full border bg-card">
        <IconButton
          label="Previous week"
          icon={chevronBackOutline}
          onClick={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
        />
        <WeekPicker weekStart={weekStart} onChange={onChange} />
        <IconButton
          label="Next week"
          icon={chevronForwardOutline}
          onClick={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
        />
      </div>
      {weekStart !== thisWeek && (
        <Button label="This week" variant="quiet" size="small" onClick={() => onChange(thisWeek)} />
      )}
    </div>
  );
}
