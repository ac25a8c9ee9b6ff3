import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clockInOpensAtMs, clockInWindow } from '@shiftlark/core/attendance/clock-in';
import { useWorkingShift, type ClockStatus } from '../../../api/clock';
import { useIsWithdrawn, type ShiftView } from '../../../api/shifts';
import { Button, type Action } from '../../../components/Button';
import { useFormats } from '../../../hooks/use-formats';
import { useAtNow } from '../../../hooks/use-now';
import { useSession } from '../../../store/hooks';
import { expectedServerMs } from '../../../store/server-clock';
import { useBreakAction, useClockAction } from './use-clock-action';

export function BreakButton({ status }: { status: ClockStatus }): ReactElement {
  return <Button variant="secondary" {...useBreakAction(status)} />;
}

interface ClockBarProps {
  shift: ShiftView;
  /** In place of the grey bar that says why there is no clocking in now. */
  whileWaiting?: ReactNode;
}

export function ClockBar({ shift, whileWaiting }: ClockBarProps): ReactNode {
  const { t } = useTranslation();
  const { when } = useFormats();
  const working = useWorkingShift();
  const withdrawn = useIsWithdrawn(shift);
  // The server takes the word of a clock that is under a minute slow, and would find a prompt tap too early.
  const offsetMs = useSession().clock.offsetMs() ?? 0;
  const window = useAtNow((nowMs) => clockInWindow(shift, expectedServerMs(nowMs - offsetMs, offsetMs)));
  const isHere = working?.id === shift.id;
  const action = useClockAction(shift.id, isHere ? 'out' : 'in');
  const waiting = (label: string, icon: Action['icon']): ReactNode =>
    whileWaiting ?? <Button {...action} variant="clockWaiting" label={label} icon={icon} disabled />;

  if (isHere) return <Button {...action} variant="clockOut" />;
  if (withdrawn) return waiting(t('shifts.cancelled'), 'ban');
  if (window === 'closed') return waiting(t('clock.ended'), 'flag');
  if (window === 'early') return waiting(t('clock.opensAt', { when: when(clockInOpensAtMs(shift)) }), 'time');
  if (working)
    return <Button {...action} variant="clockIn" label={t('clock.switchShift')} icon="swap-horizontal" />;
  return (
    <Button
      {...action}
      variant="clockIn"
      label={shift.stints.length > 0 ? t('clock.inAgain') : action.label}
    />
  );
}
