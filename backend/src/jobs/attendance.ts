import type { Context } from '../context';
import { settleLapsedStints } from '../services/attendance/cutoffs';
import { checkDuePresence } from '../services/attendance/presence-checks';
import { eraseExpiredRoutes } from '../services/attendance/route-trimming';
import { reportAutomaticClockOuts, sweepAbsences } from '../services/attendance/supervisor-alerts';
import type { Job } from './job';

export const attendanceJobs: Job[] = [
  {
    name: 'end_lapsed_stints',
    cron: '* * * * *',
    async run(ctx: Context): Promise<void> {
      await settleLapsedStints(ctx);
      await reportAutomaticClockOuts(ctx);
    },
  },
  { name: 'sweep_absences', cron: '* * * * *', run: sweepAbsences },
  { name: 'check_presence', cron: '*/5 * * * *', run: checkDuePresence },
  { name: 'erase_expired_routes', cron: '40 * * * *', run: eraseExpiredRoutes },
];
