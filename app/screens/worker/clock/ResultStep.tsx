import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { ShiftView } from '../../../api/shifts';
import { ClockDisc, SpringingIcon } from '../../../components/ClockDisc';
import { Hero } from '../../../components/Hero';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useFormats } from '../../../hooks/use-formats';
import { ClockStep } from './ClockStep';
import { SwitchNotice } from './Correction';
import { Receipt } from './Receipt';
import type { Clocked } from './use-clock-flow';

export interface ResultStepProps {
  shift: ShiftView;
  type: ClockEventType;
  clocked: Clocked;
  /** The server has the event. */
  received: boolean;
  footer: ReactElement;
}

export function ResultStep({ shift, type, clocked, received, footer }: ResultStepProps): ReactElement {
  const { atMs, reason, leftShift } = clocked;
  const { t } = useTranslation();
  const { time } = useFormats();
  const title = reason ? t('status.not_verified') : t('clock.result.verified');
  useAnnouncement(title);

  return (
    <ClockStep type={type} footer={footer}>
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
      <Receipt received={received} />
      <SwitchNotice leftShift={leftShift} />
    </ClockStep>
  );
}
