import { removeFiles } from '../services/pay/file-removal';
import type { Job } from './job';

export const payJobs: Job[] = [removeFiles];
