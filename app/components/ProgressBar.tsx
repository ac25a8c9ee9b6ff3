import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import { useTheme } from '../theme/theme';

/** `share` is from 0 to 1. Screen readers skip the bar, so it needs its figure in words beside it. */
export function ProgressBar({
  share,
  color = 'brandText',
}: {
  share: number;
  color?: ColorToken;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="h-1.5 flex-row overflow-hidden rounded-full bg-idle-tint">
      <View className="rounded-full" style={{ width: `${100 * share}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
