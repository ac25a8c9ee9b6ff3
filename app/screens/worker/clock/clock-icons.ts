import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { IconName } from '../../../components/Icon';

export const CLOCK_ICONS: Record<ClockEventType, IconName> = {
  in: 'play-circle',
  out: 'stop-circle',
  break_start: 'cafe',
  break_end: 'play',
};
