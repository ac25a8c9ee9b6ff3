import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { RowGroup } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useAccount, useRuntime } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';
import { DeletionRow } from './DeletionRow';
import { BatteryRow, RouteRow, UnsentRow } from './HealthRows';
import { PermissionRows } from './PermissionRows';
import { AppearanceRow, LanguageRow, PushRow } from './SettingRows';
import { SignOutRow } from './SignOutRow';

function Identity(): ReactElement {
  const { t } = useTranslation();
  const { user, workspace } = useAccount();
  const { largeText } = useTheme();
  return (
    <Card className={largeText ? '' : 'flex-row items-center'}>
      <Avatar name={user.displayName} size={64} filled />
      <View className={largeText ? '' : 'flex-1'}>
        <Text variant="header">{user.displayName}</Text>
        <Text variant="caption" color="secondary">
          {workspace.name}
        </Text>
        <View className="mt-1.5 self-start rounded-3xl bg-brand-tint px-2.5 py-1">
          <Text variant="caption" weight="semibold" color="brandText">
            {t(`profile.roles.${user.role}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().device;
  return (
    <Screen title={t('common.tabs.Profile')}>
      <Identity />
      <Section title={t('permissions.title')}>
        <PermissionRows />
      </Section>
      <Section title={t('profile.thisPhone')}>
        <RowGroup>
          <RouteRow />
          <BatteryRow />
          <UnsentRow />
        </RowGroup>
      </Section>
      <Section title={t('profile.settings')}>
        <RowGroup>
          <PushRow />
          <AppearanceRow />
          <LanguageRow />
        </RowGroup>
      </Section>
      <Section title={t('profile.account')}>
        <RowGroup>
          <DeletionRow />
          <SignOutRow />
        </RowGroup>
      </Section>
      <Text variant="caption" color="secondary" className="text-center">
        {t('profile.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
