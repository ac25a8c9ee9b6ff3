import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUS_LOOKS } from '@shiftlark/core/theme/statuses';
import type { ShiftView } from '../../../api/shifts';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';

export function ShiftRow({ shift }: { shift: ShiftView }): ReactElement {
  const navigation = useAppNavigation();
  const { timeRange } = useFormats();
  const { largeText } = useTheme();
  return (
    <Card
      flush
      className="gap-0.5 p-3"
      stripe={STATUS_LOOKS[shift.ownStatus].tone}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="title" weight="bold" tabular>
          {timeRange(shift.start, shift.end)}
        </Text>
        <StatusChip status={shift.ownStatus} />
      </View>
      <View className="flex-row gap-1">
        {!largeText && (
          <View className="pt-0.5">
            <Icon inline name="location" size={18} color="muted" />
          </View>
        )}
        <Text color="secondary" className="flex-1">
          {shift.site.name}
        </Text>
      </View>
    </Card>
  );
}
