import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { chevronBackOutline, chevronForwardOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { formatWeek } from '../format';
import { useThisWeek } from '../hooks/use-week';
import { Button, IconButton } from './Button';

interface WeekPagerProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
}

export function WeekPager({ weekStart, onChange }: WeekPagerProps): ReactElement {
  const thisWeek = useThisWeek();
  return (
    <div className="flex items-center gap-2">
      <div role="group" aria-label="Week" className="flex items-center rounded-full border bg-card">
        <IconButton
          label="Previous week"
          icon={chevronBackOutline}
          onClick={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
        />
        <span aria-live="polite" className="min-w-40 px-1 text-center font-semibold tabular-nums">
          {formatWeek(weekStart)}
        </span>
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
