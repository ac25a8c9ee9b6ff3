import { expect, test } from 'vitest';
import type { AlertContent } from '@shiftlark/core/alerts/types';
import { createI18n } from '../i18n';
import { alertTarget, wordAlert } from './alert-words';

const NIGHT = { siteName: 'Harbour House', start: '2027-06-09T21:00:00Z', end: '2027-06-10T05:00:00Z' };
const MAY = { periodStart: '2027-05-01', periodEnd: '2027-05-31' };

test.each<[AlertContent, string, string, string]>([
  [
    { type: 'shift_new', refId: 'a', details: { ...NIGHT, count: 40 } },
    '40 new shifts',
    'The first is at Harbour House, Wed 9 Jun, 22:00–06:00 (Thu).',
    'shift',
  ],
  [
    { type: 'shift_changed', refId: 'a', details: { ...NIGHT, count: 1, changes: ['site', 'tasks'] } },
    'Shift changed',
    'Harbour House, Wed 9 Jun, 22:00–06:00 (Thu). The site has changed. The tasks have changed.',
    'shift',
  ],
  [
    {
      type: 'message',
      refId: 'a',
      details: { senderId: 'd', senderName: 'Dana Whitfield', content: 'photo' },
    },
    'Dana Whitfield',
    'Sent a photo.',
    'thread',
  ],
  [
    { type: 'pay_doc', refId: 'a', details: { ...MAY, count: 1, kind: 'payslip' } },
    'New payslip',
    'For 1 – 31 May 2027.',
    'pay_document',
  ],
  [
    {
      type: 'attendance',
      refId: 'a',
      details: {
        ...NIGHT,
        cause: 'no_show',
        workerId: 'w',
        workerName: '$t(notifications.alerts.week) {{site}}',
      },
    },
    '$t(notifications.alerts.week) {{site}} has not clocked in',
    'Harbour House, shift from Wed 9 Jun, 22:00.',
    'team',
  ],
  [
    { type: 'timesheet', refId: '2027-06-07', details: { outcome: 'corrected' } },
    'Your hours were corrected',
    'Week of 7 Jun 2027.',
    'timesheet',
  ],
])(
  'an alert of type $type is worded in the workspace’s zone and opens its screen',
  (content, title, body, screen) => {
    const alert = { ...content, id: 'id', userId: 'user', createdAt: NIGHT.start, read: false };
    expect(wordAlert(createI18n('en'), alert, 'Europe/London')).toEqual({ title, body });
    expect(alertTarget(alert)).toEqual({ screen, id: content.refId });
  },
);
