import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { utcOffsetMinutes } from '@shiftlark/core/time/zone';
import { Notice } from '../../../components/Notice';
import { useRuntime, useAccount, useZone } from '../../../store/hooks';

/** Every time is on the workspace's clock. This says so when the phone's shows another hour. */
export function ZoneNote(): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useAccount().workspace;
  const now = new Date(useRuntime().clock.now());
  if (utcOffsetMinutes(now, useZone()) === -now.getTimezoneOffset()) return null;
  return <Notice tone="info" icon="globe" text={t('shifts.zone', { zone: timezone.replaceAll('_', ' ') })} />;
}
