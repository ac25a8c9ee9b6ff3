import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert, AlertType } from '@shiftlark/core/alerts/types';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ToneChip } from '../../../components/ToneChip';
import { wordAlert } from '../../../notifications/alert-words';
import { useZone } from '../../../store/hooks';
import { ItemSummary } from '../ItemSummary';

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
  const { title, body } = wordAlert(i18n, alert, useZone());
  const { tone, icon } = LOOKS[alert.type];
  return (
    <Card flush stripe={tone} onPress={onPress}>
      <ItemSummary
        icon={icon}
        tone={tone}
        title={title}
        bold={!alert.read}
        chip={!alert.read && <ToneChip tone="info" icon="notifications" label={t('alerts.new')} />}
        text={body}
        at={alert.createdAt}
      />
    </Card>
  );
}
