import { MAIL_AFTER_MS, MAIL_WITHIN_MS } from '@shiftlark/core/rota/notices';
import { LONGEST_SHIFT_MS } from '@shiftlark/core/rota/plan';
import type { Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { isoText } from '../../db/sql';
import { queueShiftNotices } from '../../mail/shift-notices';

interface Facts {
  siteName: string;
  start: Instant;
  end: Instant;
}

interface Unfetched {
  userId: string;
  cancelled: boolean;
  current: Facts;
  known: Facts | null;
}

function facts(siteId: string, start: string, end: string): string {
  return `(select json_build_object('siteName', name, 'start', ${isoText(start)}, 'end', ${isoText(end)})
    from sites where id = ${siteId})`;
}

// A shift is near by its new time or by the one that the worker knows: tomorrow's may have moved to next month.
const CLAIM_UNFETCHED = `
  with due as (
    select a.shift_id, a.user_id
    from shift_assignments a join shifts s on s.id = a.shift_id join users u on u.id = a.user_id
    where a.fetched_at is null and a.mailed_at is null and a.changed_at <= $2 and u.active
      and (a.starts_at between $3 and $4 and s.ends_at > $1
        or a.known_starts_at between $3 and $4 and a.known_ends_at > $1)
    for no key update of a skip locked
  )
  update shift_assignments a set mailed_at = $1
  from due join shifts s on s.id = due.shift_id
  where a.shift_id = due.shift_id and a.user_id = due.user_id
  returning a.user_id as "userId", coalesce(a.removed_at, s.cancelled_at) is not null as cancelled,
    ${facts('s.site_id', 's.starts_at', 's.ends_at')} as current,
    ${facts('a.known_site_id', 'a.known_starts_at', 'a.known_ends_at')} as known`;

/** E-mails the changes to near shifts that no phone has fetched. Each is claimed and queued in one commit. */
export function mailUnfetchedChanges(ctx: Context): Promise<void> {
  const nowMs = ctx.now().getTime();
  const moments = [nowMs, nowMs - MAIL_AFTER_MS, nowMs - LONGEST_SHIFT_MS, nowMs + MAIL_WITHIN_MS];
  return ctx.transaction(async (tx) => {
    const rows = await tx.db.rows<Unfetched>(CLAIM_UNFETCHED, moments.map(toInstant));
    await queueShiftNotices(
      tx,
      rows.map(({ userId, cancelled, current, known }) =>
        cancelled
          ? { userId, kind: 'cancelled', ...(known ?? current) }
          : { userId, kind: known ? 'changed' : 'new', ...current },
      ),
    );
  });
}
