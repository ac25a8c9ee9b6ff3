export const alerts = {
  title: 'Alerts',
  new: 'New',
  markAllRead: 'Mark all as read',
  none: 'No alerts yet',
  noneAdvice: 'Shift changes, messages and payslips will show up here.',
} as const;
