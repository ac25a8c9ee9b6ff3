import type { Language } from '@shiftlark/core/account/types';
import type { en } from './locales/en';

/** The CLDR plural forms that each language has beyond `one` and `other`. */
interface ExtraForms {
  en: never;
  pl: 'few' | 'many';
  pt: 'many';
  ro: 'few';
  es: 'many';
}

type Stem<Key> = Key extends `${infer Name}_other` ? Name : never;

type Translated<Words, Form extends string> = {
  [Key in keyof Words]: Words[Key] extends string ? string : Translated<Words[Key], Form>;
} & Record<`${Stem<keyof Words>}_${Form}`, string>;

/** Every key of the English, in every plural form of the language, so that a missing one does not compile. */
export type Translation<Into extends Language> = Translated<typeof en, ExtraForms[Into]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
