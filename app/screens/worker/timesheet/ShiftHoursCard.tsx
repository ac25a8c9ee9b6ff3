import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDifference, formatMinutes } from '@shiftlark/core/time/format';
import type { ShiftHours, WeekView } from '../../../api/timesheet-overlay';
import type { Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';
import { EventLine } from './EventLine';
import { History } from './History';
import { PresenceBar } from './PresenceBar';
import { Remark } from './Remark';
import { awaitsCheck, castsDoubt, explanationsOf, toneOf } from './remarks';
import { useShiftClock } from './use-shift-clock';

function Heading({ shift }: { shift: ShiftHours }): ReactElement {
  const { t } = useTranslation();
  const { date, timeRange } = useFormats();
  const hours = formatMinutes(shift.workedMinutes + (shift.runningMinutes ?? 0));
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="title">
          {date(shift.date, 'day')}
        </Text>
        <View accessible role="group" aria-label={t('timesheet.shiftHours', { hours })} className="ml-auto">
          <Text variant="header" tabular>
            {hours}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="secondary">
        {`${shift.site.name} · ${timeRange(shift.start, shift.end)}`}
      </Text>
      {(shift.cancelled || shift.runningMinutes !== null) && (
        <View className="pt-1.5">
          <StatusChip status={shift.cancelled ? 'cancelled' : 'clocked_in'} />
        </View>
      )}
    </View>
  );
}

function Events({ shift }: { shift: ShiftHours }): ReactElement {
  const { t } = useTranslation();
  const time = useShiftClock(shift);
  // A time that was replaced is shown in the history, beside the one that replaced it.
  const standing = shift.events.filter(({ voided }) => !voided);
  return (
    <View className="gap-2.5 border-t border-divider pt-3">
      {standing.map((event) => (
        <EventLine key={event.id} event={event} time={time(event.effectiveAt)} />
      ))}
      {standing.length === 0 && <Text color="secondary">{t('timesheet.noTime')}</Text>}
    </View>
  );
}

function Remarks({ shift }: { shift: ShiftHours }): ReactElement {
  const { t } = useTranslation();
  const { flags, pendingMinutes } = shift;
  return (
    <>
      {flags.filter(castsDoubt).map((flag) => (
        <Remark key={flag} icon="warning" color="warnInk" text={t(`timesheet.flags.${flag}`)} />
      ))}
      {awaitsCheck(shift) && (
        <Remark icon="hourglass" color="infoInk" text={t('timesheet.waitsForEmployer')} />
      )}
      {pendingMinutes !== 0 && (
        <Remark
          icon="hourglass"
          color="infoInk"
          text={t('timesheet.pendingChange', { difference: formatDifference(pendingMinutes) })}
        />
      )}
      {explanationsOf(shift).map((flag) => (
        <Remark key={flag} icon="information-circle" text={t(`timesheet.flags.${flag}`)} />
      ))}
    </>
  );
}

function Link({ icon, label, onPress }: Required<Action>): ReactElement {
  const { largeText } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="flex-row items-center gap-3 border-t border-divider px-4 py-2"
    >
      {!largeText && <Icon name={icon} size={20} color="brandText" />}
      <Text weight="semibold" color="brandText" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

export function ShiftHoursCard({
  shift,
  week: { weekStart, approval },
}: {
  shift: ShiftHours;
  week: WeekView;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shiftId, stints, events } = shift;
  const wasTracked = events.some(({ type, correctionId }) => type === 'in' && !correctionId);
  return (
    <Card flush stripe={toneOf(shift)}>
      <View className="gap-3 p-4">
        <Heading shift={approval ? { ...shift, runningMinutes: null } : shift} />
        <Events shift={shift} />
        {stints.map((stint) => (
          <PresenceBar key={stint.start} stint={stint} />
        ))}
        <Remarks shift={shift} />
        <History shift={shift} />
      </View>
      {wasTracked && (
        <Link
          icon="footsteps"
          label={t('timesheet.route')}
          onPress={() => navigation.navigate('OwnRoute', { shiftId })}
        />
      )}
      {!approval && (
        <Link
          icon="create"
          label={t(events.length === 0 ? 'timesheet.askMissing' : 'clock.askCorrection')}
          onPress={() => navigation.navigate('AskCorrection', { shiftId, weekStart })}
        />
      )}
    </Card>
  );
}
