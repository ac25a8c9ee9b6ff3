import { minutesLate } from '@shiftlark/core/attendance/status';
import type { RankedEntry, Standing } from '@shiftlark/core/board/standing';
import { localTimeOf } from '@shiftlark/core/time/zone';
import { alarmOutline, personAddOutline } from 'ionicons/icons';
import type { ChipLook } from '../../kit/Chip';
import { statusLook } from '../../kit/StatusChip';

export const STANDING_LOOKS: Record<Standing, ChipLook> = {
  no_show: { ...statusLook('failed'), label: 'No-show' },
  late: { tone: 'warn', icon: alarmOutline, label: 'Late' },
  missed: statusLook('missed'),
  unassigned: { tone: 'warn', icon: personAddOutline, label: 'Unassigned' },
  claimed: { ...statusLook('pending'), label: 'Claimed time' },
  on_break: statusLook('on_break'),
  clocked_in: statusLook('clocked_in'),
  due: statusLook('scheduled'),
  completed: statusLook('completed'),
  cancelled: statusLook('cancelled'),
};

function lateness(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'late'].filter(Boolean).join(' ');
}

/** The line that goes with the chip. */
export function standingDetail(entry: RankedEntry, zone: string, nowMs: number): string | null {
  const { standing, attendance } = entry;
  if (standing === 'late' || standing === 'no_show') return lateness(Math.max(1, minutesLate(entry, nowMs)));
  if (!attendance?.firstInAt) return null;

  const { firstInAt, breakSince, verified } = attendance;
  const outAt = attendance.openUntil ?? attendance.lastOutAt;
  if (standing === 'on_break' && breakSince) return `Since ${localTimeOf(breakSince, zone)}`;
  if (standing === 'completed' && outAt) {
    const automatic = attendance.openUntil !== null || attendance.flags.includes('automatic');
    return automatic ? 'Never clocked out' : `${localTimeOf(firstInAt, zone)}–${localTimeOf(outAt, zone)}`;
  }
  const late = minutesLate(entry, Date.parse(firstInAt));
  return [
    `In at ${localTimeOf(firstInAt, zone)}`,
    verified === false ? 'not verified' : late > 0 && lateness(late),
  ]
    .filter(Boolean)
    .join(', ');
}
