import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { AlertsScreen } from '../screens/shared/alerts/AlertsScreen';
import { UnsentScreen } from '../screens/shared/unsent/UnsentScreen';
import { ClockScreen } from '../screens/worker/clock/ClockScreen';
import { LiveMapScreen } from '../screens/worker/map/LiveMapScreen';
import { OwnRouteScreen } from '../screens/worker/map/OwnRouteScreen';
import { ShiftDetailScreen } from '../screens/worker/shift/ShiftDetailScreen';
import type { StackEntry } from './routes';

export type WorkRoutes = {
  ShiftDetail: { shiftId: string };
  LiveMap: { shiftId: string };
  OwnRoute: { shiftId: string };
  Clock: { shiftId: string; type: ClockEventType };
  Alerts: undefined;
  Unsent: undefined;
};

export const workScreens: StackEntry[] = [
  { name: 'ShiftDetail', component: ShiftDetailScreen },
  { name: 'LiveMap', component: LiveMapScreen },
  { name: 'OwnRoute', component: OwnRouteScreen },
  { name: 'Clock', component: ClockScreen, startsAfresh: true },
  { name: 'Alerts', component: AlertsScreen },
  { name: 'Unsent', component: UnsentScreen },
];
