import { calendarOutline, personAddOutline, phonePortraitOutline, warningOutline } from 'ionicons/icons';
import type { ChipLook } from '../../kit/Chip';
import type { Concern } from './rows';

export const CONCERN_LOOKS: Record<Concern, ChipLook> = {
  all: { tone: 'brand', icon: calendarOutline, label: 'Shifts' },
  unassigned: { tone: 'warn', icon: personAddOutline, label: 'Unassigned' },
  double_booked: { tone: 'bad', icon: warningOutline, label: 'Double-booked' },
  unfetched: { tone: 'idle', icon: phonePortraitOutline, label: 'Not on phone' },
};
