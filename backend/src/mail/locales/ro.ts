import type { MailWords } from './en';

export const ro: MailWords = {
  greeting: 'Bună, {{name}}!',
  codeSubject: '{{code}} este codul tău de conectare la Shiftlark',
  codeIntro: 'Scrie acest cod pentru a te conecta la {{company}}:',
  codeAdvice:
    'Poate fi folosit o singură dată și este valabil {{minutes}} min. Nu îl da nimănui. Dacă nu l-ai cerut, poți ignora acest e-mail.',
  invitationSubject: '{{company}} te invită în Shiftlark',
  invitationIntro:
    '{{company}} folosește aplicația Shiftlark pentru turele, orele și fluturașii tăi de salariu.',
  invitationSteps:
    '1. Instalează Shiftlark pe telefon.\n2. Scrie codul firmei {{companyCode}}.\n3. Scrie adresa ta de e-mail, {{email}}.',
  invitationAdvice: 'Apoi îți vom trimite prin e-mail un cod de conectare. Nu ai nevoie de parolă.',
  shiftsSubject: '{{company}}: turele tale s-au schimbat',
  shiftsIntro:
    'Programul tău pentru următoarele 48 de ore s-a schimbat, iar aplicația de pe telefon nu a primit încă modificarea.',
  shift_new: 'Tură nouă: {{site}}, {{when}}',
  shift_changed: 'Tură modificată: {{site}}, {{when}}',
  shift_cancelled: 'Tură anulată: {{site}}, {{when}}',
  shiftsAdvice: 'Deschide Shiftlark pentru a vedea detaliile.',
};
