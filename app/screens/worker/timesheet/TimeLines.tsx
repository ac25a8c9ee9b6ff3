import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  blankLine,
  nextToAdd,
  placeForBreak,
  type TimeLine,
} from '@shiftlark/core/attendance/correction-form';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { ShiftToCorrect } from '../../../api/timesheets';
import { Pill } from '../../../components/ChoicePills';
import { RowGroup } from '../../../components/Row';
import { useZone } from '../../../store/hooks';
import { TimeLineRow } from './TimeLineRow';

interface TimeLinesProps {
  shift: ShiftToCorrect;
  lines: TimeLine[];
  onChange: (lines: TimeLine[]) => void;
}

export function TimeLines({ shift, lines, onChange }: TimeLinesProps): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const next = nextToAdd(lines);

  const replace = (from: number, to: number, others: TimeLine[]): void =>
    onChange([...lines.slice(0, from), ...others, ...lines.slice(to)]);
  const add = (place: number, added: ClockEventType[]): void =>
    replace(
      place,
      place,
      added.map((type) => blankLine(type, shift, zone)),
    );

  return (
    <>
      {lines.length > 0 && (
        <RowGroup>
          {lines.map((line, index) => (
            <TimeLineRow
              key={line.eventId ?? `${line.type}-${index}`}
              line={line}
              shift={shift}
              onChange={(changed) => replace(index, index + 1, [changed])}
              onRemove={() => replace(index, index + 1, [])}
            />
          ))}
        </RowGroup>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Pill
          icon="add"
          label={t('timesheet.correction.add.break')}
          onPress={() => add(placeForBreak(lines), ['break_start', 'break_end'])}
        />
        <Pill
          icon="add"
          label={t(`timesheet.correction.add.${next.what}`)}
          onPress={() => add(next.place, next.types)}
        />
      </View>
    </>
  );
}
