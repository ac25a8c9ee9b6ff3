export const permissions = {
  title: 'Permissions',
  allowed: 'Allowed',
  off: 'Off',
  approximate: 'Approximate',
  tapToAllow: 'Tap to allow',
  turnOn: 'Turn on',
  location: {
    name: 'Location',
    title: 'Share your location at work',
    what: 'Shiftlark checks that you are on site and records your route.',
    who: 'Only you and your company’s office see where you were.',
    when: 'It runs from clock-in until clock-out, even with the app closed.',
  },
  background: {
    name: 'Background location',
    title: 'Record with the screen off',
    what: 'Next, allow location all the time, so your route is recorded with the app closed.',
    who: 'Only you and your company’s office see where you were.',
    when: 'It always stops when you clock out.',
  },
  camera: {
    name: 'Camera',
    title: 'Take photos of your work',
    what: 'Photos show the site before and after, and any problem you report.',
    who: 'Your crew, your supervisor and the office see shift photos.',
    when: 'The camera opens only when you ask.',
  },
  notifications: {
    name: 'Notifications',
    title: 'Hear about changes',
    what: 'Get new shifts, changes, messages and reminders.',
    who: 'See when you are still clocked in.',
    when: 'You can turn alerts off in Profile.',
  },
  notificationsOff: 'Notifications are off, so you may miss a shift change.',
  blocked: {
    denied: {
      title: 'Clocking in needs your location',
      text: 'Shiftlark uses it to show that you are on site. Allow location in Settings, then come back.',
    },
    approximate: {
      title: 'Precise location is needed',
      text: 'An approximate location cannot show that you are on site. Turn on precise location in Settings.',
    },
    switched_off: {
      title: 'Location is switched off',
      text: 'Shiftlark uses it to show that you are on site. Switch location on in Settings, then come back.',
    },
    route_warning: {
      title: 'Your route may be incomplete',
      text: 'You can still clock in. To record the whole route, allow location all the time in Settings.',
    },
  },
} as const;
