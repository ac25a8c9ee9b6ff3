import type { Translation } from '../../translation';
import { alerts } from './alerts';
import { chat } from './chat';
import { clock } from './clock';
import { common } from './common';
import { deletion } from './deletion';
import { home } from './home';
import { issues } from './issues';
import { notifications } from './notifications';
import { pay } from './pay';
import { permissions } from './permissions';
import { photos } from './photos';
import { profile } from './profile';
import { shifts } from './shifts';
import { signIn } from './sign-in';
import { status } from './status';
import { team } from './team';
import { timesheet } from './timesheet';
import { unsent } from './unsent';

export const ro: Translation<'ro'> = {
  alerts,
  chat,
  clock,
  common,
  deletion,
  home,
  issues,
  notifications,
  pay,
  permissions,
  photos,
  profile,
  shifts,
  signIn,
  status,
  team,
  timesheet,
  unsent,
};
