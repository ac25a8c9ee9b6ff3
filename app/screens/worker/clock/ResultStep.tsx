import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { Shift } from '@shiftlark/core/rota/types';
import { useClockDelivery } from '../../../api/clock';
import { Button } from '../../../components/Button';
import { ClockDisc, SpringingIcon } from '../../../components/ClockDisc';
import { Hero } from '../../../components/Hero';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { wordFailure } from '../../../notifications/failure-words';
import { ClockStep } from './ClockStep';
import { CorrectionButton, CorrectionNotice } from './Correction';
import { FailedStep } from './FailedStep';
import { Receipt } from './Receipt';
import type { Clocked } from './use-clock-flow';

interface ResultStepProps {
  shift: Shift;
  type: ClockEventType;
  clocked: Clocked;
}

export function ResultStep({ shift, type, clocked }: ResultStepProps): ReactElement {
  const { eventId, atMs, reason, leftShift } = clocked;
  const { t, i18n } = useTranslation();
  const { time } = useFormats();
  const { goBack } = useAppNavigation();
  const { failure } = useClockDelivery(eventId);
  const title = reason ? t('status.not_verified') : t('clock.result.verified');
  useAnnouncement(title);

  const switchNotice = leftShift && (
    <CorrectionNotice
      shiftId={leftShift.id}
      text={t('clock.result.switched', { site: leftShift.site.name })}
    />
  );

  if (failure) {
    return (
      <FailedStep
        type={type}
        title={t('clock.result.refused')}
        reason={wordFailure(i18n, failure)}
        secondary={<CorrectionButton shiftId={shift.id} />}
        footer={<Button label={t('common.close')} icon="close" onPress={goBack} />}
      >
        {switchNotice}
      </FailedStep>
    );
  }

  return (
    <ClockStep type={type} footer={<Button label={t('common.done')} icon="checkmark" onPress={goBack} />}>
      <View className="gap-1">
        <Hero
          picture={
            <ClockDisc tone={reason ? 'warn' : 'good'}>
              <SpringingIcon name="checkmark" size={96} />
            </ClockDisc>
          }
          title={title}
        />
        <Text weight="semibold" className="text-center" tabular>
          {t(`clock.result.at.${type}`, { time: time(atMs) })}
        </Text>
        <Text color="secondary" className="text-center">
          {shift.site.name}
        </Text>
        {reason !== null && (
          <Text color="secondary" className="text-center">
            {t('clock.result.yourReason', { reason })}
          </Text>
        )}
      </View>
      <Receipt eventId={eventId} />
      {switchNotice}
    </ClockStep>
  );
}
