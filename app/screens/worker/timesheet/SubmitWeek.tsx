import { sundayOf } from '@shiftlark/core/time/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { WeekView } from '../../../api/timesheet-overlay';
import { useSubmitWeek } from '../../../api/timesheets';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormats } from '../../../hooks/use-formats';
import { useTrySave } from '../../../hooks/use-try-save';

export function canSubmit({ status, shifts, adjustments }: WeekView): boolean {
  return (status ?? 'open') === 'open' && shifts.length + adjustments.length > 0;
}

export function SubmitWeek({ week: { weekStart, shifts, minutes } }: { week: WeekView }): ReactElement {
  const { t } = useTranslation();
  const { dateRange } = useFormats();
  const submitWeek = useSubmitWeek();
  const trySave = useTrySave();
  const [asking, setAsking] = useState(false);
  const action = { label: t('timesheet.submit'), icon: 'paper-plane' } as const;

  function submit(): Promise<boolean> {
    setAsking(false);
    return trySave(submitWeek(weekStart));
  }

  return (
    <>
      <Button
        {...action}
        disabled={shifts.some(({ runningMinutes }) => runningMinutes !== null)}
        disabledReason={t('timesheet.clockOutFirst')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t('timesheet.submitQuestion')}
        text={t('timesheet.submitText', {
          hours: formatMinutes(minutes.total),
          dates: dateRange(weekStart, sundayOf(weekStart)),
        })}
        confirm={{ ...action, onPress: submit }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
