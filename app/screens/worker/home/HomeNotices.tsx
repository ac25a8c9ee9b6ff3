import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrackingHealth } from '../../../api/tracking';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';
import { useUnsentSummary } from '../../shared/unsent/use-unsent-summary';

export function UnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useUnsentSummary();
  if (!summary) return null;
  return (
    <Notice
      {...summary}
      action={{ label: t('unsent.review'), onPress: () => navigation.navigate('Unsent') }}
    />
  );
}

export function RouteNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { route } = useTrackingHealth();
  if (route === 'off' || route === 'recording') return null;
  return (
    <Notice
      tone="warn"
      icon="footsteps"
      text={t(`profile.tracking.${route}`)}
      action={{
        label: t('profile.tracking.check'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }),
      }}
    />
  );
}
