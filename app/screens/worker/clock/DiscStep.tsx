import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useAtNow } from '../../../hooks/use-now';
import { useAppNavigation } from '../../../navigation/routes';
import { ClockStep } from './ClockStep';

export interface DiscStepProps {
  siteName: string;
  type: ClockEventType;
}

/** The frame of the steps before anything is written: the place and the time, a disc, and a way out. */
export function DiscStep({
  siteName,
  type,
  children,
}: DiscStepProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const time = useAtNow(useFormats().time);
  return (
    <ClockStep type={type} secondary={<Button variant="quiet" label={t('common.cancel')} onPress={goBack} />}>
      <View className="grow items-center justify-center gap-1">
        <Text variant="title" color="secondary" numberOfLines={2} className="text-center">
          {siteName}
        </Text>
        <Text variant="clock" tabular>
          {time}
        </Text>
      </View>
      {children}
    </ClockStep>
  );
}
