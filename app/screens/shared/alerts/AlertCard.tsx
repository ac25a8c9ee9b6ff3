import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Alert, AlertType } from '@shiftlark/core/alerts/types';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { Card } from '../../../components/Card';
import { IconCircle, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { ToneChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { wordAlert } from '../../../notifications/alert-words';
import { useZone } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';

const LOOKS: Record<AlertType, { tone: Tone; icon: IconName }> = {
  shift_new: { tone: 'info', icon: 'calendar' },
  shift_changed: { tone: 'warn', icon: 'create' },
  shift_cancelled: { tone: 'bad', icon: 'ban' },
  message: { tone: 'info', icon: 'chatbubble' },
  pay_doc: { tone: 'good', icon: 'wallet' },
  attendance: { tone: 'warn', icon: 'people' },
  timesheet: { tone: 'info', icon: 'time' },
};

export function AlertCard({ alert, onPress }: { alert: Alert; onPress: () => unknown }): ReactElement {
  const { t, i18n } = useTranslation();
  const { when } = useFormats();
  const { largeText } = useTheme();
  const { title, body } = wordAlert(i18n, alert, useZone());
  const { tone, icon } = LOOKS[alert.type];
  return (
    <Card flush stripe={tone} onPress={onPress} className="flex-row gap-3 p-3">
      {!largeText && <IconCircle name={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight={alert.read ? 'regular' : 'bold'}>{title}</Text>
          {!alert.read && <ToneChip tone="info" icon="notifications" label={t('alerts.new')} />}
        </View>
        <Text variant="caption" color="label">
          {body}
        </Text>
        <Text variant="caption" color="muted">
          {when(alert.createdAt)}
        </Text>
      </View>
    </Card>
  );
}
