import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLOCK_TOLERANCE_MS } from '@shiftlark/core/attendance/effective-time';
import { formatMinutes } from '@shiftlark/core/time/format';
import { useShiftAlbum } from '../../../api/photos';
import type { ShiftView } from '../../../api/shifts';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SpringingIcon } from '../../../components/ClockDisc';
import { Fact } from '../../../components/Fact';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { ToneChip } from '../../../components/ToneChip';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { CorrectionNotice, HoursNotices } from './Correction';
import { Receipt } from './Receipt';
import { StintFacts } from './StintFacts';
import type { Clocked } from './use-clock-flow';

export function SummaryStep({ shift, clocked }: { shift: ShiftView; clocked: Clocked }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { photos } = useShiftAlbum(shift.id);
  const { eventId, atMs, reason } = clocked;
  useAnnouncement(t('clock.result.at.out', { time: useFormats().time(atMs) }));

  return (
    <Screen
      title={t('clock.summary.title')}
      footer={<Button label={t('common.done')} icon="checkmark" onPress={goBack} />}
    >
      <View className="grow flex-row flex-wrap content-center items-center justify-center gap-4">
        <View
          className={`h-20 w-20 items-center justify-center rounded-full ${reason ? 'bg-warn' : 'bg-good'}`}
        >
          <SpringingIcon name="checkmark" size={48} />
        </View>
        <View accessible>
          <Text variant="clock" tabular>
            {formatMinutes(shift.workedMinutes)}
          </Text>
          <Text color="secondary" weight="medium">
            {t('clock.summary.worked')}
          </Text>
        </View>
      </View>
      <View className="gap-2">
        <Receipt eventId={eventId} />
        <View className="items-center">
          <ToneChip tone="idle" icon="eye-off" label={t('clock.summary.trackingStopped')} />
        </View>
      </View>
      {shift.stints.some(({ endMs }) => endMs - atMs > CLOCK_TOLERANCE_MS) && (
        <CorrectionNotice shiftId={shift.id} text={t('clock.summary.clockWentBack')} />
      )}
      <HoursNotices shift={shift} />
      <Card>
        <StintFacts stints={shift.stints} />
        {(['before', 'after'] as const).map((kind) => (
          <Fact
            key={kind}
            icon={kind === 'before' ? 'image' : 'sparkles'}
            label={t(`clock.summary.${kind}`)}
            value={String(photos.filter((photo) => photo.kind === kind).length)}
          />
        ))}
        <Fact
          icon={reason ? 'warning' : 'shield-checkmark'}
          label={t('permissions.location.name')}
          value={reason ? t('status.not_verified') : t('clock.result.verified')}
        />
      </Card>
    </Screen>
  );
}
