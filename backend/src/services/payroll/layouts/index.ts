import type { PayrollLayout } from '@shiftlark/core/payroll/types';
import { adp } from './adp';
import { detailed } from './detailed';
import { gusto } from './gusto';
import type { Layout } from './layout';
import { standard } from './standard';

export const LAYOUTS: Record<PayrollLayout, Layout> = { standard, detailed, gusto, adp };
