import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts, useMarkAlertsRead, useUnreadAlertCount } from '../../../api/alerts';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { useTrySave } from '../../../hooks/use-try-save';
import { useOpenTarget } from '../../../navigation/targets';
import { alertTarget } from '../../../notifications/alert-words';
import { NotificationsNotice } from '../permissions/NotificationsNotice';
import { AlertCard } from './AlertCard';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const hasUnread = useUnreadAlertCount() > 0;
  const markRead = useMarkAlertsRead();
  const trySave = useTrySave();
  const open = useOpenTarget();

  return (
    <Screen
      title={t('alerts.title')}
      action={
        hasUnread
          ? {
              icon: 'checkmark-done',
              label: t('alerts.markAllRead'),
              onPress: () => trySave(markRead('all')),
            }
          : undefined
      }
      scroll={false}
    >
      <QueryList
        query={alerts}
        empty={<EmptyState icon="notifications" title={t('alerts.none')} text={t('alerts.noneAdvice')} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item: alert }) => (
          <AlertCard
            alert={alert}
            onPress={() => {
              open(alertTarget(alert));
              return trySave(markRead([alert]));
            }}
          />
        )}
        ListHeaderComponent={<NotificationsNotice className="pb-3" />}
      />
    </Screen>
  );
}
