import type { en } from './locales/en';

type Stem<Key> = Key extends `${infer Name}_other` ? Name : never;

type Translated<Words, PluralForm extends string> = {
  [Key in keyof Words]: Words[Key] extends string ? string : Translated<Words[Key], PluralForm>;
} & Record<`${Stem<keyof Words>}_${PluralForm}`, string>;

/**
 * Every key of the English. `PluralForm` names the forms that the language has beyond `one` and `other`, so
 * that a missing key or plural does not compile.
 */
export type Translation<PluralForm extends 'few' | 'many' = never> = Translated<typeof en, PluralForm>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
