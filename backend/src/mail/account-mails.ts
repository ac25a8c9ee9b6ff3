import type { Workspace } from '@shiftlark/core/account/types';
import { LIMITS } from '@shiftlark/core/limits';
import { composeMail, type Recipient } from './compose';
import type { Mail } from './mailer';

export function signInCodeMail(person: Recipient, company: string, code: string): Mail {
  return composeMail(person, (t) => ({
    subject: t('codeSubject', { code }),
    paragraphs: [t('codeIntro', { company }), code, t('codeAdvice', { minutes: LIMITS.signInCodeMinutes })],
  }));
}

export function invitationMail(person: Recipient, { name: company, code: companyCode }: Workspace): Mail {
  return composeMail(person, (t) => ({
    subject: t('invitationSubject', { company }),
    paragraphs: [
      t('invitationIntro', { company }),
      t('invitationSteps', { companyCode, email: person.email }),
      t('invitationAdvice'),
    ],
  }));
}
