import type { FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { Loaded } from '../../../api/hooks';
import type { ShiftView } from '../../../api/shifts';
import { List } from '../../../components/List';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useFormats, useToday } from '../../../hooks/use-formats';
import { useTheme } from '../../../theme/theme';
import { NoShifts } from './NoShifts';
import { ShiftRow } from './ShiftRow';
import { ZoneNote } from './ZoneNote';

export interface ShiftsByDayHandle {
  scrollTo: (day: LocalDate) => void;
}

interface ShiftsByDayProps {
  query: Loaded<ShiftView[]>;
  /** The list starts from its top again when this changes. */
  period?: string;
  ref?: Ref<ShiftsByDayHandle>;
  /** The controls above the list. With large text they scroll away with it. */
  children: ReactNode;
}

export function ShiftsByDay({ query, period, ref, children }: ShiftsByDayProps): ReactElement {
  const { dateOf, day } = useFormats();
  const { largeText } = useTheme();
  const list = useRef<FlashListRef<ShiftView>>(null);
  const shifts = query.data ?? [];
  const days = shifts.map(({ start }) => dateOf(start));
  const today = useToday();
  const firstToCome = days.findIndex((date) => date >= today);

  useImperativeHandle(ref, () => ({
    scrollTo: (date) => void list.current?.scrollToIndex({ index: days.indexOf(date), animated: true }),
  }));

  return (
    <>
      {!largeText && <View className="gap-2 border-b border-divider px-4 py-2">{children}</View>}
      <List
        key={period}
        ref={list}
        data={shifts}
        initialScrollIndex={firstToCome > 0 && !largeText ? firstToCome : undefined}
        keyExtractor={({ id }) => id}
        renderItem={({ item: shift, index }) => (
          <View className="gap-2">
            {days[index] !== days[index - 1] && (
              <Text role="heading" weight="semibold" color="label" className={index > 0 ? 'pt-2' : ''}>
                {day(dateOf(shift.start))}
              </Text>
            )}
            <ShiftRow shift={shift} />
          </View>
        )}
        ListHeaderComponent={largeText ? <View className="gap-2 pb-4">{children}</View> : null}
        ListEmptyComponent={<QueryState query={query}>{() => <NoShifts />}</QueryState>}
        ListFooterComponent={<ZoneNote />}
        ListFooterComponentStyle={{ paddingTop: 8 }}
      />
    </>
  );
}
