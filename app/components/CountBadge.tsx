import { badgeCount } from '@shiftlark/core/theme/badge';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-w-5 items-center rounded-full bg-bad px-1.5 py-0.5">
      <Text variant="badge" weight="bold" color="onFill" numberOfLines={1} tabular>
        {badgeCount(count)}
      </Text>
    </View>
  );
}
