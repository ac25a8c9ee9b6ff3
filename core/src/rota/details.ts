import { object, type ObjectSchema } from 'yup';
import { text } from '../fields';
import { LIMITS } from '../limits';

/**
 * What the office tells a shift's crew, and no rule depends on. A field that is added here is checked, stored,
 * repeated, copied and sent to phones like the others. Its column has the same name in snake_case.
 */
export interface ShiftDetails {
  instructions: string;
}

export const shiftDetailsSchema: ObjectSchema<ShiftDetails> = object({
  instructions: text(LIMITS.notes),
});

/** What a new shift has where nothing is given. */
export const BLANK_DETAILS: ShiftDetails = {
  instructions: '',
};

export const DETAIL_NAMES = Object.keys(BLANK_DETAILS) as (keyof ShiftDetails)[];

/** The details that `source` gives, without its other fields. */
export function detailsOf(source: ShiftDetails): ShiftDetails;
export function detailsOf(source: Partial<ShiftDetails>): Partial<ShiftDetails>;
export function detailsOf(source: Partial<ShiftDetails>): Partial<ShiftDetails> {
  const given = DETAIL_NAMES.filter((name) => source[name] !== undefined);
  return Object.fromEntries(given.map((name) => [name, source[name]]));
}
