export const deletion = {
  action: 'Request data deletion',
  question: 'Ask to delete your data?',
  erased: 'Your name, email, routes, locations and messages are erased.',
  kept: 'Your hours and pay documents stay with your employer, under your payroll ID. Photos of your work stay too.',
  when: 'Your employer does this once your last worked week is approved.',
  afterwards: 'After that you cannot sign in. Save the payslips that you need first.',
  send: 'Send request',
  requested: 'Data deletion',
  requestedOn: 'Requested {{date}}',
} as const;
