import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { StackEntry } from './routes';

export type WorkRoutes = {
  ShiftDetail: { shiftId: string };
  LiveMap: { shiftId: string };
  OwnRoute: { shiftId: string };
  Clock: { shiftId: string; type: ClockEventType };
  Alerts: undefined;
  Unsent: undefined;
};

export const workScreens: StackEntry[] = [];
