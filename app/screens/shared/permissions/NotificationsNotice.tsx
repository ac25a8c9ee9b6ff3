import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { usePermissionFixer } from './use-permission-fixer';

interface NotificationsNoticeProps {
  /** For Home, which should not nag a worker who has said no. */
  untilRefused?: boolean;
  className?: string;
}

export function NotificationsNotice({
  untilRefused,
  className,
}: NotificationsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { permissions, fixAction, primerSheet } = usePermissionFixer();
  const state = permissions?.notifications ?? 'granted';
  if (state === 'granted' || (untilRefused && state === 'denied')) return null;
  return (
    <View className={className}>
      <Notice
        tone="info"
        icon="notifications-off"
        text={t('permissions.notificationsOff')}
        action={fixAction('notifications')}
      />
      {primerSheet}
    </View>
  );
}
