import type { LocalDate } from '@shiftlark/core/time/types';
import { PayDocumentScreen } from '../screens/worker/pay/PayDocumentScreen';
import { PayScreen } from '../screens/worker/pay/PayScreen';
import { AskCorrectionScreen } from '../screens/worker/timesheet/AskCorrectionScreen';
import { TimesheetScreen } from '../screens/worker/timesheet/TimesheetScreen';
import type { StackEntry, TabEntry } from './routes';

export type PayRoutes = {
  Timesheet: { weekStart?: LocalDate };
  AskCorrection: { shiftId: string; weekStart?: LocalDate };
  PayDocument: { documentId: string };
};

export const payTabs: TabEntry[] = [{ name: 'Pay', icon: 'wallet', component: PayScreen }];

export const payScreens: StackEntry[] = [
  { name: 'Timesheet', component: TimesheetScreen },
  { name: 'AskCorrection', component: AskCorrectionScreen },
  { name: 'PayDocument', component: PayDocumentScreen },
];
