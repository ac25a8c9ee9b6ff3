import type { Language } from '../account/types';
import { formatDate, formatMinutes } from '../time/format';
import type { Instant } from '../time/types';
import { localDateOf, localTimeOf } from '../time/zone';

/** A time within a shift, with its day when that is not the day the shift starts. */
export function timeInShift(
  moment: Instant,
  shiftStart: Instant,
  zone: string,
  language: Language = 'en',
): string {
  const date = localDateOf(moment, zone);
  const time = localTimeOf(moment, zone);
  return date === localDateOf(shiftStart, zone) ? time : `${time} (${formatDate(date, 'weekday', language)})`;
}

/** "+0:30" or "-1:15" */
export function formatDifference(minutes: number): string {
  return `${minutes > 0 ? '+' : ''}${formatMinutes(minutes)}`;
}
