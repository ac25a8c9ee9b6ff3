import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@shiftlark/core/account/types';
import { daysBetween } from '@shiftlark/core/time/calendar';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTimeRange,
  type DateStyle,
} from '@shiftlark/core/time/format';
import type { LocalDate, Moment } from '@shiftlark/core/time/types';
import { localDateOf, localTimeOf } from '@shiftlark/core/time/zone';
import { pickLanguage } from '../i18n';
import { useRuntime, useZone } from '../store/hooks';
import { useAtNow } from './use-now';

const METRES_PER_KM = 1000;
const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Dates and times on the workspace's clock, in the worker's language. */
interface Formats {
  language: Language;
  dateOf: (moment: Moment) => LocalDate;
  time: (moment: Moment) => string;
  timeRange: (start: Moment, end: Moment) => string;
  date: (date: LocalDate, style: DateStyle) => string;
  dateRange: (from: LocalDate, to: LocalDate) => string;
  /** "Today", "Tomorrow", "Yesterday", or else "Thursday 7 January". */
  day: (date: LocalDate) => string;
  /** The time alone for today, and with its date otherwise. */
  when: (moment: Moment) => string;
  distance: (metres: number) => string;
}

export function useLanguage(): Language {
  return pickLanguage([useTranslation().i18n.language]);
}

export function useToday(): LocalDate {
  const zone = useZone();
  return useAtNow((nowMs) => localDateOf(nowMs, zone));
}

export function useFormats(): Formats {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const language = useLanguage();
  const zone = useZone();

  return useMemo(() => {
    const dateOf = (moment: Moment): LocalDate => localDateOf(moment, zone);
    return {
      language,
      dateOf,
      time: (moment) => localTimeOf(moment, zone),
      timeRange: (start, end) => formatTimeRange(start, end, zone, language),
      date: (date, style) => formatDate(date, style, language),
      dateRange: (from, to) => formatDateRange(from, to, language),
      day(date) {
        const nearby = NEARBY_DAYS[daysBetween(dateOf(clock.now()), date) + 1];
        return nearby ? t(`common.${nearby}`) : formatDate(date, 'dayLong', language);
      },
      when: (moment) =>
        dateOf(moment) === dateOf(clock.now())
          ? localTimeOf(moment, zone)
          : formatDateTime(moment, zone, language),
      distance: (metres) =>
        Math.round(metres) < METRES_PER_KM
          ? t('common.metres', { value: Math.round(metres) })
          : t('common.kilometres', { value: Number((metres / METRES_PER_KM).toFixed(1)) }),
    };
  }, [clock, language, t, zone]);
}
