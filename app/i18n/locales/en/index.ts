import { STATUS_NAMES } from '@shiftlark/core/theme/statuses';
import { alerts } from './alerts';
import { clock } from './clock';
import { chat } from './chat';
import { common } from './common';
import { home } from './home';
import { permissions } from './permissions';
import { profile } from './profile';
import { shifts } from './shifts';
import { signIn } from './sign-in';
import { unsent } from './unsent';
import { issues } from './issues';
import { notifications } from './notifications';
import { pay } from './pay';
import { photos } from './photos';
import { team } from './team';
import { deletion } from './deletion';
import { timesheet } from './timesheet';

export const en = {
  chat,
  issues,
  photos,
  alerts,
  clock,
  home,
  permissions,
  profile,
  shifts,
  signIn,
  unsent,
  common,
  notifications,
  pay,
  status: STATUS_NAMES,
  team,
  deletion,
  timesheet,
};
