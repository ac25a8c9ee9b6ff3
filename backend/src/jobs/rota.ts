import { topUpSeries } from '../services/rota/series';
import { mailUnfetchedChanges } from '../services/rota/unfetched-mail';
import type { Job } from './job';

export const rotaJobs: Job[] = [
  { name: 'top_up_series', cron: '17 * * * *', run: topUpSeries },
  { name: 'mail_unfetched_changes', cron: '* * * * *', run: mailUnfetchedChanges },
];
