import { object } from 'yup';
import { uuid } from '../fields';

export const deletionRequestSchema = object({ id: uuid() });
