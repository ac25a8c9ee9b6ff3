import { object, type InferType } from 'yup';
import { localDate } from '../fields';
import { addDays, DAYS_PER_WEEK, daysBetween, mondayOf } from './calendar';
import type { LocalDate } from './types';

const MOST_DAYS = 366;

/** Dates in the workspace's zone, both included. */
export const periodSchema = object({
  from: localDate(),
  to: localDate().test('period', (to, { parent, createError }) => {
    const days = daysBetween(parent.from, to) + 1;
    if (days < 1) return createError({ message: 'The period cannot end before it starts.' });
    return days > MOST_DAYS ? createError({ message: 'Choose a period of a year or less.' }) : true;
  }),
});
export type Period = InferType<typeof periodSchema>;

export function mondaysIn({ from, to }: Period): LocalDate[] {
  const mondays: LocalDate[] = [];
  const first = mondayOf(addDays(from, DAYS_PER_WEEK - 1));
  for (let monday = first; monday <= to; monday = addDays(monday, DAYS_PER_WEEK)) mondays.push(monday);
  return mondays;
}
