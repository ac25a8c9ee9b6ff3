import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShiftView } from '../../../api/shifts';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { useTheme } from '../../../theme/theme';

/** A shift's day, hours and status, at the top of its card. */
export function ShiftTimes({ shift }: { shift: ShiftView }): ReactElement {
  const { day, dateOf, timeRange } = useFormats();
  const { largeText } = useTheme();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        <Text variant="caption" weight="semibold" color="brandText">
          {day(dateOf(shift.start))}
        </Text>
        <Text variant={largeText ? 'header' : 'total'} tabular>
          {timeRange(shift.start, shift.end)}
        </Text>
      </View>
      <StatusChip status={shift.ownStatus} />
    </View>
  );
}
