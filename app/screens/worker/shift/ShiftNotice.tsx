import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clockInWindow } from '@shiftlark/core/attendance/clock-in';
import type { Shift } from '@shiftlark/core/rota/types';
import { useWorkingShift } from '../../../api/clock';
import { useIsWithdrawn } from '../../../api/shifts';
import { Notice } from '../../../components/Notice';
import { useAtNow } from '../../../hooks/use-now';

/** What a worker should know before they press this shift's clock bar. */
export function ShiftNotice({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  const working = useWorkingShift();
  const canClockIn = useAtNow((nowMs) => clockInWindow(shift, nowMs) === 'open');
  if (useIsWithdrawn(shift)) return <Notice tone="bad" icon="ban" text={t('shifts.cancelledNotice')} />;
  if (!canClockIn || !working || working.id === shift.id) return null;
  return (
    <Notice
      tone="warn"
      icon="swap-horizontal"
      text={t('shifts.workingElsewhere', { site: working.site.name })}
    />
  );
}
