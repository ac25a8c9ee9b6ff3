import { object, type InferType } from 'yup';
import { instant, list, uuid } from '../fields';

export const alertsReadSchema = object({
  id: uuid(),
  alertIds: list(uuid(), { min: 0, max: 1000 })
    .optional()
    .test({
      name: 'some',
      message: 'Give either alertIds or before.',
      test: (alertIds, { parent }) => alertIds !== undefined || 'before' in parent,
    }),
  /** Every alert made up to and including this moment. */
  before: instant().optional(),
});
export type AlertsRead = InferType<typeof alertsReadSchema>;
