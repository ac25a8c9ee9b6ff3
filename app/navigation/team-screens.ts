import type { StackEntry, TabEntry } from './routes';

export type TeamRoutes = {
  Thread: { threadId: string };
  TeamStatus: undefined;
  ReportIssue: { shiftId: string };
};

export const teamTabs: TabEntry[] = [];

export const teamScreens: StackEntry[] = [];
