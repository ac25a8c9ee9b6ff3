import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalDate } from '@shiftlark/core/time/types';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/use-formats';
import { useTheme } from '../../../theme/theme';
import { typeStyle } from '../../../theme/type';

interface DayButtonProps {
  date: LocalDate;
  isToday: boolean;
  hasWork: boolean;
  disabled?: boolean;
  className: string;
  onPress: () => void;
  /** Above the number. */
  children?: ReactNode;
}

export function DayButton({
  date,
  isToday,
  hasWork,
  className,
  children,
  ...press
}: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const day = formats.date(date, 'dayLong');
  const side = typeStyle('body', useTheme().textScale).lineHeight;
  const restingColor = hasWork ? 'text' : 'secondary';
  return (
    <Touchable
      label={hasWork ? t('shifts.dayWithWork', { day }) : day}
      className={`items-center justify-center gap-0.5 ${className}`}
      {...press}
    >
      {children}
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full ${isToday ? 'bg-brand-fill' : ''}`}
        style={{ width: side }}
      >
        <Text
          weight={hasWork || isToday ? 'bold' : 'regular'}
          color={isToday ? 'onBrand' : restingColor}
          tabular
        >
          {formats.date(date, 'dayOfMonth')}
        </Text>
      </View>
      <View className={`h-1.5 w-1.5 rounded-full bg-brand-text ${hasWork ? '' : 'opacity-0'}`} />
    </Touchable>
  );
}
