import { randomUUID } from 'node:crypto';
import type { Alert, AlertContent } from '@shiftlark/core/alerts/types';
import type { Context } from '../../context';
import { prepared } from '../../db/database';

export type NewAlert = AlertContent & { userId: string };

const INSERT_ALERTS = prepared(`
  insert into alerts (id, user_id, type, ref_id, details, created_at)
  select * from json_to_recordset($1)
    as alert(id uuid, "userId" uuid, type text, "refId" text, details jsonb, "createdAt" timestamptz)`);

/** Stores the alerts in one statement, and sends each to its person's sockets after the commit. */
export async function createAlerts(ctx: Context, newAlerts: readonly NewAlert[]): Promise<void> {
  if (newAlerts.length === 0) return;
  const createdAt = ctx.now().toISOString();
  const alerts = newAlerts.map((alert): Alert => ({ ...alert, id: randomUUID(), createdAt, read: false }));
  await ctx.db.run(INSERT_ALERTS, [JSON.stringify(alerts)]);
  ctx.live.alerted(alerts);
}
