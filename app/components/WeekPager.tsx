import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../hooks/use-formats';
import { addDays, DAYS_PER_WEEK, sundayOf } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIDDLE = 'flex-1 flex-row items-center justify-center gap-1';

interface WeekPagerProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
  onPressDates?: () => void;
}

export function WeekPager({ weekStart, onChange, onPressDates }: WeekPagerProps): ReactElement {
  const { t } = useTranslation();
  const dates = useFormats().dateRange(weekStart, sundayOf(weekStart));
  const words = (
    <Text weight="semibold" aria-live="polite" className="shrink text-center">
      {dates}
    </Text>
  );
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t('common.previousWeek')}
        onPress={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
      />
      {onPressDates ? (
        <Touchable label={t('common.chooseWeek', { dates })} onPress={onPressDates} className={MIDDLE}>
          {words}
          <Icon name="chevron-down" size={18} color="brandText" />
        </Touchable>
      ) : (
        <View className={MIDDLE}>{words}</View>
      )}
      <IconButton
        icon="chevron-forward"
        label={t('common.nextWeek')}
        onPress={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
      />
    </View>
  );
}
