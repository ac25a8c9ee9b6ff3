import { badDay } from './bad-day';
import { firstDay } from './first-day';
import { office } from './office';
import { worker } from './worker';

/** Every screen, sheet, page and drawer. The screenshots and the accessibility test both walk this list. */
export const TOURS = [office, badDay, worker, firstDay];
