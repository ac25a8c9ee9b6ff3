import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShiftView } from '../../../api/shifts';
import { Card } from '../../../components/Card';
import { Icon, IconCircle } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { ShiftTimes } from '../shift/ShiftTimes';

export function NextShiftCard({ shift, onPress }: { shift: ShiftView; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  return (
    <Card onPress={onPress}>
      <ShiftTimes
        shift={shift}
        eyebrow={t(shift.ownStatus === 'in_progress' ? 'home.currentShift' : 'home.nextShift')}
      />
      <View className="flex-row items-center gap-3 border-t border-divider pt-3">
        {!largeText && <IconCircle name="business" />}
        <View className="flex-1">
          <Text weight="semibold">{shift.site.name}</Text>
          <Text variant="caption" color="secondary" numberOfLines={largeText ? 3 : 1}>
            {shift.site.address}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="muted" />
      </View>
    </Card>
  );
}
