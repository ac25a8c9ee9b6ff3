import { STATUS_NAMES } from '@shiftlark/core/theme/statuses';
import { common } from './common';
import { notifications } from './notifications';
import { pay } from './pay';
import { team } from './team';

export const en = { common, notifications, pay, status: STATUS_NAMES, team };
