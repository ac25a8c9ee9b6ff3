import fc from 'fast-check';
import { expect, test } from 'vitest';
import { doubleBookings } from './double-booking';

const shifts = fc.array(
  fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 10 }), fc.subarray(['amara', 'tomasz', 'ines']))
    .map(([startMs, length, assigneeIds]) => ({ startMs, endMs: startMs + length, assigneeIds })),
);

test('exactly the people who share some time with another of their shifts are double-booked', () => {
  const property = fc.property(shifts, (week) => {
    const found = doubleBookings(week);
    for (const shift of week) {
      const others = week.filter(
        (other) =>
          other !== shift && Math.min(other.endMs, shift.endMs) > Math.max(other.startMs, shift.startMs),
      );
      const expected = shift.assigneeIds.filter((id) =>
        others.some(({ assigneeIds }) => assigneeIds.includes(id)),
      );
      expect(found.get(shift) ?? new Set()).toEqual(new Set(expected));
    }
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});
