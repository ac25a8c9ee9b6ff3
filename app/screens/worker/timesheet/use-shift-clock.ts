import type { ShiftTimes } from '@shiftlark/core/attendance/types';
import { timeInShift } from '@shiftlark/core/time/format';
import type { Instant } from '@shiftlark/core/time/types';
import { useLanguage } from '../../../hooks/use-formats';
import { useZone } from '../../../store/hooks';

/** Words the times of a shift, naming the day of any that is not on its first. */
export function useShiftClock({ start }: ShiftTimes): (moment: Instant) => string {
  const zone = useZone();
  const language = useLanguage();
  return (moment) => timeInShift(moment, start, zone, language);
}
