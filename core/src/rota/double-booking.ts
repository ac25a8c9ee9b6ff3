import type { Bounds } from '../time/types';

/** One shift ending as the next starts is no overlap. */
export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.startMs < b.endMs && b.startMs < a.endMs;
}

/** For each shift that has any, the people who are on another shift at the same time. */
export function doubleBookings<Booking extends Bounds & { assigneeIds: string[] }>(
  shifts: Booking[],
): Map<Booking, Set<string>> {
  const booked = new Map<Booking, Set<string>>();
  const lastToEnd = new Map<string, Booking>();
  for (const shift of [...shifts].sort((a, b) => a.startMs - b.startMs)) {
    for (const userId of shift.assigneeIds) {
      const earlier = lastToEnd.get(userId);
      if (earlier && overlaps(earlier, shift)) {
        for (const each of [earlier, shift])
          booked.set(each, (booked.get(each) ?? new Set<string>()).add(userId));
      }
      if (!earlier || shift.endMs > earlier.endMs) lastToEnd.set(userId, shift);
    }
  }
  return booked;
}
