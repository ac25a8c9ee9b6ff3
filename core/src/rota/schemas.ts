import { object, type InferType } from 'yup';
import { choice, flag, instant, integer, list, localDate, monday, text, uuid } from '../fields';
import { LIMITS } from '../limits';
import { DAYS_PER_WEEK } from '../time/calendar';
import { shiftDetailsSchema } from './details';

export const MOST_WEEKS_BETWEEN_REPEATS = 4;

/** `following` makes a change to every later shift of a series too. */
export const SCOPES = ['one', 'following'] as const;
export type Scope = (typeof SCOPES)[number];

export const crewField = list(uuid(), { min: 0, max: LIMITS.assigneesPerShift });

const repeatSchema = object({
  weekdays: list(integer({ min: 1, max: DAYS_PER_WEEK }), { min: 1, max: DAYS_PER_WEEK }),
  everyWeeks: integer({ min: 1, max: MOST_WEEKS_BETWEEN_REPEATS }).default(1),
  until: localDate().nullable().default(null),
});

export const shiftSchema = object({
  siteId: uuid(),
  assigneeIds: crewField,
  start: instant(),
  end: instant(),
  /** A new shift without any takes its site's saved list. */
  tasks: list(object({ title: text(LIMITS.name) }), { min: 0, max: LIMITS.tasksPerShift }).optional(),
  repeat: repeatSchema.optional().default(undefined),
}).concat(shiftDetailsSchema.partial());
export type ShiftRequest = InferType<typeof shiftSchema>;

export const shiftPatchSchema = shiftSchema.partial().shape({
  /** `scheduled` brings a cancelled shift back. */
  status: choice(['cancelled', 'scheduled']).optional(),
  scope: choice(SCOPES).optional(),
});
export type ShiftPatch = InferType<typeof shiftPatchSchema>;

export const copyWeekSchema = object({ from: monday(), to: monday() });
export type CopyWeekRequest = InferType<typeof copyWeekSchema>;

export const taskTickSchema = object({
  id: uuid(),
  shiftId: uuid(),
  taskId: uuid(),
  done: flag(),
  deviceAt: instant(),
});
export type TaskTickRequest = InferType<typeof taskTickSchema>;
