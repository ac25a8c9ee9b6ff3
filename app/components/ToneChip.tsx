import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_LOOKS, type Status } from '@shiftlark/core/theme/statuses';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function ToneChip({ tone, icon, label }: { tone: Tone; icon: IconName; label: string }): ReactElement {
  const { colors, largeText } = useTheme();
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center rounded-3xl py-1 ${largeText ? 'gap-2 px-3.5' : 'gap-1 pl-2 pr-2.5'}`}
        style={{ backgroundColor: colors[`${tone}Tint`] }}
      >
        <Icon name={icon} inline size={16} color={`${tone}Ink`} />
        <Text variant="caption" weight="semibold" color={`${tone}Ink`} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusChip({ status, label }: { status: Status; label?: string }): ReactElement {
  const { t } = useTranslation();
  return <ToneChip {...STATUS_LOOKS[status]} label={label ?? t(`status.${status}`)} />;
}
