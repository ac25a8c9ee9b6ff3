import { ROLE_NAMES } from '@shiftlark/core/account/types';

export const profile = {
  roles: ROLE_NAMES,
  thisPhone: 'This phone',
  tracking: {
    off: 'Location tracking is off',
    recording: 'Recording your route',
    while_using: 'Your route may be incomplete',
    not_recording: 'Your route is not being recorded',
    onlyAtWork: 'It runs only while you are clocked in.',
    lastFix: 'Last position: {{when}}',
    noFix: 'No position yet',
    check: 'Check permissions',
  },
  battery: {
    fine: 'Battery settings are fine',
    saver: 'Battery saver is on',
    saverAdvice: 'It can interrupt your route. Turn it off while you work.',
    optimised: 'Battery use is restricted',
    optimisedAdvice: 'It can interrupt your route. Set Shiftlark to unrestricted.',
  },
  settings: 'Settings',
  push: 'Alert notifications',
  pushHint: 'Shifts, messages and reminders',
  followPhone: 'Same as phone',
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languageIs: 'Language: {{language}}',
  account: 'Account',
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    queue: 'Unsent items stay on this phone and are sent when you sign in again.',
    route: 'Route recording stops.',
    clock: 'Signing out does not clock you out.',
  },
} as const;
