import type { Language } from '@shiftlark/core/account/types';
import type { Translation } from '../translation';
import { en } from './en';

export const TRANSLATIONS: Partial<Record<Language, Translation>> = { en };
