import { uuid } from '@shiftlark/core/fields';
import { object } from 'yup';

/** The parameters of a path that ends in, or holds, `:id`. */
export const idParams = object({ id: uuid() });
