import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLOCK_TOLERANCE_MS } from '@shiftlark/core/attendance/effective-time';
import { formatMinutes } from '@shiftlark/core/time/format';
import { useShiftAlbum } from '../../../api/photos';
import { Card } from '../../../components/Card';
import { SpringingIcon } from '../../../components/ClockDisc';
import { Fact } from '../../../components/Fact';
import { Text } from '../../../components/Text';
import { ToneChip } from '../../../components/ToneChip';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useFormats } from '../../../hooks/use-formats';
import { ClockStep } from './ClockStep';
import { CorrectionNotice, HoursNotices } from './Correction';
import { Receipt } from './Receipt';
import type { ResultStepProps } from './ResultStep';
import { StintFacts } from './StintFacts';

export function SummaryStep({
  shift,
  clocked,
  received,
  footer,
}: Omit<ResultStepProps, 'type'>): ReactElement {
  const { t } = useTranslation();
  const { photos } = useShiftAlbum(shift.id);
  const { atMs, reason } = clocked;
  const verified = !reason && shift.stints.every((stint) => stint.verified);
  useAnnouncement(t('clock.result.at.out', { time: useFormats().time(atMs) }));

  return (
    <ClockStep type="out" title={t('clock.summary.title')} footer={footer}>
      <View className="flex-row flex-wrap items-center justify-center gap-4 pb-2">
        <View
          className={`h-20 w-20 items-center justify-center rounded-full ${verified ? 'bg-good' : 'bg-warn'}`}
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
        <Receipt received={received} />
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
          icon={verified ? 'shield-checkmark' : 'warning'}
          label={t('permissions.location.name')}
          value={verified ? t('clock.result.verified') : t('status.not_verified')}
        />
      </Card>
    </ClockStep>
  );
}
