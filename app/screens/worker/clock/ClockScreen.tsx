import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { useShift, type ShiftView } from '../../../api/shifts';
import { Button } from '../../../components/Button';
import { Unloaded } from '../../../components/QueryState';
import { useLastDefined } from '../../../hooks/use-last-defined';
import { useParams, type Routes } from '../../../navigation/routes';
import { ClockStep } from './ClockStep';
import { ConfirmStep } from './ConfirmStep';
import { FailedStep } from './FailedStep';
import { LocatingStep } from './LocatingStep';
import { OutcomeStep } from './OutcomeStep';
import { OverrideStep, useOverrideForm } from './OverrideStep';
import { PermissionGate } from './PermissionGate';
import { useClockFlow } from './use-clock-flow';

function Steps({ shift, type }: { shift: ShiftView; type: ClockEventType }): ReactElement {
  const { t } = useTranslation();
  const { step, locate, save } = useClockFlow(shift, type);
  // Held here so that a typed reason outlives "Check again" and a failed save.
  const form = useOverrideForm();

  switch (step.name) {
    case 'confirm':
      return <ConfirmStep shift={shift} type={type} onConfirm={locate} />;
    case 'locating':
      return <LocatingStep siteName={shift.site.name} type={type} />;
    case 'override':
      return (
        <OverrideStep
          type={type}
          siteName={shift.site.name}
          atMs={step.atMs}
          doubt={step.doubt}
          distanceM={step.distanceM}
          form={form}
          onCheckAgain={locate}
          onSubmit={(reason) => save(step.attempt, reason)}
        />
      );
    case 'not_saved':
      return (
        <FailedStep
          type={type}
          title={t('common.notSaved')}
          reason={t('common.notSavedAdvice')}
          footer={
            <Button
              label={t('common.tryAgain')}
              icon="refresh"
              onPress={() => save(step.attempt, step.reason)}
            />
          }
        />
      );
    case 'done':
      return <OutcomeStep shift={shift} type={type} clocked={step.clocked} />;
  }
}

function Flow({ shiftId, type }: Routes['Clock']): ReactElement {
  const query = useShift(shiftId);
  // A shift that is taken away mid-flow must not take the refusal off the screen with it.
  const shift = useLastDefined(query.data);
  if (!shift) {
    return (
      <ClockStep type={type}>
        <Unloaded query={query} />
      </ClockStep>
    );
  }
  const steps = <Steps shift={shift} type={type} />;
  return type === 'in' ? <PermissionGate>{steps}</PermissionGate> : steps;
}

export function ClockScreen(): ReactElement {
  const { shiftId, type } = useParams<'Clock'>();
  return <Flow key={`${shiftId} ${type}`} shiftId={shiftId} type={type} />;
}
