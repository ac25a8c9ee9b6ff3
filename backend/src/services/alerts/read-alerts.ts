import type { AlertsRead } from '@shiftlark/core/alerts/schemas';
import type { Alert, AlertPage } from '@shiftlark/core/alerts/types';
import { integer } from '@shiftlark/core/fields';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import type { Written } from '../../http/written';

const positionCursor = integer({ min: 0, max: Number.MAX_SAFE_INTEGER });

const LIST_ALERTS = prepared(`
  select id, user_id as "userId", type, ref_id as "refId", details, created_at as "createdAt", read, position
  from alerts where user_id = $1 and position < $2 order by position desc limit $3`);

const COUNT_UNREAD = prepared('select count(*) from alerts where user_id = $1 and not read');

async function countUnread(ctx: Context, userId: string): Promise<number> {
  return (await ctx.db.one<{ count: number }>(COUNT_UNREAD, [userId])).count;
}

export async function listAlerts(ctx: Context, userId: string, query: PageQuery): Promise<AlertPage> {
  const before = readCursor(query.cursor, positionCursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await ctx.db.rows<Alert & { position?: number }>(LIST_ALERTS, [
    userId,
    before,
    query.limit + 1,
  ]);
  const { items, nextCursor } = toPage(rows, query.limit, ({ position }) => position);
  return {
    items: items.map((alert) => ({ ...alert, position: undefined })),
    nextCursor,
    unreadCount: await countUnread(ctx, userId),
  };
}

export async function markAlertsRead(
  ctx: Context,
  userId: string,
  { id, alertIds, before }: AlertsRead,
): Promise<Written<{ id: string; unreadCount: number }>> {
  const { isNew } = await ctx.db.one<{ isNew: boolean }>(
    `with unseen as (
       insert into applied_writes (user_id, id) values ($1, $2) on conflict do nothing returning user_id
     ), marked as (
       update alerts set read = true
       where user_id = (select user_id from unseen) and not read and (id = any($3) or created_at <= $4)
     )
     select exists (select from unseen) as "isNew"`,
    [userId, id, alertIds, before],
  );
  if (isNew) ctx.live.changed({ users: [userId] }, 'alert', null);
  return { result: { id, unreadCount: await countUnread(ctx, userId) }, isNew };
}
