import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { useClockDelivery } from '../../../api/clock';
import type { ShiftView } from '../../../api/shifts';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/routes';
import { wordFailure } from '../../../notifications/failure-words';
import { CorrectionButton, SwitchNotice } from './Correction';
import { FailedStep } from './FailedStep';
import { ResultStep } from './ResultStep';
import { SummaryStep } from './SummaryStep';
import type { Clocked } from './use-clock-flow';

interface OutcomeStepProps {
  shift: ShiftView;
  type: ClockEventType;
  clocked: Clocked;
}

/** A saved event has its tick for as long as the server does not refuse it. */
export function OutcomeStep({ shift, type, clocked }: OutcomeStepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { goBack } = useAppNavigation();
  const { state, failure } = useClockDelivery(clocked.eventId);

  if (failure) {
    return (
      <FailedStep
        type={type}
        title={t('clock.result.refused')}
        reason={wordFailure(i18n, failure)}
        secondary={<CorrectionButton shiftId={shift.id} />}
        footer={<Button label={t('common.close')} icon="close" onPress={goBack} />}
      >
        <SwitchNotice leftShift={clocked.leftShift} />
      </FailedStep>
    );
  }

  const saved = {
    shift,
    clocked,
    received: state === 'received',
    footer: <Button label={t('common.done')} icon="checkmark" onPress={goBack} />,
  };
  return type === 'out' ? <SummaryStep {...saved} /> : <ResultStep type={type} {...saved} />;
}
