import { mixed, object, type InferType } from 'yup';
import {
  choice,
  decimal,
  flag,
  instant,
  isInstant,
  isUuid,
  latitude,
  list,
  longitude,
  monday,
  text,
  uuid,
} from '../fields';
import { LIMITS } from '../limits';
import { CLOCK_EVENT_TYPES, type RoutePointInput } from './types';

/** Clients send longer lists in chunks of these sizes. */
export const PEOPLE_PER_APPROVAL = 5000;
export const EXCEPTIONS_PER_DECISION = 200;

const EVENTS_PER_CORRECTION = { min: 0, max: 50 };
const ANY_AMOUNT = { min: -Number.MAX_SAFE_INTEGER, max: Number.MAX_SAFE_INTEGER };

/** A poor fix or a short reason passes here: only a live clock-in may be refused for one. */
export const clockEventSchema = object({
  id: uuid(),
  shiftId: uuid(),
  type: choice(CLOCK_EVENT_TYPES),
  deviceAt: instant(),
  lat: latitude().nullable().optional(),
  lng: longitude().nullable().optional(),
  accuracyM: decimal(ANY_AMOUNT).nullable().optional(),
  mockDetected: flag().optional(),
  overrideReason: text({ min: 0, max: LIMITS.reason.max }).nullable().optional(),
  clockOffsetMs: decimal(ANY_AMOUNT).nullable().optional(),
});
export type ClockEventRequest = InferType<typeof clockEventSchema>;

const isWithinOfZero = (value: unknown, limit: number): boolean =>
  typeof value === 'number' && Math.abs(value) <= limit;

function wrongFieldOf(point: Partial<Record<keyof RoutePointInput, unknown>> | null): string | null {
  if (typeof point?.id !== 'string' || !isUuid(point.id.toLowerCase())) return 'id';
  if (typeof point.at !== 'string' || !isInstant(point.at)) return 'at';
  if (!isWithinOfZero(point.lat, 90)) return 'lat';
  if (!isWithinOfZero(point.lng, 180)) return 'lng';
  return isWithinOfZero(point.accuracyM ?? 0, ANY_AMOUNT.max) ? null : 'accuracyM';
}

/** The points are checked in one plain loop, because a yup schema for each would halve the rate of ingest. */
const routePoints = mixed((sent): sent is RoutePointInput[] => Array.isArray(sent))
  .typeError('This must be a list.')
  .required('This is required.')
  .test({
    name: 'points',
    skipAbsent: true,
    test(points, { createError, path }) {
      const max = LIMITS.routePointsPerBatch;
      if (points.length > max)
        return createError({ type: 'too_large', message: `A batch may hold at most ${max} points.` });
      for (const [index, point] of points.entries()) {
        const field = wrongFieldOf(point);
        if (field)
          return createError({
            path: `${path}[${index}].${field}`,
            message: 'This is missing or not valid.',
          });
      }
      return true;
    },
  });

export const routeBatchSchema = object({ id: uuid(), shiftId: uuid(), points: routePoints });
export type RouteBatchRequest = InferType<typeof routeBatchSchema>;

const changeOfTimes = {
  shiftId: uuid(),
  voids: list(uuid(), EVENTS_PER_CORRECTION).default([]),
  events: list(
    object({ type: choice(CLOCK_EVENT_TYPES), effectiveAt: instant() }),
    EVENTS_PER_CORRECTION,
  ).default([]),
  reason: text(LIMITS.reason),
};

export const correctionRequestSchema = object({ id: uuid(), ...changeOfTimes });
export type CorrectionRequestInput = InferType<typeof correctionRequestSchema>;

/** With an `id`, sending a correction twice makes it once. */
export const correctionSchema = object({ id: uuid().optional(), userId: uuid(), ...changeOfTimes });
export type CorrectionInput = InferType<typeof correctionSchema>;

export const decisionSchema = object({ reason: text({ min: 1, max: LIMITS.reason.max }) });

export const bulkDecisionSchema = decisionSchema.shape({
  ids: list(uuid(), { min: 1, max: EXCEPTIONS_PER_DECISION }),
});

export const submissionSchema = object({ id: uuid() });

export const approvalSchema = object({
  weekStart: monday(),
  userIds: list(uuid(), { min: 1, max: PEOPLE_PER_APPROVAL }),
});
export type ApprovalInput = InferType<typeof approvalSchema>;
