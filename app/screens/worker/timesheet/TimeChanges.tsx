import { changedTimes } from '@shiftlark/core/attendance/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDraft, ShiftTimes } from '@shiftlark/core/attendance/types';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useShiftClock } from './use-shift-clock';

export function Change({ what, ...values }: { what: string; before?: string; after?: string }): ReactElement {
  const { t } = useTranslation();
  const nothing = t('timesheet.history.nothing');
  const { before = nothing, after = nothing } = values;
  return (
    <View
      accessible
      role="group"
      aria-label={t('timesheet.history.change', { what, before, after })}
      className="flex-row flex-wrap items-center justify-between gap-x-2"
    >
      <Text variant="caption" color="label">
        {what}
      </Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-1">
        <Text variant="caption" color="secondary" tabular className={values.before ? 'line-through' : ''}>
          {before}
        </Text>
        <Icon inline name="arrow-forward" size={14} />
        <Text variant="caption" weight="bold" tabular>
          {after}
        </Text>
      </View>
    </View>
  );
}

interface TimeChangesProps {
  shift: ShiftTimes;
  voided: EventDraft[];
  added: EventDraft[];
}

/** Each old time beside the new one of its type. */
export function TimeChanges({ shift, voided, added }: TimeChangesProps): ReactElement[] {
  const { t } = useTranslation();
  const time = useShiftClock(shift);
  return changedTimes(voided, added).flatMap(({ type, ...times }) => {
    const [before, after] = [times.before.map(time), times.after.map(time)];
    return Array.from({ length: Math.max(before.length, after.length) }, (_, index) => (
      <Change
        key={`${type}-${index}`}
        what={t(`timesheet.events.${type}`)}
        before={before[index]}
        after={after[index]}
      />
    ));
  });
}
