import { useEffect, type ReactElement } from 'react';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { ClockDisc } from '../../../components/ClockDisc';
import { Hero } from '../../../components/Hero';
import { Icon } from '../../../components/Icon';
import type { PageBodyProps } from '../../../components/PageBody';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useRuntime } from '../../../store/hooks';
import { ClockStep } from './ClockStep';

interface FailedStepProps extends Partial<PageBodyProps> {
  type: ClockEventType;
  title: string;
  reason: string;
}

export function FailedStep({ title, reason, children, ...step }: FailedStepProps): ReactElement {
  const { system } = useRuntime().device;
  useEffect(() => system.pulse('error'), [system]);
  useAnnouncement(title);
  return (
    <ClockStep {...step}>
      <Hero
        picture={
          <ClockDisc tone="bad">
            <Icon name="alert" size={88} color="onFill" solid />
          </ClockDisc>
        }
        title={title}
        text={reason}
      />
      {children}
    </ClockStep>
  );
}
