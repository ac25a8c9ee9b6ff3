import type { Instant } from '@shiftlark/core/time/types';
import { formatDateTimeRange } from '@shiftlark/core/time/format';
import type { Context } from '../context';
import { composeMail, type Recipient } from './compose';
import type { Mail } from './mailer';
import { queueMail } from './queue';

export interface ShiftNotice {
  userId: string;
  kind: 'new' | 'changed' | 'cancelled';
  siteName: string;
  start: Instant;
  end: Instant;
}

interface Addressee extends Recipient {
  company: string;
  timezone: string;
  notices: ShiftNotice[];
}

function noticesMail({ company, timezone, notices, ...person }: Addressee): Mail {
  return composeMail(person, (t) => {
    const lines = notices.map(({ kind, siteName, start, end }) =>
      t(`shift_${kind}`, {
        site: siteName,
        when: formatDateTimeRange(start, end, timezone, person.language),
      }),
    );
    return {
      subject: t('shiftsSubject', { company }),
      paragraphs: [t('shiftsIntro'), lines.join('\n'), t('shiftsAdvice')],
    };
  });
}

/** Queues one mail for each person, listing their shifts in order of time. */
export async function queueShiftNotices(ctx: Context, notices: readonly ShiftNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const people = await ctx.db.rows<Addressee>(
    `select u.id, u.email, u.first_name as "firstName", u.language, w.name as company, w.timezone,
       json_agg(notice order by (notice->>'start')::timestamptz) as notices
     from json_array_elements($1) notice
       join users u on u.id = (notice->>'userId')::uuid join workspaces w on w.id = u.workspace_id
     where u.active group by u.id, w.id`,
    [JSON.stringify(notices)],
  );
  await queueMail(ctx, people.map(noticesMail));
}
