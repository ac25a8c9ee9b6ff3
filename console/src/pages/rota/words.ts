import type { SavedShift } from '@shiftlark/core/rota/types';
import { formatDateTime } from '@shiftlark/core/time/format';
import { calendarOutline, personAddOutline, phonePortraitOutline, warningOutline } from 'ionicons/icons';
import type { ChipLook } from '../../kit/Chip';
import type { Concern } from './rows';
import type { Names } from './use-names';

export const CONCERN_LOOKS: Record<Concern, ChipLook> = {
  all: { tone: 'brand', icon: calendarOutline, label: 'Shifts' },
  unassigned: { tone: 'warn', icon: personAddOutline, label: 'Unassigned' },
  double_booked: { tone: 'bad', icon: warningOutline, label: 'Double-booked' },
  unfetched: { tone: 'idle', icon: phonePortraitOutline, label: 'Not on phone' },
};

export const SCOPE_OPTIONS = [
  { value: 'one', label: 'This date only' },
  { value: 'following', label: 'From this date on' },
] as const;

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
