import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { PageBodyProps } from '../../../components/PageBody';
import { Screen } from '../../../components/Screen';

export function ClockStep({
  type,
  title,
  children,
  ...buttons
}: PageBodyProps & { type: ClockEventType; title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title ?? t(`clock.action.${type}`)} {...buttons}>
      <View className="grow justify-center gap-4">{children}</View>
    </Screen>
  );
}
