import clsx from 'clsx';
import {
  alertCircleOutline,
  checkmarkCircleOutline,
  informationCircleOutline,
  warningOutline,
} from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { TINTS } from './tones';

const ICONS = {
  good: checkmarkCircleOutline,
  warn: warningOutline,
  bad: alertCircleOutline,
  info: informationCircleOutline,
  idle: informationCircleOutline,
};

interface NoticeProps {
  tone: keyof typeof ICONS;
  icon?: IconSource;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, icon = ICONS[tone], action, children }: NoticeProps): ReactElement {
  return (
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className={clsx('flex items-center gap-3 rounded-xl px-4 py-3', TINTS[tone])}
    >
      <Icon icon={icon} size={20} className={clsx(!action && 'self-start')} />
      <div className="min-w-0 flex-1">{children}</div>
      {action}
    </div>
  );
}
