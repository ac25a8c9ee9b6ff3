import type { InferType } from 'yup';
import { choice } from '../fields';
import { periodSchema } from '../time/period';
import { PAYROLL_LAYOUTS } from './types';

export const payrollSchema = periodSchema.shape({ layout: choice(PAYROLL_LAYOUTS).default('standard') });
export type PayrollRequest = InferType<typeof payrollSchema>;
