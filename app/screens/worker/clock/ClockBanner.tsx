import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_LOOKS } from '@shiftlark/core/theme/statuses';
import { formatMinutes } from '@shiftlark/core/time/format';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { useClockStatus, type ClockStatus } from '../../../api/clock';
import { Pill } from '../../../components/ChoicePills';
import { Icon } from '../../../components/Icon';
import { Notice, type NoticeProps } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useTheme } from '../../../theme/theme';
import { useBreakAction } from './use-clock-action';

function useStanding({ sinceMs, breakSinceMs }: ClockStatus): NoticeProps {
  const { t } = useTranslation();
  const { time } = useFormats();
  return breakSinceMs === null
    ? { ...STATUS_LOOKS.clocked_in, text: t('clock.since', { time: time(sinceMs) }) }
    : { ...STATUS_LOOKS.on_break, text: t('clock.breakSince', { time: time(breakSinceMs) }) };
}

/** The banner's first line, for a screen that has a break button of its own. */
export function ClockNotice({ status }: { status: ClockStatus }): ReactElement {
  return <Notice {...useStanding(status)} />;
}

function Working({ status }: { status: ClockStatus }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone, icon, text } = useStanding(status);
  const { workedMs } = status;
  const ink = `${tone}Ink` as const;
  const duration = formatMinutes(Math.floor(workedMs / MINUTE_MS));
  const seconds = String(Math.floor((workedMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');

  return (
    <View className="gap-1 rounded-sheet px-4 py-3" style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <View className="flex-row items-center gap-2">
        <Icon inline name={icon} size={22} color={ink} />
        <Text weight="semibold" color={ink} className="flex-1">
          {text}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View
          accessible
          role="timer"
          aria-label={t('clock.workedSoFar', { duration })}
          className="flex-row items-baseline"
        >
          <Text variant="clock" color={ink} tabular>
            {duration}
          </Text>
          <Text variant="title" color={ink} tabular>
            {`:${seconds}`}
          </Text>
        </View>
        <Pill {...useBreakAction(status)} />
      </View>
    </View>
  );
}

export function ClockBanner(): ReactElement {
  const { t } = useTranslation();
  const status = useClockStatus();
  if (!status) return <Notice {...STATUS_LOOKS.not_clocked_in} text={t('status.not_clocked_in')} />;
  return <Working status={status} />;
}
