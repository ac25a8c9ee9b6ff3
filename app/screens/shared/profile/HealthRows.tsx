import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrackingHealth } from '../../../api/tracking';
import { Row } from '../../../components/Row';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { useRuntime, useSession } from '../../../store/hooks';
import { useUnsentSummary } from '../unsent/use-unsent-summary';

const ROUTE_TONES = { off: 'idle', recording: 'good', while_using: 'warn', not_recording: 'bad' } as const;

export function RouteRow(): ReactElement {
  const { t } = useTranslation();
  const { when } = useFormats();
  const { tracker } = useSession();
  const { route, lastFixAtMs } = useTrackingHealth();
  const lastFix =
    lastFixAtMs === null
      ? t('profile.tracking.noFix')
      : t('profile.tracking.lastFix', { when: when(lastFixAtMs) });
  const details = {
    off: t('profile.tracking.onlyAtWork'),
    recording: lastFix,
    while_using: lastFix,
    not_recording: `${lastFix}\n${t('profile.tracking.restart')}`,
  };
  return (
    <Row
      icon="pulse"
      tone={ROUTE_TONES[route]}
      title={t(`profile.tracking.${route}`)}
      subtitle={details[route]}
      onPress={route === 'not_recording' ? tracker.reconcile : undefined}
    />
  );
}

export function BatteryRow(): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const { battery } = useTrackingHealth();
  if (!battery?.saverOn && !battery?.optimised) {
    return <Row icon="battery-full" tone="good" title={t('profile.battery.fine')} />;
  }
  const trouble = battery.saverOn ? 'saver' : 'optimised';
  return (
    <Row
      icon="battery-half"
      tone="warn"
      title={t(`profile.battery.${trouble}`)}
      subtitle={t(`profile.battery.${trouble}Advice`)}
      onPress={() => system.openBatterySettings()}
    />
  );
}

export function UnsentRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useUnsentSummary();
  return (
    <Row
      icon={summary?.icon ?? 'cloud-done'}
      tone={summary?.tone ?? 'good'}
      title={t('unsent.title')}
      subtitle={summary?.text ?? t('unsent.none')}
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}
