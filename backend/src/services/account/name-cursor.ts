import { text, uuid } from '@shiftlark/core/fields';
import { object } from 'yup';

/** The sort key of a list in alphabetical order. */
export const nameCursor = object({ name: text({ min: 0, max: 1000 }), id: uuid() });
