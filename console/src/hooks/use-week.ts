import { localDate } from '@shiftlark/core/fields';
import { mondayOf } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { weekStartOf } from '@shiftlark/core/time/zone';
import { useZone } from '../api/account';
import { useNow } from './use-now';
import { useUrlText } from './use-url-state';

const dateSchema = localDate();

export function useThisWeek(): LocalDate {
  return weekStartOf(useNow(), useZone());
}

/** The Monday in the address's `week`, or this week's. */
export function useWeek(): [LocalDate, (weekStart: LocalDate) => void] {
  const [text, setText] = useUrlText('week');
  const thisWeek = useThisWeek();
  return [dateSchema.isValidSync(text, { strict: true }) ? mondayOf(text) : thisWeek, setText];
}
