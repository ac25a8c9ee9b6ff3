import type { ComponentType } from 'react';
import { AlertsScreen } from '../screens/shared/alerts/AlertsScreen';
import { NewMessageScreen } from '../screens/shared/chat/NewMessageScreen';
import { ThreadScreen } from '../screens/shared/chat/ThreadScreen';
import { PhotoScreen } from '../screens/shared/photos/PhotoScreen';
import { UnsentScreen } from '../screens/shared/unsent/UnsentScreen';
import { MemberShiftsScreen } from '../screens/supervisor/MemberShiftsScreen';
import { TeamStatusScreen } from '../screens/supervisor/TeamStatusScreen';
import { ClockScreen } from '../screens/worker/clock/ClockScreen';
import { ReportIssueScreen } from '../screens/worker/issue/ReportIssueScreen';
import { LiveMapScreen } from '../screens/worker/map/LiveMapScreen';
import { OwnRouteScreen } from '../screens/worker/map/OwnRouteScreen';
import { PayDocumentScreen } from '../screens/worker/pay/PayDocumentScreen';
import { PhotoCaptureScreen } from '../screens/worker/photos/PhotoCaptureScreen';
import { PhotoGridScreen } from '../screens/worker/photos/PhotoGridScreen';
import { ShiftDetailScreen } from '../screens/worker/shift/ShiftDetailScreen';
import { AskCorrectionScreen } from '../screens/worker/timesheet/AskCorrectionScreen';
import { TimesheetScreen } from '../screens/worker/timesheet/TimesheetScreen';
import type { Routes } from './routes';

interface StackEntry {
  name: keyof Routes;
  component: ComponentType;
  /** Never brought back from lower in the stack, where an old result could pass for a new one. */
  startsAfresh?: boolean;
}

/** The screens that open over the tabs. */
export const SCREENS: StackEntry[] = [
  { name: 'ShiftDetail', component: ShiftDetailScreen },
  { name: 'LiveMap', component: LiveMapScreen },
  { name: 'OwnRoute', component: OwnRouteScreen },
  { name: 'Clock', component: ClockScreen, startsAfresh: true },
  { name: 'PhotoCapture', component: PhotoCaptureScreen },
  { name: 'PhotoGrid', component: PhotoGridScreen },
  { name: 'Photo', component: PhotoScreen },
  { name: 'ReportIssue', component: ReportIssueScreen },
  { name: 'NewMessage', component: NewMessageScreen },
  { name: 'Thread', component: ThreadScreen },
  { name: 'Timesheet', component: TimesheetScreen },
  { name: 'AskCorrection', component: AskCorrectionScreen },
  { name: 'PayDocument', component: PayDocumentScreen },
  { name: 'TeamStatus', component: TeamStatusScreen },
  { name: 'MemberShifts', component: MemberShiftsScreen },
  { name: 'Alerts', component: AlertsScreen },
  { name: 'Unsent', component: UnsentScreen },
];
