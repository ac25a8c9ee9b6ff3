import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnRoute } from '../../../api/route';
import { useShift } from '../../../api/shifts';
import { EmptyState } from '../../../components/EmptyState';
import { Points } from '../../../components/Points';
import { Unloaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useParams } from '../../../navigation/routes';
import { MapPage } from './MapPage';

export function OwnRouteScreen(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useParams<'OwnRoute'>();
  const shift = useShift(shiftId);
  const route = useOwnRoute(shiftId);
  const latest = route.data?.at(-1);

  if (shift.data && route.data && latest) {
    return (
      <MapPage site={shift.data.site} route={route.data} position={{ ...latest, accuracyM: null }}>
        <Text role="heading" variant="header">
          {t('shifts.route.title')}
        </Text>
        <Points
          points={[
            { icon: 'footsteps', text: t('shifts.route.points', { count: route.data.length }) },
            { icon: 'lock-closed', text: t('shifts.route.privacy') },
          ]}
        />
      </MapPage>
    );
  }

  const missing = [shift, route].find((query) => !query.data);
  return (
    <Screen title={t('shifts.route.title')}>
      {missing ? (
        <Unloaded query={missing} />
      ) : (
        <EmptyState icon="footsteps" title={t('shifts.route.none')} text={t('shifts.route.noneAdvice')} />
      )}
    </Screen>
  );
}
