import type { SavedShift } from '@shiftlark/core/rota/types';
import { formatDateTime } from '@shiftlark/core/time/format';
import type { Names } from './use-names';

/** A series can clash in a week that the form could not see, so the first clash is named after saving too. */
export function savedMessage(
  outcome: string,
  { warnings: [clash] }: SavedShift,
  names: Names,
  zone: string,
): string {
  if (!clash) return outcome;
  return `${outcome}. ${names.people([clash.userId])} is double-booked on ${formatDateTime(clash.start, zone)}.`;
}
