import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShiftView } from '../../../api/shifts';
import { Card } from '../../../components/Card';
import { Chevron, IconCircle } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { useTheme } from '../../../theme/theme';
import { ShiftTimes } from '../shift/ShiftTimes';

function Billboard({ shift }: { shift: ShiftView }): ReactElement {
  const { t } = useTranslation();
  const { day, dateOf, timeRange } = useFormats();
  const { largeText } = useTheme();
  return (
    <View className="gap-1 bg-brand-fill px-4 pb-3 pt-4">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="max-w-full">
          <Text variant="caption" color="onBrand">
            {t('home.nextShift')}
          </Text>
          <Text variant="title" color="onBrand">
            {day(dateOf(shift.start))}
          </Text>
        </View>
        <StatusChip status={shift.ownStatus} />
      </View>
      <Text variant={largeText ? 'total' : 'clock'} color="onBrand" tabular>
        {timeRange(shift.start, shift.end)}
      </Text>
    </View>
  );
}

/** It leads Home in the employer's colour, and steps back while the running clock is what matters. */
export function NextShiftCard({ shift, onPress }: { shift: ShiftView; onPress: () => void }): ReactElement {
  const { largeText } = useTheme();
  return (
    <Card flush onPress={onPress}>
      {shift.ownStatus !== 'scheduled' ? (
        <View className="border-b border-divider px-4 py-3">
          <ShiftTimes shift={shift} />
        </View>
      ) : (
        <Billboard shift={shift} />
      )}
      <View className="flex-row items-center gap-3 px-4 py-3">
        {!largeText && <IconCircle name="business" />}
        <View className="flex-1">
          <Text weight="semibold">{shift.site.name}</Text>
          <Text variant="caption" color="secondary">
            {shift.site.address}
          </Text>
        </View>
        <Chevron />
      </View>
    </Card>
  );
}
