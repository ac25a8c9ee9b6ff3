export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  nextShift: 'Next shift',
  openShift: 'Open shift',
  weekHours: 'Hours this week',
  unreadAlerts: 'Unread alerts',
  teamStatus: 'Team status',
  teamStatusHint: 'See who is clocked in',
} as const;
