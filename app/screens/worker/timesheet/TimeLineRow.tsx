import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { likeliestDate, type TimeLine } from '@shiftlark/core/attendance/correction-form';
import type { ShiftToCorrect } from '../../../api/timesheets';
import { IconButton } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/use-formats';
import { useZone } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';
import { useShiftClock } from './use-shift-clock';

interface ChooserProps {
  label: string;
  value: string;
  icon?: IconName;
  /** Draws the eye to a time that was changed, or has yet to be set. */
  marked?: boolean;
  onPress: () => void;
}

function Chooser({ label, value, icon, marked, onPress }: ChooserProps): ReactElement {
  const { largeText } = useTheme();
  const paint = marked ? 'border-brand-text bg-brand-tint' : 'border-outline';
  return (
    <Touchable
      label={`${label}, ${value}`}
      onPress={onPress}
      className={`min-w-24 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-field border-2 px-2 py-1 ${paint}`}
    >
      {icon && !largeText && <Icon name={icon} size={18} />}
      <Text weight={icon ? 'bold' : 'regular'} tabular className="shrink">
        {value}
      </Text>
    </Touchable>
  );
}

interface TimeLineRowProps {
  line: TimeLine;
  shift: ShiftToCorrect;
  onChange: (line: TimeLine) => void;
  onRemove: () => void;
}

export function TimeLineRow({ line, shift, onChange, onRemove }: TimeLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { views, dark, largeText } = useTheme();
  const formats = useFormats();
  const shiftClock = useShiftClock(shift);
  const zone = useZone();
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const [isDayChosen, setDayChosen] = useState(false);

  const event = t(`timesheet.events.${line.type}`);
  const labels = {
    date: t('timesheet.correction.day', { event }),
    time: t('timesheet.correction.time', { event }),
  };
  const was = shift.events.find(({ id }) => id === line.eventId)?.effectiveAt;
  const isChanged = !was || formats.time(was) !== line.time || formats.dateOf(was) !== line.date;
  const remove = (
    <IconButton icon="trash" label={t('timesheet.correction.remove', { event })} onPress={onRemove} />
  );

  function pick(value: string): void {
    if (picking === 'date') {
      setDayChosen(true);
      onChange({ ...line, date: value });
    } else {
      onChange({
        ...line,
        time: value,
        date: isDayChosen ? line.date : likeliestDate(line.type, value, shift, zone),
      });
    }
  }

  return (
    <View className="gap-1.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" weight="semibold" color="label">
          {event}
        </Text>
        {largeText && remove}
        {was !== undefined && isChanged && (
          <Text variant="caption" color="secondary" tabular>
            {t('timesheet.correction.was', { time: shiftClock(was) })}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Chooser
          label={labels.date}
          value={formats.date(line.date, 'day')}
          onPress={() => setPicking('date')}
        />
        <Chooser
          label={labels.time}
          value={line.time || t('timesheet.correction.setTime')}
          icon="time"
          marked={isChanged}
          onPress={() => setPicking('time')}
        />
        {!largeText && remove}
      </View>
      {picking && (
        <views.Picker
          mode={picking}
          value={line[picking] || formats.time(line.type === 'out' ? shift.end : shift.start)}
          label={labels[picking]}
          words={{ confirm: t('common.done'), cancel: t('common.cancel') }}
          dark={dark}
          onPick={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}
