import type { ReactElement } from 'react';
import { View } from 'react-native';
import { badgeCount } from '@shiftlark/core/theme/badge';
import { useTheme } from '../theme/theme';
import { typeStyle } from '../theme/type';
import { Text } from './Text';

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const side = typeStyle('badge', useTheme().textScale).lineHeight + 4;
  if (count === 0) return null;
  return (
    <View
      className="items-center justify-center rounded-full bg-bad px-1.5"
      style={{ minWidth: side, height: side }}
    >
      <Text variant="badge" weight="bold" color="onFill" numberOfLines={1} tabular>
        {badgeCount(count)}
      </Text>
    </View>
  );
}
