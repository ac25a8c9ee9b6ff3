import type { Language } from '@shiftlark/core/account/types';
import type { Translation } from '../translation';
import { en } from './en';
import { es } from './es';
import { pl } from './pl';
import { pt } from './pt';
import { ro } from './ro';

export const TRANSLATIONS: { [Code in Language]: Translation<Code> } = { en, pl, pt, ro, es };
