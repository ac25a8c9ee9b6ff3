import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { FIX_DEADLINE_MS } from '@shiftlark/core/attendance/verification';
import type { Shift } from '@shiftlark/core/rota/types';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ClockDisc, ClockDiscButton } from '../../../components/ClockDisc';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useCountdown } from '../../../hooks/use-countdown';
import { useFormats } from '../../../hooks/use-formats';
import { useNow } from '../../../hooks/use-now';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';
import { CLOCK_ICONS } from './clock-icons';
import { ClockStep } from './ClockStep';

/** A fix that takes longer than this is a weak one. */
const PATIENCE_MS = 2 * SECOND_MS;

function PlaceAndTime({ siteName }: { siteName: string }): ReactElement {
  const time = useFormats().time(useNow());
  return (
    <View className="grow items-center justify-center gap-1">
      <Text variant="title" color="secondary" numberOfLines={2} className="text-center">
        {siteName}
      </Text>
      <Text variant="clock" tabular>
        {time}
      </Text>
    </View>
  );
}

interface StepProps {
  shift: Shift;
  type: ClockEventType;
}

function UntickedTasks({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const unticked = shift.tasks.filter((task) => !task.doneAt);
  if (unticked.length === 0) return null;
  return (
    <Card flush stripe="warn" className="gap-1 p-3">
      <Text weight="semibold">{t('clock.tasksLeft', { count: unticked.length })}</Text>
      <Text variant="caption" color="secondary" numberOfLines={largeText ? 1 : 4}>
        {unticked.map(({ title }) => `• ${title}`).join('\n')}
      </Text>
    </Card>
  );
}

export function ConfirmStep({ shift, type, onConfirm }: StepProps & { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ClockStep type={type} secondary={<CancelButton />}>
      <PlaceAndTime siteName={shift.site.name} />
      {type === 'out' && <UntickedTasks shift={shift} />}
      <ClockDiscButton
        tone={type === 'out' ? 'bad' : 'good'}
        icon={CLOCK_ICONS[type]}
        label={t(`clock.action.${type}`)}
        onPress={onConfirm}
      />
    </ClockStep>
  );
}

/** The save that ends the search changes the shift, which is no reason to draw this once more before the result. */
export const LocatingStep = memo(function LocatingStep({
  siteName,
  type,
}: {
  siteName: string;
  type: ClockEventType;
}): ReactElement {
  const { t } = useTranslation();
  const { secondsLeft } = useCountdown(FIX_DEADLINE_MS);
  const weak = secondsLeft * SECOND_MS <= FIX_DEADLINE_MS - PATIENCE_MS;
  return (
    <ClockStep type={type} secondary={<CancelButton />}>
      <PlaceAndTime siteName={siteName} />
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
    </ClockStep>
  );
});

function CancelButton(): ReactElement {
  const { t } = useTranslation();
  return <Button variant="quiet" label={t('common.cancel')} onPress={useAppNavigation().goBack} />;
}
