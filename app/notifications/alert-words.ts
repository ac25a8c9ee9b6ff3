import type { i18n } from 'i18next';
import type { Alert } from '@shiftlark/core/alerts/types';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDateTimeRange,
} from '@shiftlark/core/time/format';
import type { NotificationTarget } from '../device';
import { pickLanguage } from '../i18n';

/** The words of an alert, for its notification and for the list alike. */
export function wordAlert(words: i18n, alert: Alert, zone: string): { title: string; body: string } {
  const { t } = words;
  const language = pickLanguage([words.language]);

  switch (alert.type) {
    case 'shift_new':
    case 'shift_changed':
    case 'shift_cancelled': {
      const { count, siteName: site, start, end } = alert.details;
      const when = formatDateTimeRange(start, end, zone, language);
      const changes = alert.type === 'shift_changed' ? alert.details.changes : [];
      const sentences = [
        t(count > 1 ? 'notifications.alerts.firstShift' : 'notifications.alerts.shift', { site, when }),
        ...changes.map((change) => t(`notifications.alerts.changes.${change}`)),
      ];
      return { title: t(`notifications.alerts.${alert.type}`, { count }), body: sentences.join(' ') };
    }
    case 'message':
      return {
        title: alert.details.senderName,
        body: t(`notifications.alerts.message.${alert.details.content}`),
      };
    case 'pay_doc': {
      const { count, kind, periodStart, periodEnd } = alert.details;
      return {
        title:
          count > 1
            ? t('notifications.alerts.payDocuments', { count })
            : t(`notifications.alerts.pay.${kind}`),
        body: t('notifications.alerts.payPeriod', {
          period: formatDateRange(periodStart, periodEnd, language),
        }),
      };
    }
    case 'attendance': {
      const { cause, workerName: name, siteName: site, start } = alert.details;
      return {
        title: t(`notifications.alerts.attendance.${cause}`, { name }),
        body: t('notifications.alerts.shiftFrom', { site, when: formatDateTime(start, zone, language) }),
      };
    }
    case 'timesheet':
      return {
        title: t(`notifications.alerts.timesheet.${alert.details.outcome}`),
        body: t('notifications.alerts.week', { date: formatDate(alert.refId, 'date', language) }),
      };
  }
}

export function alertTarget({ type, refId: id }: Alert): NotificationTarget {
  const screens = {
    shift_new: 'shift',
    shift_changed: 'shift',
    shift_cancelled: 'shift',
    message: 'thread',
    pay_doc: 'pay_document',
    attendance: 'team',
    timesheet: 'timesheet',
  } as const;
  return { screen: screens[type], id };
}
