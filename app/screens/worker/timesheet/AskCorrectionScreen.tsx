import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { correctionFormSchema, startingLines } from '@shiftlark/core/attendance/correction-form';
import { LIMITS } from '@shiftlark/core/limits';
import { formatMinutes } from '@shiftlark/core/time/format';
import { useRequestCorrection, useShiftToCorrect, type ShiftToCorrect } from '../../../api/timesheets';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { FieldError } from '../../../components/FieldError';
import { Notice } from '../../../components/Notice';
import { Unloaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useFormats } from '../../../hooks/use-formats';
import { useLeaveGuard } from '../../../hooks/use-leave-guard';
import { useTrySave } from '../../../hooks/use-try-save';
import { useAppNavigation, useParams } from '../../../navigation/routes';
import { useSession, useZone } from '../../../store/hooks';
import { ReasonField } from './ReasonField';
import { reviewLines } from './review-lines';
import { TimeLines } from './TimeLines';

function ShiftHeading({ shift }: { shift: ShiftToCorrect }): ReactElement {
  const { t } = useTranslation();
  const { date, dateOf, timeRange } = useFormats();
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="title">
        {shift.siteName}
      </Text>
      <Text variant="caption" color="secondary">
        {`${date(dateOf(shift.start), 'day')} · ${timeRange(shift.start, shift.end)}`}
      </Text>
      <Text color="label" className="pt-2">
        {t('timesheet.correction.advice')}
      </Text>
    </View>
  );
}

function CorrectionForm({ shift }: { shift: ShiftToCorrect }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, clock } = useSession();
  const zone = useZone();
  const request = useRequestCorrection();
  const trySave = useTrySave();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(correctionFormSchema),
    defaultValues: { reason: '', lines: startingLines(shift.events, shift, zone, clock.now()) },
  });
  const { field: lines } = useController({ control, name: 'lines' });
  const {
    field: reason,
    fieldState: { error },
  } = useController({ control, name: 'reason' });
  const guard = useLeaveGuard(formState.isDirty, t('timesheet.correction.leave', { returnObjects: true }));

  const { change, fault, minutesBefore, minutesAfter } = reviewLines(lines.value, shift, {
    userId,
    zone,
    nowMs: clock.now(),
  });

  const send = handleSubmit(async (form) => {
    if (fault || !(await trySave(request({ ...change, shiftId: shift.id, reason: form.reason })))) return;
    guard.release();
    showToast({
      tone: 'good',
      title: t('timesheet.correction.saved'),
      body: t('timesheet.correction.savedAdvice'),
    });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('timesheet.correction.title')}
      footer={
        <>
          {formState.isSubmitted && fault && (
            <FieldError message={t(`timesheet.correction.faults.${fault}`)} />
          )}
          <Button
            icon="paper-plane"
            label={t('timesheet.correction.send')}
            busy={formState.isSubmitting}
            onPress={send}
          />
        </>
      }
    >
      {shift.hasOpenRequest && (
        <Notice tone="info" icon="hourglass" text={t('timesheet.correction.alreadyAsked')} />
      )}
      <ShiftHeading shift={shift} />
      <TimeLines shift={shift} lines={lines.value} onChange={lines.onChange} />
      {!fault && minutesAfter !== null && (
        <Card stripe="info">
          {minutesBefore !== null && (
            <Fact
              icon="time"
              label={t('timesheet.correction.hoursNow')}
              value={formatMinutes(minutesBefore)}
            />
          )}
          <Fact
            icon="checkmark-circle"
            label={t('timesheet.correction.hoursAfter')}
            value={formatMinutes(minutesAfter)}
          />
        </Card>
      )}
      <ReasonField
        value={reason.value}
        onChange={reason.onChange}
        error={error && t(`clock.override.${error.type === 'max' ? 'tooLong' : 'tooShort'}`, LIMITS.reason)}
      />
      {guard.sheet}
    </Screen>
  );
}

export function AskCorrectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { shiftId, weekStart } = useParams<'AskCorrection'>();
  const shift = useShiftToCorrect(shiftId, weekStart);
  // The form keeps the events that it opened with, so one that arrives meanwhile is not voided unseen.
  const [opened, setOpened] = useState(shift.data);
  if (shift.data && opened?.id !== shiftId) setOpened(shift.data);
  if (opened?.id === shiftId) return <CorrectionForm key={shiftId} shift={opened} />;
  return (
    <Screen title={t('timesheet.correction.title')}>
      <Unloaded query={shift} />
    </Screen>
  );
}
