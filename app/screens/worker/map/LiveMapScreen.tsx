import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Fix } from '@shiftlark/core/attendance/types';
import { haversineM, verifyLocation } from '@shiftlark/core/attendance/verification';
import type { Site } from '@shiftlark/core/rota/types';
import { useShift } from '../../../api/shifts';
import { Notice } from '../../../components/Notice';
import { Unloaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { StatusChip, ToneChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { useLivePosition } from '../../../hooks/use-live-position';
import { useParams } from '../../../navigation/routes';
import { usePermissionFixer } from '../../shared/permissions/use-permission-fixer';
import { NavigateButton } from '../shift/NavigateButton';
import { MapPage } from './MapPage';

function Whereabouts({ fix, site }: { fix: Fix | null; site: Site }): ReactElement {
  const { t } = useTranslation();
  if (!fix) return <ToneChip tone="info" icon="search" label={t('shifts.map.searching')} />;
  const verdict = verifyLocation(fix, site);
  if (verdict.verified) return <StatusChip status="verified" label={t('shifts.map.inside')} />;
  return (
    <StatusChip
      status="not_verified"
      label={verdict.reason === 'outside_site' ? t('shifts.map.outside') : undefined}
    />
  );
}

function LiveMap({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { distance } = useFormats();
  const { permissions, fixAction, primerSheet } = usePermissionFixer();
  const canLocate = permissions?.location === 'granted' && permissions.servicesOn;
  const fix = useLivePosition(canLocate);

  return (
    <MapPage
      site={site}
      position={fix}
      pill={canLocate && <Whereabouts fix={fix} site={site} />}
      footer={<NavigateButton site={site} />}
    >
      {fix && (
        <View
          accessible
          className="flex-row flex-wrap items-end justify-between gap-x-3 border-b border-divider pb-3"
        >
          <View>
            <Text variant="caption" weight="semibold" color="brandText">
              {t('shifts.map.distance')}
            </Text>
            <Text variant="clock" tabular>
              {distance(haversineM(fix, site))}
            </Text>
          </View>
          <Text variant="caption" color="secondary" className="pb-1">
            {t('shifts.map.accuracy', { distance: distance(fix.accuracyM ?? 0) })}
          </Text>
        </View>
      )}
      {permissions && !canLocate && (
        <Notice tone="warn" icon="location" text={t('shifts.map.noAccess')} action={fixAction('location')} />
      )}
      <View>
        <Text role="heading" aria-level={1} variant="title">
          {site.name}
        </Text>
        <Text variant="caption" color="secondary">
          {site.address}
        </Text>
      </View>
      {primerSheet}
    </MapPage>
  );
}

export function LiveMapScreen(): ReactElement {
  const { t } = useTranslation();
  const shift = useShift(useParams<'LiveMap'>().shiftId);
  if (shift.data) return <LiveMap site={shift.data.site} />;
  return (
    <Screen title={t('shifts.map.title')}>
      <Unloaded query={shift} />
    </Screen>
  );
}
