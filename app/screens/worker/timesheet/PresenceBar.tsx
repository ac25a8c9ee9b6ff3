import { presenceParts } from '@shiftlark/core/attendance/evidence';
import type { TimesheetStint } from '@shiftlark/core/attendance/timesheet-types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMinutes } from '@shiftlark/core/time/format';
import { Text } from '../../../components/Text';

const PAINT = { onSite: 'bg-good-ink', away: 'bg-warn-ink', unknown: 'bg-outline' } as const;

/** Where a stint's minutes were spent, as the employer sees it too. */
export function PresenceBar({ stint }: { stint: TimesheetStint }): ReactElement | null {
  const { t } = useTranslation();
  const parts = presenceParts([stint]);
  if (parts.length === 0) return null;
  return (
    <View accessible className="gap-1.5">
      <View className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {parts.map(({ where, minutes }) => (
          <View key={where} className={`min-w-1 ${PAINT[where]}`} style={{ flex: minutes }} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {parts.map(({ where, minutes }) => (
          <View key={where} className="flex-row items-center gap-1.5">
            <View className={`h-2 w-2 rounded-full ${PAINT[where]}`} />
            <Text variant="caption" color="secondary" tabular>
              {t(`timesheet.presence.${where}`, { hours: formatMinutes(minutes) })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
