import type { LocalDate } from '@shiftlark/core/time/types';
import type { StackEntry, TabEntry } from './routes';

export type PayRoutes = {
  Timesheet: { weekStart?: LocalDate };
  AskCorrection: { shiftId: string };
  PayDocument: { documentId: string };
};

export const payTabs: TabEntry[] = [];

export const payScreens: StackEntry[] = [];
