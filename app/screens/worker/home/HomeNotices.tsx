import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForgottenShift } from '../../../api/shifts';
import { useTrackingHealth } from '../../../api/tracking';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';
import { useUnsentSummary } from '../../shared/unsent/use-unsent-summary';
import { CorrectionNotice } from '../clock/Correction';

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

export function AutomaticClockOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const shift = useForgottenShift();
  return shift && <CorrectionNotice shiftId={shift.id} text={t('clock.summary.automatic')} />;
}
