export const en = {
  greeting: 'Hello {{name}},',
  codeSubject: '{{code}} is your Shiftlark sign-in code',
  codeIntro: 'Enter this code to sign in to {{company}}:',
  codeAdvice:
    'It works once, for {{minutes}} minutes. Give it to nobody. If you did not ask for it, you can ignore this e-mail.',
  invitationSubject: '{{company}} has invited you to Shiftlark',
  invitationIntro: '{{company}} uses the Shiftlark app for your shifts, hours and payslips.',
  invitationSteps:
    '1. Install Shiftlark on your phone.\n2. Enter the company code {{companyCode}}.\n3. Enter your e-mail address, {{email}}.',
  invitationAdvice: 'We will then e-mail you a sign-in code. You need no password.',
  shiftsSubject: '{{company}}: your shifts have changed',
  shiftsIntro:
    'Your schedule for the next 48 hours has changed, and the app on your phone has not received this yet.',
  shift_new: 'New shift: {{site}}, {{when}}',
  shift_changed: 'Changed shift: {{site}}, {{when}}',
  shift_cancelled: 'Cancelled shift: {{site}}, {{when}}',
  shiftsAdvice: 'Open Shiftlark to see the details.',
};

export type MailWords = typeof en;
