import { fileJobs } from '../files/removal';
import { mailJobs } from '../mail/queue';
import { accountJobs } from './account';
import { attendanceJobs } from './attendance';
import type { Job } from './job';
import { rotaJobs } from './rota';

export const jobs: Job[] = [...mailJobs, ...accountJobs, ...rotaJobs, ...attendanceJobs, ...fileJobs];
