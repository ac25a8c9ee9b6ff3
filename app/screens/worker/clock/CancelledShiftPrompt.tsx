import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@shiftlark/core/rota/types';
import { useWorkingShift } from '../../../api/clock';
import { useIsWithdrawn } from '../../../api/shifts';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useClockAction } from './use-clock-action';

function Prompt({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const clockOut = useClockAction(shift.id, 'out');
  const [open, setOpen] = useState(true);
  return (
    <ConfirmSheet
      unasked
      open={open}
      title={t('shifts.cancelled')}
      text={t('shifts.cancelledWhileWorking', { site: shift.site.name })}
      confirm={{
        ...clockOut,
        variant: 'danger',
        onPress() {
          setOpen(false);
          clockOut.onPress();
        },
      }}
      cancelLabel={t('common.notNow')}
      onClose={() => setOpen(false)}
    />
  );
}

export function CancelledShiftPrompt(): ReactElement | null {
  const shift = useWorkingShift();
  return useIsWithdrawn(shift) && shift ? <Prompt key={shift.id} shift={shift} /> : null;
}
