import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FIX_DEADLINE_MS } from '@shiftlark/core/attendance/verification';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { ClockDisc } from '../../../components/ClockDisc';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useCountdown } from '../../../hooks/use-countdown';
import { DiscStep, type DiscStepProps } from './DiscStep';

/** A fix that takes longer than this is a weak one. */
const PATIENCE_MS = 2 * SECOND_MS;

/** The save that ends the search changes the shift, which is no reason to draw this once more before the result. */
export const LocatingStep = memo(function LocatingStep(step: DiscStepProps): ReactElement {
  const { t } = useTranslation();
  const { secondsLeft } = useCountdown(FIX_DEADLINE_MS);
  const weak = secondsLeft * SECOND_MS <= FIX_DEADLINE_MS - PATIENCE_MS;
  return (
    <DiscStep {...step}>
      <Text
        aria-live="polite"
        weight="medium"
        color={weak ? 'warnInk' : 'secondary'}
        className="px-6 text-center"
      >
        {t(weak ? 'clock.weakSignal' : 'clock.locating')}
      </Text>
      <ClockDisc tone="idle">
        <Spinner size="large" color="onFill" />
        {weak && (
          <Text variant="total" color="onFill" tabular>
            {t('clock.secondsLeft', { seconds: secondsLeft })}
          </Text>
        )}
      </ClockDisc>
    </DiscStep>
  );
});
