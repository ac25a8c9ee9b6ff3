import { removeLapsedAllowances } from '../services/account/allowances';
import { removeDeadSessions } from '../services/account/sessions';
import type { Job } from './job';

export const accountJobs: Job[] = [
  { name: 'remove_dead_sessions', cron: '23 2 * * *', run: removeDeadSessions },
  { name: 'remove_lapsed_allowances', cron: '23 * * * *', run: removeLapsedAllowances },
];
