import type { Language, User } from '@shiftlark/core/account/types';
import { createInstance } from 'i18next';
import { en, type MailWords } from './locales/en';
import { es } from './locales/es';
import { pl } from './locales/pl';
import { pt } from './locales/pt';
import { ro } from './locales/ro';
import type { Mail } from './mailer';

export type Recipient = Pick<User, 'id' | 'email' | 'firstName' | 'language'>;

type Translate = (key: keyof MailWords, values?: Record<string, string | number>) => string;

const WORDS: Record<Language, MailWords> = { en, pl, pt, ro, es };

const i18n = createInstance();
// With its words at hand and `initAsync` off, it is ready when the call returns.
void i18n.init({
  initAsync: false,
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries(WORDS).map(([language, translation]) => [language, { translation }]),
  ),
  // The mails are plain text, where HTML's escapes would show.
  interpolation: { escapeValue: false },
});

/** A mail in the person's language, opening with their name. */
export function composeMail(
  person: Recipient,
  write: (t: Translate) => { subject: string; paragraphs: string[] },
): Mail {
  // i18next types its keys once for a whole program, and the phone app's are the ones that it knows.
  const t = i18n.getFixedT(person.language) as unknown as Translate;
  const { subject, paragraphs } = write(t);
  return {
    userId: person.id,
    to: person.email,
    subject,
    text: [t('greeting', { name: person.firstName }), ...paragraphs].join('\n\n'),
  };
}
