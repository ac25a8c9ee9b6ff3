import { localDate } from '@shiftlark/core/fields';
import { pageQuery } from '../../http/paging';

/** Dates in the workspace's zone, both included. */
export const rangeQuery = pageQuery.shape({ from: localDate().optional(), to: localDate().optional() });
